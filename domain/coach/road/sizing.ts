import type { Day } from '../../calendar/days';
import type { Cycle } from '../plan/cycle';
import { loadOf, shareLeft, type Easing } from '../plan/easing';
import { daysFromTarget } from '../plan/target';
import { inStepsOf, leastBefore, mostAfter } from './growth';
import { mostAfterDay, type DaySize, type Limits } from './limits';
import { largestOf, outingsBefore, type Outing } from './outings';

/** What stays the same from one long day to the next. */
export interface Course {
  cycle: Cycle;
  limits: Limits;
  /** What the member did when the cycle began, within reason. */
  usual: DaySize;
  /** The time that a month with no outing falls back to. */
  leastMin: number;
  prepares?: DaySize;
}

export interface LongSlot {
  week: number;
  date: Day;
  easings: Easing[];
  /** The long days that can still grow before the target, this one among them. */
  stepsLeft: number;
}

/** This close to the target, it only loosens the legs. */
const FLAT_DAYS = 2;
/** From this many days before the target, a taper's limit falls toward nothing. */
const DAYS_FOR_WHOLE_TAPER = 6;
/** Nobody times a long walk to the minute. */
const LONG_WALK = { fromMin: 120, stepMin: 5 };

/** One long day, from the outings before it. The limits on growth always hold. */
export function sizeLongDay(
  course: Course,
  outings: Outing[],
  slot: LongSlot,
): DaySize {
  const { cycle, limits, prepares } = course;
  const before = outingsBefore(outings, slot.date, cycle);
  const longest = baseOf(course, before);
  const fromTarget = daysFromTarget(cycle, slot.date);
  const eased = shareLeft(slot.easings);

  const full =
    prepares && fromTarget <= 0
      ? towardObjective(
          course,
          prepares,
          before,
          eased < 1 ? 0 : slot.stepsLeft,
        )
      : byVolume(course, slot.week, eased < 1 ? longest : undefined);

  const isNearTarget = slot.easings.some(
    easing => easing === 'taper' || easing === 'afterTarget',
  );
  const daysAway = Math.max(1, Math.abs(fromTarget));
  const nearness = Math.min(1, daysAway / DAYS_FOR_WHOLE_TAPER);
  const most = Math.min(
    mostAfter(longest.minutes, limits.time),
    isNearTarget ? Math.round(limits.mostInTaperMin * nearness) : Infinity,
  );
  const wanted = Math.round(full.minutes) * eased;
  // Rounding down a day that is at its limit would slow a road with no time to spare.
  const minutes =
    wanted >= most ? most : Math.min(most, rounded(wanted, limits));

  const ascentM = Math.min(
    inStepsOf(10, full.ascentM * (eased < 1 ? minutes / full.minutes : 1)),
    mostAfter(longest.ascentM, limits.ascent),
    Math.floor((limits.mostAscentAnHour * minutes) / 600) * 10,
  );
  const carries =
    limits.mayCarry && slot.easings.every(easing => easing === 'deload');
  return {
    minutes,
    ascentM: daysAway > FLAT_DAYS ? ascentM : 0,
    packKg: carries ? full.packKg : 0,
  };
}

export function baseOf(
  { leastMin }: Pick<Course, 'leastMin'>,
  days: DaySize[],
): DaySize {
  return largestOf([...days, { minutes: leastMin, ascentM: 0, packKg: 0 }]);
}

/**
 * One even step toward the peak, or with no steps, what has been reached. A lowered
 * intensity takes its share off each day, and does not add up from week to week.
 */
function towardObjective(
  course: Course,
  prepares: DaySize,
  before: Outing[],
  steps: number,
): DaySize {
  const peak = largestOf([prepares, course.usual]);
  const atFull = before.map(outing => scaled(outing, 1 / outing.intensity));
  const reached = smallerOf(baseOf(course, atFull), peak);
  const next =
    steps === 0 ? reached : stepped(reached, peak, steps, course.limits);
  return scaled(next, Math.min(1, course.cycle.intensityFactor));
}

/** Time grows by an even share. Ascent and pack start with one whole step, then grow by even amounts. */
function stepped(
  from: DaySize,
  peak: DaySize,
  steps: number,
  limits: Limits,
): DaySize {
  const evenMinutes =
    from.minutes * (peak.minutes / from.minutes) ** (1 / steps);
  const evenAscent = from.ascentM + (peak.ascentM - from.ascentM) / steps;
  const evenPack = from.packKg + Math.ceil((peak.packKg - from.packKg) / steps);
  const neededMinutes = leastBefore(peak.minutes, steps - 1, limits.time);

  const wanted = {
    // Rounding must not take it below what the peak needs.
    minutes: Math.max(evenMinutes, rounded(neededMinutes, limits, Math.ceil)),
    ascentM: Math.max(
      evenAscent,
      limits.ascent.least,
      leastBefore(peak.ascentM, steps - 1, limits.ascent),
    ),
    packKg: Math.max(evenPack, limits.pack.least),
  };
  return [wanted, mostAfterDay(from, limits), peak].reduce(smallerOf);
}

/** With no objective it follows the weekly volume. An eased one starts from no more than was done. */
function byVolume(
  { cycle, usual }: Course,
  week: number,
  done?: DaySize,
): DaySize {
  const wanted = scaled(usual, loadOf(cycle, week, []).share);
  return done ? smallerOf(wanted, done) : wanted;
}

function rounded(
  minutes: number,
  { gait }: Limits,
  round = Math.round,
): number {
  const step =
    gait === 'walk' && minutes > LONG_WALK.fromMin ? LONG_WALK.stepMin : 1;
  return round(minutes / step) * step;
}

export function scaled(
  { minutes, ascentM, packKg }: DaySize,
  share: number,
): DaySize {
  return { minutes: minutes * share, ascentM: ascentM * share, packKg };
}

function smallerOf(one: DaySize, other: DaySize): DaySize {
  return {
    minutes: Math.min(one.minutes, other.minutes),
    ascentM: Math.min(one.ascentM, other.ascentM),
    packKg: Math.min(one.packKg, other.packKg),
  };
}
