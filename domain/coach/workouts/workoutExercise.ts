import type { Grade } from '../../units/grades';
import type { ExerciseId } from './library';

export type WorkoutPart = 'warmUp' | 'main' | 'coolDown';

/** One set as it was done. It has either `reps` or `seconds`. */
export interface SetResult {
  reps?: number;
  seconds?: number;
  addedKg?: number;
  edgeMm?: number;
}

/** How the member's earlier sets changed a dose. */
export type Adjustment =
  'moreLoad' | 'sameLoad' | 'lessLoad' | 'lessWork' | 'easierRung';

/** One exercise with its dose. A set has either `reps` or `durationSec`. */
export interface WorkoutExercise {
  exerciseId: ExerciseId;
  name: string;
  part: WorkoutPart;
  sets: number;
  reps?: number;
  durationSec?: number;
  restSec: number;
  paceSecPerKm?: { fastest: number; slowest: number };
  ascentM?: number;
  addedKg?: number;
  edgeMm?: number;
  grades?: { easiest: Grade; hardest: Grade };
  adjustment?: Adjustment;
  /** The planned exercise that the member swapped for this one. */
  insteadOf?: ExerciseId;
  /**
   * The sets that the player saw done, so none for a skipped exercise. A finished
   * workout without it was done as its doses say.
   */
  done?: SetResult[];
  newBest?: SetResult;
}

export function mainWorkOf(exercises: WorkoutExercise[]): WorkoutExercise[] {
  return exercises.filter(({ part }) => part === 'main');
}
