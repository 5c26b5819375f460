import { loadOfWorkout, type Plan, type ScheduledWorkout } from '../plan/plan';
import { prescribe } from './dose';
import { rungsFrom, type Direction } from './ladders';
import { isSteady } from './library';
import { oneStretch } from './sets';
import type { WorkoutExercise } from './workoutExercise';

export interface Swap {
  direction: Direction;
  exercise: WorkoutExercise;
}

const DIRECTIONS: Direction[] = ['easier', 'harder'];

/** The nearest allowed rung on each side, with no more work than `current`. */
export function swapsFor(
  plan: Plan,
  workout: ScheduledWorkout,
  current: WorkoutExercise,
): Swap[] {
  if (current.part !== 'main') {
    return [];
  }
  return DIRECTIONS.flatMap(direction => {
    const [id] = rungsFrom(current.exerciseId, direction, plan.athlete);
    if (!id) {
      return [];
    }
    const exercise = prescribe(
      { id },
      plan.athlete,
      loadOfWorkout(plan, workout),
    );
    return [{ direction, exercise: fittedTo(current, exercise) }];
  });
}

/** Sets replace sets. A steady walk or run is matched by its time. */
function fittedTo(
  current: WorkoutExercise,
  swap: WorkoutExercise,
): WorkoutExercise {
  const seconds = current.sets * secondsPerSet(current);
  if (isSteady(swap.exerciseId)) {
    return { ...swap, durationSec: oneStretch(seconds).amount };
  }
  const room = isSteady(current.exerciseId)
    ? Math.max(1, Math.round(seconds / secondsPerSet(swap)))
    : current.sets;
  return { ...swap, sets: Math.min(swap.sets, room) };
}

function secondsPerSet({ durationSec = 0, restSec }: WorkoutExercise): number {
  return durationSec + restSec;
}
