import type { Instant } from '../../calendar/days';
import type { Axis } from '../assessment/scoring';
import type { Easing } from '../plan/easing';
import type { InTurn } from '../plan/turns';
import type { LongDay } from './longDay';
import type { WorkoutExercise } from './workoutExercise';

export type WorkoutState = 'planned' | 'done' | 'skipped';

/**
 * A plan gives one for each slot. Only two kinds are stored: each play of a
 * workout, under the id of its session, and each skip.
 */
export interface Workout extends InTurn {
  id: string;
  cycleId: string;
  week: number;
  /** Its slot in the week, from 1 to 3. */
  day: number;
  title: string;
  /** The weak axis that it trains. The week's third slot has none. */
  focus?: Axis;
  /** What was planned. Once it is played, each also holds the sets that were done. */
  exercises: WorkoutExercise[];
  longDay?: LongDay;
  easings?: Easing[];
  /** The cycle's intensity when its doses were worked out. */
  intensityFactor?: number;
  state: WorkoutState;

  sessionId?: string;
  finishedAt?: Instant;
  /** Whether a logged session was counted as it, in place of a play. */
  isCounted?: boolean;
  /** Read from its session, so that a correction there reaches the plan. */
  rpe?: number;
}
