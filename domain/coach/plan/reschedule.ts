import { addDays, daysBetween, type Day } from '../../calendar/days';
import { formatDay, formatWeekdays } from '../../calendar/format';
import { formatCount } from '../../units/format';
import {
  EQUIPMENT_LABELS,
  withChange,
  type Cycle,
  type CycleChange,
  type Equipment,
} from './cycle';
import { effectOfEquipment } from './effect';
import type { Plan, ScheduledWorkout } from './plan';
import { missedInARow, planDay } from './progress';
import { layOut } from './schedule';

export type Stamp = Pick<CycleChange, 'id' | 'at'>;

/** Carries on from the first missed workout. Missed work is moved, never stacked. */
export function shiftPlan(plan: Plan, stamp: Stamp): Cycle {
  const missed = missedInARow(plan);
  if (missed.length === 0) {
    return plan.cycle;
  }
  const cycle = moveWorkouts(plan, plan.today, missed);
  return withChange(cycle, {
    ...stamp,
    kind: 'shift',
    title: 'Plan shifted',
    reason: `You missed ${missed.length} workouts in a row, so the plan picks up from the first.`,
    effect: reassessmentEffect(cycle),
  });
}

export function resumePlan(plan: Plan, stamp: Stamp): Cycle {
  const daysPaused = daysBetween(planDay(plan), plan.today);
  const active = { state: 'active', pausedOn: undefined } as const;
  if (daysPaused <= 0) {
    return { ...plan.cycle, ...active };
  }

  const firstDay = slotsAhead(plan)[0]?.date ?? planDay(plan);
  const cycle = moveWorkouts(plan, addDays(firstDay, daysPaused));
  return withChange(
    { ...cycle, ...active },
    {
      ...stamp,
      kind: 'resume',
      title: `Resumed after ${formatCount(daysPaused, 'day')}`,
      reason: 'The remaining workouts moved on, and kept your training days.',
      effect: reassessmentEffect(cycle),
    },
  );
}

export function changeTrainingDays(
  plan: Plan,
  trainingDays: number[],
  stamp: Stamp,
): Cycle {
  const { startDate } = plan.cycle;
  const cycle = moveWorkouts(
    { ...plan, cycle: { ...plan.cycle, trainingDays } },
    planDay(plan) > startDate ? planDay(plan) : startDate,
  );
  return withChange(cycle, {
    ...stamp,
    kind: 'days',
    title: 'New training days',
    reason: `You chose ${formatWeekdays(trainingDays)}.`,
    effect: reassessmentEffect(cycle),
  });
}

export function changeEquipment(
  plan: Plan,
  equipment: Equipment[],
  stamp: Stamp,
): Cycle {
  return withChange(
    { ...plan.cycle, equipment },
    {
      ...stamp,
      kind: 'equipment',
      title: 'Equipment changed',
      reason: `You now train with: ${describeEquipment(equipment).toLowerCase()}.`,
      effect: effectOfEquipment(plan, equipment),
    },
  );
}

export function describeEquipment(equipment: Equipment[]): string {
  return (
    equipment.map(item => EQUIPMENT_LABELS[item]).join(', ') || 'No equipment'
  );
}

/**
 * The places in the schedule that are still to come. A workout that was skipped
 * or played early keeps its place, since it can be put back in the plan.
 */
function slotsAhead(
  plan: Plan,
  missed: ScheduledWorkout[] = [],
): { index: number; date: Day }[] {
  const today = planDay(plan);
  return plan.workouts.flatMap((workout, index) => {
    const date = plan.cycle.schedule[index] ?? workout.date;
    const wasDoneToday = workout.state === 'done' && workout.date === today;
    const isAhead = wasDoneToday ? date > today : date >= today;
    return isAhead || missed.includes(workout) ? [{ index, date }] : [];
  });
}

/** The reassessment moves by as much as the last of the workouts. */
function moveWorkouts(
  plan: Plan,
  from: Day,
  missed?: ScheduledWorkout[],
): Cycle {
  const { cycle, workouts } = plan;
  const moving = slotsAhead(plan, missed);
  const isTaken = workouts.some(
    ({ state, date }) => state === 'done' && date === from,
  );
  const dates = layOut(isTaken ? addDays(from, 1) : from, moving.length, cycle);
  const schedule = cycle.schedule.map(
    (date, index) =>
      dates[moving.findIndex(slot => slot.index === index)] ?? date,
  );
  const daysMoved = daysBetween(
    moving.at(-1)?.date ?? planDay(plan),
    dates.at(-1) ?? from,
  );
  return {
    ...cycle,
    schedule,
    nextReassessment: addDays(cycle.nextReassessment, daysMoved),
  };
}

function reassessmentEffect(cycle: Cycle): string {
  return `The reassessment is on ${formatDay(cycle.nextReassessment)}.`;
}
