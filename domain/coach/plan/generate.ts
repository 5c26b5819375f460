import {
  addDays,
  dayOf,
  DAYS_IN_WEEK,
  daysBetween,
  weekdayOf,
  type Day,
} from '../../calendar/days';
import { sessionDay } from '../../logbook/localTime';
import type { Condition } from '../../profile/condition';
import type { Assessment } from '../assessment/assessment';
import { TESTS } from '../assessment/fitnessTests';
import { goalAhead, type Goal } from '../objective/goal';
import { RECENT_DAYS } from '../road/outings';
import {
  cyclesInOrder,
  EQUIPMENT,
  type Cycle,
  type Equipment,
  type TrainingWeek,
} from './cycle';
import { daysForLongDay, everyOtherDay, hasChosenDays } from './defaultDays';
import { playsOf, type History } from './history';
import { readPlan } from './plan';
import { daysOf, layOut } from './schedule';
import { laterOf, slotsOf } from './slots';
import { firstDayForTests } from './target';
import { turnAfter, type Stamp } from './turns';
import { cycleWeeks, WORKOUTS_IN_WEEK } from './weeks';

export interface CycleRequest {
  stamp: Omit<Stamp, 'turn'>;
  profile: Goal;
  condition: Condition;
  assessment: Assessment;
  earlierCycles: readonly Cycle[];
  history: History;
  /** What the member chose for this cycle, in place of the defaults. */
  chosen?: Partial<TrainingWeek>;
}

/** A new cycle. `readPlan` gives its workouts. */
export function generateCycle(request: CycleRequest): Cycle {
  const { stamp, assessment, history, chosen = {} } = request;
  const today = dayOf(stamp.at);
  const startDate =
    dayOf(assessment.takenAt) === today ? addDays(today, 1) : today;
  const goal = goalAhead(request.profile, startDate);
  const weeks = cycleWeeks(startDate, goal.targetDate);
  const last = cyclesInOrder(request.earlierCycles).at(-1);

  const unscheduled: Cycle = {
    ...goal,
    id: stamp.id,
    // Cycles take turns among themselves, so the clock decides between two phones' rivals.
    turn: turnAfter(request.earlierCycles),
    createdAt: stamp.at,
    state: 'active',
    assessmentId: assessment.id,
    level: assessment.level,
    results: assessment.results,
    startDate,
    weeks,
    weeksBefore: last ? weeksOnTheRoad(last, history, goal, startDate) : 0,
    intensityFactor: 1,
    equipment: last?.equipment ?? equipmentOfTests(assessment),
    ...(last ? daysOf(last) : everyOtherDay(startDate)),
    ...chosen,
    hasChosenDays:
      Boolean(chosen.trainingDays) || request.earlierCycles.some(hasChosenDays),
    schedule: [],
    nextReassessment: addDays(startDate, weeks * DAYS_IN_WEEK),
    choices: [],
    changes: [],
  };

  const cycle = withSchedule(unscheduled);
  const days = daysForLongDay(
    readPlan(cycle, history, request.condition, startDate),
  );
  return days ? withSchedule({ ...unscheduled, ...days }) : cycle;
}

function withSchedule(cycle: Cycle): Cycle {
  const schedule = layOut(cycle, slotsOf(cycle.weeks), cycle.startDate);
  const afterLast = addDays(schedule.reduce(laterOf), 1);
  const endDate = laterOf(cycle.nextReassessment, afterLast);
  // On the way to a target, the tests must not take the place of a long day.
  const takesLongDay =
    cycle.targetDate !== undefined &&
    endDate < cycle.targetDate &&
    weekdayOf(endDate) === cycle.longDay;
  const testDay = takesLongDay ? afterLast : endDate;
  return {
    ...cycle,
    schedule,
    nextReassessment: firstDayForTests(cycle, testDay),
  };
}

function equipmentOfTests({ tested }: Assessment): Equipment[] {
  return EQUIPMENT.filter(item =>
    tested.some(test => TESTS[test].equipment === item),
  );
}

/** The road goes on if the last cycle's target is still ahead, unless a month went by untrained. */
function weeksOnTheRoad(
  last: Cycle,
  history: History,
  goal: Goal,
  startDate: Day,
): number {
  const plays = playsOf(history, last.id);
  const isSameRoad =
    goal.targetDate && last.targetDate && last.targetDate >= startDate;
  // A cycle that is built again before its first workout hands on what it was given.
  const trainedOn = [
    last.startDate,
    ...plays.map(({ session }) => sessionDay(session)),
  ];
  const isRecent = trainedOn.some(
    day => daysBetween(day, startDate) < RECENT_DAYS,
  );
  const weeksTrained = Math.min(
    last.weeks,
    Math.ceil(plays.length / WORKOUTS_IN_WEEK),
  );
  return isSameRoad && isRecent ? (last.weeksBefore ?? 0) + weeksTrained : 0;
}
