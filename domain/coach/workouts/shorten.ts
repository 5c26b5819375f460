import { estimateMinutes } from '../player/steps';
import { EXERCISES, isSteady } from './library';
import type { WorkoutExercise } from './workoutExercise';

export const TIME_LIMITS_MIN = [20, 30, 45];

const FEWEST_SETS = 2;
const SHORTEST_STRETCH_MIN = 5;
const SHRINK = 0.96;

/**
 * Fits a workout into the time that the member has. All of its main work shrinks
 * alike, and if that is not enough, the last exercises go. `arrange` makes the
 * whole workout from the main work, so the warm-up is never what is cut.
 */
export function shorten(
  main: WorkoutExercise[],
  limitMin: number | undefined,
  arrange: (main: WorkoutExercise[]) => WorkoutExercise[],
): WorkoutExercise[] {
  if (limitMin === undefined) {
    return arrange(main);
  }
  const at = (share: number): WorkoutExercise[] =>
    arrange(main.map(exercise => shrunk(exercise, share)));

  if (estimateMinutes(at(0)) > limitMin) {
    return main.length > 1
      ? shorten(main.slice(0, -1), limitMin, arrange)
      : at(0);
  }
  let share = 1;
  while (estimateMinutes(at(share)) > limitMin) {
    share *= SHRINK;
  }
  return at(share);
}

function shrunk(exercise: WorkoutExercise, share: number): WorkoutExercise {
  const { exerciseId, sets, durationSec = 0 } = exercise;
  if (!isSteady(exerciseId)) {
    const fewest = Math.min(
      sets,
      EXERCISES[exerciseId].fewestSets ?? FEWEST_SETS,
    );
    return { ...exercise, sets: Math.max(fewest, Math.round(sets * share)) };
  }
  const minutes = Math.max(
    SHORTEST_STRETCH_MIN,
    Math.round((durationSec * share) / 60),
  );
  return {
    ...exercise,
    durationSec: Math.min(durationSec, minutes * 60),
  };
}
