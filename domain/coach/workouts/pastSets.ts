import { bestOf } from './bests';
import { amountOf, plannedSet, shareOfDoseDone } from './doneSets';
import { isSteady, type ExerciseId } from './library';
import type { Workout } from './workout';
import type { SetResult, WorkoutExercise } from './workoutExercise';

const WELL_SHORT = 0.75;
const HIGHEST_EFFORT_FOR_MORE = 7;
const SHARE_REGAINED = 0.1;

interface Form {
  /** `shortAgain` is the second time in a row, which steps the exercise down. */
  verdict: 'comfortable' | 'done' | 'short' | 'shortAgain';
  /** The share of the usual dose that the member manages in this cycle. */
  share: number;
}

/** Where one exercise stands, after all the times that it was played. */
export interface Standing extends Form {
  lastSets: SetResult[];
  bests: SetResult[];
}

export type PastSets = Partial<Record<ExerciseId, Standing>>;

/**
 * Reads finished workouts, oldest first. Loads carry over from earlier cycles.
 * Steps down do not, because a new cycle is dosed from new tests.
 */
export function pastSetsOf(
  workouts: readonly Pick<Workout, 'cycleId' | 'exercises' | 'rpe'>[],
  cycleId: string,
): PastSets {
  const past: PastSets = {};
  for (const workout of workouts) {
    for (const exercise of workout.exercises) {
      const { exerciseId, part, done } = exercise;
      if (part === 'main' && done?.length) {
        const before = past[exerciseId];
        const form = formAfter(exercise, workout.rpe, before);
        past[exerciseId] = {
          lastSets: done,
          bests: bestOf([...(before?.bests ?? []), ...done]),
          ...(workout.cycleId === cycleId ? form : carriedOver(form)),
        };
      }
    }
  }
  return past;
}

function formAfter(
  exercise: WorkoutExercise,
  rpe: number | undefined,
  before: Form | undefined,
): Form {
  const share = before?.share ?? 1;
  const managed = shareOfDoseDone(exercise);

  if (wasComfortable(exercise, rpe)) {
    const regained = Math.min(1, share + SHARE_REGAINED);
    return { verdict: 'comfortable', share: regained };
  }
  // A run that ends early says more about the day than about the runner.
  if (managed >= WELL_SHORT || isSteady(exercise.exerciseId)) {
    return { verdict: 'done', share };
  }
  if (before?.verdict !== 'short') {
    return { verdict: 'short', share };
  }
  const hasLoadToShed = Boolean(exercise.done?.at(-1)?.addedKg);
  return {
    verdict: 'shortAgain',
    share: hasLoadToShed ? share : share * managed,
  };
}

function wasComfortable(exercise: WorkoutExercise, rpe = Infinity): boolean {
  const planned = amountOf(plannedSet(exercise));
  const full = exercise.done?.filter(set => amountOf(set) >= planned) ?? [];
  return full.length >= exercise.sets && rpe <= HIGHEST_EFFORT_FOR_MORE;
}

function carriedOver({ verdict }: Form): Form {
  return {
    verdict: verdict === 'comfortable' ? verdict : 'done',
    share: 1,
  };
}
