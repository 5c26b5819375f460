import { minutesInDay } from 'date-fns/constants';
import {
  addDays,
  DAYS_IN_WEEK,
  daysBetween,
  type Day,
} from '../../calendar/days';
import type { Session } from '../../logbook/session';
import type { Gait, StartingPoint } from '../objective/objective';
import type { Cycle } from '../plan/cycle';
import type { PlanFacts } from '../plan/facts';
import type { Logged } from '../plan/history';
import { earlierOf, inDateOrder } from '../plan/slots';
import { minutesOnFoot } from '../workouts/sessionType';
import type { Workout } from '../workouts/workout';
import type { DaySize } from './limits';

export const RECENT_DAYS = 30;

/** A day on foot that was done, or that the plan assumes will be. */
export interface Outing extends DaySize {
  date: Day;
  /** Below 1 for a long day that a lowered intensity held back. */
  intensity: number;
  /** Whether it was done during the cycle, and so is not part of where it started. */
  isInCycle: boolean;
}

export function stillHolding(
  start: StartingPoint | undefined,
  day: Day,
): StartingPoint | undefined {
  return start && daysBetween(start.saidOn, day) < RECENT_DAYS
    ? start
    : undefined;
}

/** A runner builds on runs, and a walker on hikes and runs. */
export function buildsOn(gait: Gait, { type }: Session): boolean {
  return type === 'run' || (type === 'hike' && gait === 'walk');
}

/** A played workout can hold strength work as well. */
export function timeOnFoot(
  { durationMin }: Session,
  record: Workout | undefined,
): number {
  const hasOtherWork = record && !record.isCounted && !record.longDay;
  return hasOtherWork
    ? Math.min(durationMin, minutesOnFoot(record.exercises))
    : durationMin;
}

/** A session over several days counts as one of them. */
export function dayOnFoot({ session, record }: Logged): DaySize {
  const { durationMin, elevationGainM = 0 } = session;
  const days = Math.ceil(durationMin / minutesInDay);
  return {
    minutes: Math.round(timeOnFoot(session, record) / days),
    ascentM: elevationGainM / days,
    packKg: 0,
  };
}

/** What the logbook shows and what the member said, in date order. */
export function outingsOf({ cycle, logged }: PlanFacts, gait: Gait): Outing[] {
  const outings = logged.flatMap(entry => {
    const { date, session, record } = entry;
    if (record?.longDay?.gait !== gait && !buildsOn(gait, session)) {
      return [];
    }
    return {
      ...sizeOf(entry, gait),
      date,
      intensity: record?.longDay ? Math.min(1, record.intensityFactor ?? 1) : 1,
      isInCycle: date >= cycle.startDate,
    };
  });
  return inDateOrder(
    cycle.start ? [saidOuting(cycle.start), ...outings] : outings,
  );
}

/** Those of the 30 days before a day. The first week builds on all that the cycle started from. */
export function outingsBefore(
  outings: Outing[],
  day: Day,
  { startDate }: Cycle,
): Outing[] {
  const isFirstWeek = daysBetween(startDate, day) < DAYS_IN_WEEK;
  const first = addDays(
    isFirstWeek ? earlierOf(startDate, day) : day,
    -RECENT_DAYS,
  );
  return outings.filter(({ date }) => date >= first && date < day);
}

/** The longest time, the most ascent and the heaviest pack, whichever days they were on. */
export function largestOf(days: DaySize[]): DaySize {
  return days.reduce(
    (most, day) => ({
      minutes: Math.max(most.minutes, day.minutes),
      ascentM: Math.max(most.ascentM, day.ascentM),
      packKg: Math.max(most.packKg, day.packKg),
    }),
    { minutes: 0, ascentM: 0, packKg: 0 },
  );
}

function saidOuting({
  saidOn,
  longestMin = 0,
  longestAscentM = 0,
}: StartingPoint): Outing {
  return {
    date: addDays(saidOn, -1),
    minutes: longestMin,
    ascentM: longestAscentM,
    packKg: 0,
    intensity: 1,
    isInCycle: false,
  };
}

/** A long day had its planned pack, and its planned ascent unless the session gives one. */
function sizeOf(entry: Logged, gait: Gait): DaySize {
  const { session, record } = entry;
  const day = dayOnFoot(entry);
  const planned = record?.longDay;
  if (!planned) {
    return day;
  }
  const shareDone = Math.min(1, day.minutes / planned.minutes);
  return {
    // A hike can stand in for a long run, but shows no more running than was planned.
    minutes: buildsOn(gait, session)
      ? day.minutes
      : Math.min(day.minutes, planned.minutes),
    ascentM:
      session.elevationGainM === undefined
        ? planned.ascentM * shareDone
        : day.ascentM,
    packKg: planned.packKg,
  };
}
