import { sortBy } from '../../lists';
import {
  isAerobic,
  isClimbing,
  isHang,
  isHard,
  type ExerciseId,
} from './library';
import type { WorkoutExercise } from './workoutExercise';

export function isHardRun(id: ExerciseId): boolean {
  return isAerobic(id) && isHard(id);
}

/** What needs freshness most comes first: hangs, climbs or hard runs, strength, then easy miles. */
export function inPlayingOrder(main: WorkoutExercise[]): WorkoutExercise[] {
  // An easy run is then the warm-up for it.
  const hasHardRun = main.some(({ exerciseId }) => isHardRun(exerciseId));

  return sortBy(main, ({ exerciseId: id }) => {
    if (isHang(id)) {
      return 0;
    }
    if (isClimbing(id) || (isAerobic(id) && hasHardRun)) {
      return 1;
    }
    return isAerobic(id) ? 3 : 2;
  });
}
