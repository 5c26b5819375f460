import type { Day } from '../../calendar/days';
import { isOpen } from './cycle';
import type { PlanFacts } from './facts';
import type { Plan, ScheduledWorkout } from './plan';
import { earlierOf, firstDayOfWeek, laterOf, scheduledDay } from './slots';
import { daysFromTarget, firstDayForTests } from './target';

type Dated = Pick<ScheduledWorkout, 'state' | 'date'>;

const MISSES_BEFORE_OFFER = 2;

export const REASSESSMENT_ADVICE =
  'Take the tests again to complete this cycle, and see what has changed.';

/** While a cycle is paused, its calendar stands still. */
export function planDay({ cycle, today }: PlanFacts): Day {
  return earlierOf(cycle.pausedOn ?? today, today);
}

export function doneCount({ workouts }: Plan): number {
  return workouts.filter(({ state }) => state === 'done').length;
}

export function isMissed(plan: PlanFacts, { state, date }: Dated): boolean {
  return state === 'planned' && date < planDay(plan);
}

export function isAhead(plan: PlanFacts, { state, date }: Dated): boolean {
  return state === 'planned' && date >= planDay(plan);
}

export function upcomingWorkouts(plan: Plan): ScheduledWorkout[] {
  return plan.workouts.filter(workout => isAhead(plan, workout));
}

/** The workouts missed since the last finished one, if there are enough to act on. */
export function missedInARow(plan: Plan): ScheduledWorkout[] {
  // One that was made up late does not let go of those that were due after it.
  const lastKept = plan.workouts
    .filter(({ state }) => state === 'done')
    .map(done => earlierOf(done.date, scheduledDay(plan.cycle, done)))
    .reduce(laterOf, '');
  const missed = plan.workouts.filter(
    workout => isMissed(plan, workout) && workout.date > lastKept,
  );
  return missed.length >= MISSES_BEFORE_OFFER ? missed : [];
}

/** Once no workout lies ahead, an assessment completes the cycle. Missed ones don't count. */
export function isReassessmentDue(plan: Plan): boolean {
  return isOpen(plan.cycle) && !plan.next;
}

/** Whether only rest is left before the target, or it is too near for the tests. */
export function isRestingForTarget({ cycle, today, next }: Plan): boolean {
  return next
    ? daysFromTarget(cycle, today) <= 0 && daysFromTarget(cycle, next.date) > 0
    : firstDayForTests(cycle, today) !== today;
}

/** The week that today falls in. */
export function currentWeek(plan: Plan): number {
  let week = plan.cycle.weeks;
  while (week > 1 && firstDayOfWeek(plan.cycle, week) > planDay(plan)) {
    week -= 1;
  }
  return week;
}
