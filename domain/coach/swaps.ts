import { prescribe } from './dose';
import { rungsFrom, type Direction } from './ladders';
import { isSteady } from './library';
import { loadOfWorkout, type Plan, type ScheduledWorkout } from './plan';
import type { WorkoutExercise } from './workout';

export interface Swap {
  direction: Direction;
  exercise: WorkoutExercise;
}

const DIRECTIONS: Direction[] = ['easier', 'harder'];

/** The nearest allowed rung on each side, dosed for the same workout. */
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
    const keepsLength = isSteady(id) && isSteady(current.exerciseId);
    const durationSec = keepsLength
      ? current.durationSec
      : exercise.durationSec;
    return [{ direction, exercise: { ...exercise, durationSec } }];
  });
}
