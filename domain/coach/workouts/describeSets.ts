import { formatQuantity } from '../../units/format';
import type { Units } from '../../units/quantities';
import { stepLoad } from './addedLoad';
import {
  describeDose,
  describeSeconds,
  describeSet,
  withLoad,
} from './describeDose';
import { amountOf } from './doneSets';
import type { ExerciseId } from './library';
import type { PastSets } from './pastSets';
import type { SetResult, WorkoutExercise } from './workoutExercise';

/** "4 × 10 s on 20 mm, +6 kg", or "6, 6, 5, 4 reps". The load is the last set's. */
export function describeSets(
  exerciseId: ExerciseId,
  sets: SetResult[],
  units: Units,
): string {
  const last = sets.at(-1) ?? {};
  const dose = { exerciseId, reps: last.reps, durationSec: last.seconds };
  if (sets.every(set => amountOf(set) === amountOf(last))) {
    return withLoad(describeDose({ ...dose, sets: sets.length }), last, units);
  }
  const earlier = sets
    .slice(0, -1)
    .map(({ reps, seconds = 0 }) => reps ?? describeSeconds(seconds));
  return withLoad([...earlier, describeSet(dose)].join(', '), last, units);
}

export function describeLastTime(
  { exerciseId, part }: WorkoutExercise,
  past: PastSets | undefined,
  units: Units,
): string | undefined {
  const sets = part === 'main' ? past?.[exerciseId]?.lastSets : undefined;
  return sets && `Last time: ${describeSets(exerciseId, sets, units)}`;
}

/** How the dose follows from last time, where it does. */
export function describeAdjustment(
  { adjustment, addedKg }: WorkoutExercise,
  units: Units,
): string | undefined {
  switch (adjustment) {
    case 'moreLoad':
      return `${formatQuantity(stepLoad(0, 1, units), 'weightKg', units)} more, because you did every set with effort to spare.`;
    case 'sameLoad':
      return addedKg ? 'The same load as last time.' : undefined;
    case 'lessLoad':
      return 'Less load, because your last two fell short.';
    case 'lessWork':
      return 'Less work, because two in a row fell short. It builds back as you complete it.';
    case 'easierRung':
      return 'An easier exercise, because the harder one fell well short twice.';
    case undefined:
      return undefined;
  }
}
