import type { ExerciseId } from './library';

export const BODY_AREAS = ['knees', 'back', 'shoulders', 'fingers'] as const;
export type BodyArea = (typeof BODY_AREAS)[number];

export const BODY_AREA_LABELS: Record<BodyArea, string> = {
  knees: 'Knees',
  back: 'Back',
  shoulders: 'Shoulders',
  fingers: 'Fingers',
};

/** From now on, the exercise `id` gives way to the exercise `to`. */
export interface StandingSwap {
  id: ExerciseId;
  to: ExerciseId;
}

/** What the member has asked of every workout. It is kept on the profile. */
export interface ExercisePreferences {
  goEasyOn?: BodyArea[];
  standingSwaps?: StandingSwap[];
}

/** What the member has asked of one planned workout. */
export interface WorkoutChoices {
  limitMin?: number;
  swaps?: Partial<Record<ExerciseId, ExerciseId>>;
}
