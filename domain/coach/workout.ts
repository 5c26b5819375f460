import type { Instant } from '../calendar/days';
import type { Axis } from './scoring';

export type WorkoutPart = 'warmUp' | 'main' | 'coolDown';

/** One exercise with its dose. A set has either `reps` or `durationSec`. */
export interface WorkoutExercise {
  /** Its key in the exercise library. */
  exerciseId: string;
  name: string;
  part: WorkoutPart;
  sets: number;
  reps?: number;
  durationSec?: number;
  restSec: number;
  /** Each set is done on the left, then on the right. */
  isPerSide?: boolean;
  /** Each rep is timed, as in repeaters: 7 s on, 3 s off. */
  interval?: { onSec: number; offSec: number };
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
