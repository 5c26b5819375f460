import type { Instant } from '../../calendar/days';
import type { Axis } from '../assessment/scoring';
import type { ExerciseId } from './library';

export type WorkoutPart = 'warmUp' | 'main' | 'coolDown';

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
}

export type WorkoutState = 'planned' | 'done' | 'skipped';

export interface Workout {
  id: string;
  cycleId: string;
  week: number;
  /** Its place in the week, from 1 to 3. */
  day: number;
  title: string;
  /** The weak axis that it trains. The week's third workout has none. */
  focus?: Axis;
  /** What was planned or, once the workout is done, what was done. */
  exercises: WorkoutExercise[];
  state: WorkoutState;
  sessionId?: string;
  finishedAt?: Instant;
  rpe?: number;
}
