import { addDays, daysBetween, type Day } from '../calendar/days';
import { formatDay, formatWeekdays } from '../calendar/format';
import { formatCount } from '../units/format';
import {
  EQUIPMENT_LABELS,
  withChange,
  type Cycle,
  type CycleChange,
  type Equipment,
} from './cycle';
import { effectOfEquipment } from './effect';
import type { Plan, ScheduledWorkout } from './plan';
import { missedInARow, planDay, upcomingWorkouts } from './progress';
import { layOut } from './schedule';

export type Stamp = Pick<CycleChange, 'id' | 'at'>;

/** Carries on from the first missed workout. Missed work is moved, never stacked. */
export function shiftPlan(plan: Plan, stamp: Stamp): Cycle {
  const missed = missedInARow(plan);
  const cycle = moveWorkouts(
    plan,
    [...missed, ...upcomingWorkouts(plan)],
    plan.today,
  );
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
  const remaining = upcomingWorkouts(plan);
  const active = { state: 'active', pausedOn: undefined } as const;
  if (daysPaused <= 0 || !remaining[0]) {
    return { ...plan.cycle, ...active };
  }

  const cycle = moveWorkouts(
    plan,
    remaining,
    addDays(remaining[0].date, daysPaused),
  );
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
  const today = planDay(plan);
  const hasTrainedToday = plan.workouts.some(
    ({ state, date }) => state === 'done' && date === today,
  );
  const firstFreeDay = hasTrainedToday ? addDays(today, 1) : today;
  const from =
    firstFreeDay > plan.cycle.startDate ? firstFreeDay : plan.cycle.startDate;

  const onNewDays = { ...plan, cycle: { ...plan.cycle, trainingDays } };
  const cycle = moveWorkouts(onNewDays, upcomingWorkouts(plan), from);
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

/** The reassessment moves by as much as the last of the workouts. */
function moveWorkouts(
  { cycle, workouts }: Plan,
  moving: ScheduledWorkout[],
  from: Day,
): Cycle {
  const dates = layOut(from, moving.length, cycle);
  const schedule = cycle.schedule.map(
    (date, index) =>
      dates[moving.findIndex(workout => workout === workouts[index])] ?? date,
  );
  const daysMoved = daysBetween(
    moving.at(-1)?.date ?? from,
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
