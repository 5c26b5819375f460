import { describeDose } from '../workouts/describeDose';
import type { WorkoutExercise } from '../workouts/workoutExercise';
import type { Cycle, Equipment } from './cycle';
import { rereadPlan, type Plan } from './plan';
import { upcomingWorkouts } from './progress';

/** The first dose that another intensity changes: "Bar hang: from 4 × 22 s to 4 × 20 s." */
export function effectOfIntensity(
  plan: Plan,
  intensityFactor: number,
  from = plan.cycle.intensityFactor,
): string {
  const before = workAhead(plan, { intensityFactor: from });
  const after = workAhead(plan, { intensityFactor });

  for (const [index, was] of before.entries()) {
    const is = after[index] ?? was;
    if (describeDose(is) !== describeDose(was)) {
      return `${was.name}: from ${describeDose(was)} to ${describeDose(is)}.`;
    }
  }
  return 'No planned workout changes.';
}

export function effectOfEquipment(plan: Plan, equipment: Equipment[]): string {
  const before = namesOf(workAhead(plan, {}));
  const after = namesOf(workAhead(plan, { equipment }));
  const added = after.filter(name => !before.includes(name)).join(', ');
  const dropped = before.filter(name => !after.includes(name)).join(', ');

  const sentences = [added && `In: ${added}.`, dropped && `Out: ${dropped}.`];
  return sentences.join(' ').trim() || 'Your exercises stay the same.';
}

function workAhead(plan: Plan, change: Partial<Cycle>): WorkoutExercise[] {
  return upcomingWorkouts(rereadPlan(plan, { ...plan.cycle, ...change }))
    .flatMap(({ exercises }) => exercises)
    .filter(({ part }) => part === 'main');
}

function namesOf(exercises: WorkoutExercise[]): string[] {
  return [...new Set(exercises.map(({ name }) => name.toLowerCase()))];
}
