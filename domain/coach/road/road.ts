import {
  addDays,
  DAYS_IN_WEEK,
  weekdayOf,
  type Day,
} from '../../calendar/days';
import { kindFor } from '../objective/goal';
import { onFoot } from '../objective/objective';
import { isOpen } from '../plan/cycle';
import { calendarEasings, shareLeft, type Easing } from '../plan/easing';
import type { PlanFacts } from '../plan/facts';
import type { OpenSlot } from '../plan/openSlots';
import type { ScheduledWorkout } from '../plan/plan';
import { isAhead, planDay } from '../plan/progress';
import { daysOf } from '../plan/schedule';
import { inDateOrder, laterOf, SPORT_SLOT } from '../plan/slots';
import { daysFromTarget } from '../plan/target';
import { testedLongDayMin, type LongDay } from '../workouts/longDay';
import {
  dayThatPrepares,
  limitsFor,
  mostAfterDay,
  type Limits,
} from './limits';
import {
  largestOf,
  outingsBefore,
  outingsOf,
  RECENT_DAYS,
  type Outing,
} from './outings';
import { baseOf, scaled, sizeLongDay, type Course } from './sizing';

export interface RoadDay {
  /** Counted from the start of this cycle, and on through those that follow. */
  week: number;
  date: Day;
  /** Absent for a day of a later cycle. */
  workoutId?: string;
  /** One that was missed or skipped is `notDone`. */
  standing: 'done' | 'notDone' | 'ahead';
  easings: Easing[];
  /** What is planned or, once it is done, what was done. */
  longDay: LongDay;
}

/** The long days from the start of a cycle to its target, across later cycles. */
export interface Road extends Course {
  days: RoadDay[];
  /** What was really done, from 30 days before the cycle. */
  outings: Outing[];
}

type Unsized = Omit<RoadDay, 'longDay'>;

const MOST_GAIN_FROM_ONE_OUTING = 1.25;
const MOST_WEEKS_AHEAD = 104;
const LEAST_START_MIN = 10;
/** A walker with no ascent on record still gets a small hill. */
const LEAST_WALK_ASCENT_M = 100;

/** Worked out from what was done, with each planned day assumed done in its turn. */
export function readRoad(
  facts: PlanFacts,
  done: ScheduledWorkout[],
  open: OpenSlot[],
): Road | undefined {
  const { cycle, athlete } = facts;
  const kind = kindFor(cycle.goalSport);
  if (kind === 'climb') {
    return undefined;
  }
  const limits = limitsFor(athlete, kind);
  const outings = outingsOf(facts, limits.gait);
  const course = courseOf(facts, outings, limits);
  const unsized = [...inThisCycle(facts, open), ...inLaterCycles(facts)];
  const growing = unsized.filter(
    ({ standing, easings, date }) =>
      standing === 'ahead' &&
      shareLeft(easings) === 1 &&
      daysFromTarget(cycle, date) < 0,
  );

  const assumed = credited(course, outings);
  const intensity = Math.min(1, cycle.intensityFactor);
  const planned = unsized.map(day => {
    const stepsLeft = 1 + growing.filter(({ date }) => date > day.date).length;
    // A missed one can only be done from today on.
    const date =
      day.standing === 'notDone' && isOpen(cycle)
        ? laterOf(day.date, facts.today)
        : day.date;
    const size = sizeLongDay(course, assumed, { ...day, date, stepsLeft });
    if (day.standing === 'ahead') {
      assumed.push({ ...size, date, intensity, isInCycle: true });
    }
    return { ...day, longDay: { gait: limits.gait, ...size } };
  });
  const days = inDateOrder([
    ...done.flatMap(workout => asWalked(facts, workout)),
    ...planned,
  ]);
  return { ...course, days, outings };
}

function courseOf(
  { cycle, athlete }: PlanFacts,
  outings: Outing[],
  limits: Limits,
): Course {
  const earliest = addDays(cycle.startDate, -RECENT_DAYS);
  const known = largestOf(
    outings.filter(({ isInCycle, date }) => !isInCycle && date >= earliest),
  );
  const tested = testedLongDayMin(athlete);
  const start = {
    minutes: Math.max(LEAST_START_MIN, known.minutes || tested),
    ascentM: Math.max(
      known.ascentM,
      limits.gait === 'walk' ? LEAST_WALK_ASCENT_M : 0,
    ),
    packKg: 0,
  };
  const objective = onFoot(cycle.objective);
  return {
    cycle,
    limits,
    usual: scaled(start, Math.min(1, limits.mostUsualMin / start.minutes)),
    leastMin: Math.min(start.minutes, tested),
    prepares: objective && dayThatPrepares(objective, athlete),
  };
}

/** During a cycle, one outing far above the plan raises the base by a quarter at most. */
function credited(course: Course, outings: Outing[]): Outing[] {
  const { cycle, limits } = course;
  const kept: Outing[] = [];
  for (const outing of outings) {
    const base = baseOf(course, outingsBefore(kept, outing.date, cycle));
    const most = largestOf([
      scaled(base, MOST_GAIN_FROM_ONE_OUTING),
      mostAfterDay(base, limits),
    ]);
    kept.push(
      outing.isInCycle
        ? {
            ...outing,
            minutes: Math.min(outing.minutes, most.minutes),
            ascentM: Math.min(outing.ascentM, most.ascentM),
          }
        : outing,
    );
  }
  return kept;
}

function inThisCycle(facts: PlanFacts, open: OpenSlot[]): Unsized[] {
  return open
    .filter(({ day }) => day === SPORT_SLOT)
    .map(slot => ({
      week: slot.week,
      date: slot.date,
      workoutId: slot.id,
      standing: isAhead(facts, slot) ? 'ahead' : 'notDone',
      easings: slot.easings,
    }));
}

/** The next cycle starts the day after the reassessment, and keeps the long day's weekday. */
function inLaterCycles(facts: PlanFacts): Unsized[] {
  const { cycle } = facts;
  const { targetDate } = cycle;
  if (!targetDate || !isOpen(cycle)) {
    return [];
  }
  const start = addDays(laterOf(cycle.nextReassessment, planDay(facts)), 1);
  const offset =
    (daysOf(cycle).longDay - weekdayOf(start) + DAYS_IN_WEEK) % DAYS_IN_WEEK;

  const days: Unsized[] = [];
  let date = addDays(start, offset);
  for (let week = 1; date < targetDate && week <= MOST_WEEKS_AHEAD; week += 1) {
    const easings = calendarEasings({ week, day: SPORT_SLOT }, date, cycle);
    days.push({ week: cycle.weeks + week, date, standing: 'ahead', easings });
    date = addDays(date, DAYS_IN_WEEK);
  }
  return days;
}

function asWalked({ plays }: PlanFacts, workout: ScheduledWorkout): RoadDay[] {
  const { id, week, date, easings, longDay, minutes, sessionId } = workout;
  if (!longDay) {
    return [];
  }
  const session = plays.find(play => play.session.id === sessionId)?.session;
  const ascentM = session?.elevationGainM ?? longDay.ascentM;
  return [
    {
      week,
      date,
      workoutId: id,
      standing: 'done',
      easings,
      longDay: { ...longDay, minutes, ascentM },
    },
  ];
}
