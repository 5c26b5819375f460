import type { Instant } from '../../calendar/days';
import type { Axis } from '../assessment/scoring';
import type { WorkoutExercise } from './workoutExercise';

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
  /** What was planned. Once it is played, each also holds the sets that were done. */
  exercises: WorkoutExercise[];
  state: WorkoutState;
  sessionId?: string;
  finishedAt?: Instant;
  rpe?: number;
}
