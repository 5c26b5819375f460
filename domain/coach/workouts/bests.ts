import { amountOf } from './doneSets';
import { isOnTheMove } from './library';
import type { PastSets } from './pastSets';
import type { SetResult, WorkoutExercise } from './workoutExercise';

/** The sets that no other matches at once in length, load and edge. */
export function bestOf(sets: SetResult[]): SetResult[] {
  let bests: SetResult[] = [];
  for (const set of sets) {
    if (!bests.some(best => isAsGood(best, set))) {
      bests = [...bests.filter(best => !isAsGood(set, best)), set];
    }
  }
  return bests;
}

/** Marks each exercise in which a set beat an earlier best. */
export function withNewBests(
  exercises: WorkoutExercise[],
  past: PastSets = {},
): WorkoutExercise[] {
  return exercises.map(exercise => {
    const { exerciseId, part, done = [] } = exercise;
    const earlier = past[exerciseId]?.bests ?? [];
    const newBest = bestOf(done).find(set =>
      earlier.some(best => isAsGood(set, best) && !isAsGood(best, set)),
    );
    return part === 'main' && !isOnTheMove(exerciseId)
      ? { ...exercise, newBest }
      : exercise;
  });
}

function isAsGood(one: SetResult, other: SetResult): boolean {
  return (
    amountOf(one) >= amountOf(other) &&
    (one.addedKg ?? 0) >= (other.addedKg ?? 0) &&
    (one.edgeMm ?? 0) <= (other.edgeMm ?? 0)
  );
}
