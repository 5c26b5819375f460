import {
  addDays,
  daysBetween,
  DAYS_IN_WEEK,
  type Day,
} from '../../calendar/days';
import {
  formatDay,
  formatWeekdays,
  WEEKDAY_NAMES,
} from '../../calendar/format';
import { formatCount } from '../../units/format';
import { sportDayName } from '../objective/goal';
import {
  withChange,
  withChoices,
  type Cycle,
  type TrainingDays,
} from './cycle';
import type { Plan, ScheduledWorkout } from './plan';
import { isAhead, missedInARow, planDay } from './progress';
import { layOutAgain } from './schedule';
import {
  firstDayOfWeek,
  laterOf,
  scheduledDay,
  slotsOf,
  type Slot,
} from './slots';
import { isTargetDay } from './target';
import type { Stamp } from './turns';

/** Carries on from the first missed workout. Missed work is moved, never stacked. */
export function shiftPlan(plan: Plan, stamp: Stamp): Cycle {
  const missed = missedInARow(plan);
  if (missed.length === 0) {
    return plan.cycle;
  }
  const cycle = replan(plan, plan.cycle, plan.today, missed);
  return withChange(cycle, {
    ...stamp,
    kind: 'shift',
    title: 'Plan shifted',
    reason: `You missed ${missed.length} workouts in a row, so the plan picks up from there.`,
    effect: reassessmentEffect(cycle),
  });
}

/** Falling ill during a pause keeps the day on which the plan stopped. */
export function pausePlan(plan: Plan, isIll: boolean): Cycle {
  return { ...plan.cycle, state: 'paused', pausedOn: planDay(plan), isIll };
}

export function resumePlan(plan: Plan, stamp: Stamp): Cycle {
  const daysPaused = daysBetween(planDay(plan), plan.today);
  const active: Cycle = {
    ...plan.cycle,
    state: 'active',
    pausedOn: undefined,
    isIll: undefined,
  };
  if (daysPaused <= 0) {
    return active;
  }

  const cycle = replan(plan, active, plan.today);
  const days = formatCount(daysPaused, 'day');
  const change = { ...stamp, effect: reassessmentEffect(cycle) };
  return withChange(
    cycle,
    plan.cycle.isIll
      ? {
          ...change,
          kind: 'recovery',
          title: `Back after ${days} of illness`,
          reason: 'Your first two workouts are easy, at 50% and 70%.',
        }
      : {
          ...change,
          kind: 'resume',
          title: `Resumed after ${days}`,
          reason: 'The remaining workouts carry on, on your training days.',
        },
  );
}

/** For someone who was too ill to say so: as if they had paused before the first miss. */
export function shiftAfterIllness(plan: Plan, stamp: Stamp): Cycle {
  const pausedOn = missedInARow(plan)[0]?.date;
  return pausedOn
    ? resumePlan(
        { ...plan, cycle: { ...plan.cycle, pausedOn, isIll: true } },
        stamp,
      )
    : plan.cycle;
}

export function changeTrainingDays(
  plan: Plan,
  days: TrainingDays,
  stamp: Stamp,
): Cycle {
  const cycle = replan(
    plan,
    { ...plan.cycle, ...days, hasChosenDays: true },
    planDay(plan),
  );
  return withChange(cycle, {
    ...stamp,
    kind: 'days',
    title: 'New training days',
    reason: `You chose ${describeDays(days, cycle)}.`,
    effect: reassessmentEffect(cycle),
  });
}

/** "Tue, Thu, Sun, with the long day on Sun" */
export function describeDays(
  { trainingDays, longDay }: TrainingDays,
  goal: Pick<Cycle, 'goalSport'>,
): string {
  return `${formatWeekdays(trainingDays)}, with the ${sportDayName(goal)} on ${WEEKDAY_NAMES[longDay - 1]}`;
}

/** The free days within a week of a workout or, for a missed one, of today. */
export function daysToMoveTo(plan: Plan, workout: ScheduledWorkout): Day[] {
  const reach = DAYS_IN_WEEK - 1;
  const around = laterOf(workout.date, plan.today);
  const taken = plan.workouts
    .filter(({ state }) => state !== 'skipped')
    .map(({ date }) => date);
  return Array.from({ length: 2 * reach + 1 }, (_, index) =>
    addDays(around, index - reach),
  ).filter(
    day =>
      day >= plan.today &&
      !taken.includes(day) &&
      !isTargetDay(plan.cycle, day),
  );
}

export function moveToDay(
  { cycle }: Plan,
  workout: ScheduledWorkout,
  to: Day,
): Cycle {
  return withChoices(cycle, workout.id, {
    move: { from: scheduledDay(cycle, workout), to },
  });
}

/**
 * Lays out what is left of the plan for a changed cycle, from a day on. Nothing comes
 * before its own week, nor on a day that has had its workout.
 */
export function replan(
  plan: Plan,
  changed: Cycle,
  from: Day,
  missed: ScheduledWorkout[] = [],
): Cycle {
  const moving = workoutsToMove(plan, missed).filter(
    ({ week }) => week <= changed.weeks,
  );
  const added = slotsOf(changed.weeks).slice(plan.cycle.schedule.length);
  const slots: Slot[] = [...moving, ...added];

  const firstWeek = Math.min(
    plan.cycle.weeks,
    ...slots.map(({ week }) => week),
  );
  const isTaken = plan.workouts.some(
    ({ state, date }) => state === 'done' && date === from,
  );
  const firstDay = laterOf(
    isTaken ? addDays(from, 1) : from,
    firstDayOfWeek(plan.cycle, firstWeek),
  );

  const withoutMoves = moving
    .filter(({ choices }) => choices?.move)
    .reduce(
      (cycle, { id }) => withChoices(cycle, id, { move: undefined }),
      changed,
    );
  return layOutAgain(withoutMoves, slots, firstDay);
}

export function reassessmentEffect(cycle: Cycle): string {
  return `The reassessment is on ${formatDay(cycle.nextReassessment)}.`;
}

/**
 * The first day back goes to a real workout. In the weeks after it, one that was
 * skipped or played early keeps a day of its own, since it can be put back.
 */
function workoutsToMove(
  plan: Plan,
  missed: ScheduledWorkout[],
): ScheduledWorkout[] {
  const toDo = plan.workouts.filter(
    workout => isAhead(plan, workout) || missed.includes(workout),
  );
  const firstWeek = Math.min(...toDo.map(({ week }) => week));
  return plan.workouts.filter(
    workout =>
      toDo.includes(workout) ||
      (workout.week > firstWeek &&
        scheduledDay(plan.cycle, workout) >= planDay(plan)),
  );
}
