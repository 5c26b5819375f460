import { daysBetween, type Day } from '../../calendar/days';
import { isOpen, type Cycle } from './cycle';
import type { Plan, ScheduledWorkout } from './plan';

const MISSES_BEFORE_OFFER = 2;
const TEST_FREE_DAYS_AROUND_TARGET = 4;

/** While a cycle is paused, its calendar stands still. */
export function planDay({ cycle, today }: Plan): Day {
  return cycle.pausedOn ?? today;
}

export function doneCount({ workouts }: Plan): number {
  return workouts.filter(({ state }) => state === 'done').length;
}

export function isMissed(plan: Plan, workout: ScheduledWorkout): boolean {
  return workout.state === 'planned' && workout.date < planDay(plan);
}

export function upcomingWorkouts(plan: Plan): ScheduledWorkout[] {
  return plan.workouts.filter(
    workout => workout.state === 'planned' && !isMissed(plan, workout),
  );
}

/** The workouts missed since the last finished one, if there are enough to act on. */
export function missedInARow(plan: Plan): ScheduledWorkout[] {
  let missed: ScheduledWorkout[] = [];
  for (const workout of plan.workouts) {
    if (isMissed(plan, workout)) {
      missed.push(workout);
    } else if (workout.state === 'done') {
      missed = missed.filter(({ date }) => date > workout.date);
    }
  }
  return missed.length >= MISSES_BEFORE_OFFER ? missed : [];
}

export function isReassessmentDue(plan: Plan): boolean {
  const hasWorkLeft = plan.workouts.some(({ state }) => state === 'planned');
  return (
    isOpen(plan.cycle) &&
    (!hasWorkLeft || planDay(plan) >= plan.cycle.nextReassessment)
  );
}

/** Maximal tests would spoil a target, and mean little just after it. */
export function reassessmentAdvice({ targetDate }: Cycle, day: Day): string {
  const isNearTarget =
    targetDate &&
    Math.abs(daysBetween(day, targetDate)) <= TEST_FREE_DAYS_AROUND_TARGET;
  return isNearTarget
    ? 'Your target comes first. Take the tests once you have recovered from it.'
    : 'Take the tests again to complete this cycle, and see what has changed.';
}

/** The week of the next workout, or the last week once none is ahead. */
export function currentWeek(plan: Plan): number {
  return upcomingWorkouts(plan)[0]?.week ?? plan.cycle.weeks;
}
