import { workSeconds } from '../player/steps';
import { isAllowed, type Athlete } from './athlete';
import type { Slot } from './compose';
import { prescribe, withSize, type Load } from './dose';
import { choicesFrom, type Direction } from './ladders';
import { EXERCISES, isClimbing, isSteady, type ExerciseId } from './library';
import { isTooHard } from './rungForToday';
import { oneStretch } from './sets';
import type { WorkoutExercise } from './workoutExercise';

export interface Swap {
  direction: Direction;
  exercise: WorkoutExercise;
}

const DIRECTIONS: Direction[] = ['easier', 'different', 'harder'];

/**
 * The nearest allowed exercise in each direction, with no more work than `current`.
 * One that the workout already holds is offered only for want of another.
 */
export function swapsFor(
  current: WorkoutExercise,
  workout: WorkoutExercise[],
  athlete: Athlete,
  load: Load,
): Swap[] {
  const held = workout.map(({ exerciseId }) => exerciseId);
  const swaps: Swap[] = [];

  for (const direction of DIRECTIONS) {
    const choices = choicesFrom(current.exerciseId, direction, athlete).filter(
      id => !swaps.some(({ exercise }) => exercise.exerciseId === id),
    );
    const id = choices.find(choice => !held.includes(choice)) ?? choices[0];
    if (id && (direction !== 'harder' || current.part === 'main')) {
      swaps.push({ direction, exercise: replace(current, id, athlete, load) });
    }
  }
  return swaps;
}

/** Makes the swaps that the member chose, for this workout or from now on. */
export function withSwaps(
  exercises: WorkoutExercise[],
  athlete: Athlete,
  slot: Slot,
): WorkoutExercise[] {
  return exercises.map(exercise => {
    const standing = athlete.standingSwaps?.find(
      ({ id, to }) => id === exercise.exerciseId && !isTooHard(to, slot),
    );
    const id = slot.choices?.swaps?.[exercise.exerciseId] ?? standing?.to;
    return id && id !== exercise.exerciseId && isAllowed(id, athlete)
      ? replace(exercise, id, athlete, slot.load)
      : exercise;
  });
}

/** Sets replace sets. Steady work and climbing are matched by their time. */
function replace(
  current: WorkoutExercise,
  id: ExerciseId,
  athlete: Athlete,
  load: Load,
): WorkoutExercise {
  const swap = {
    ...(current.part === 'main'
      ? prescribe({ id }, athlete, load)
      : withSize(id, current.part, EXERCISES[id])),
    insteadOf: current.insteadOf ?? current.exerciseId,
  };
  const seconds = current.sets * secondsPerSet(current);
  if (isSteady(id)) {
    const keepsAscent = EXERCISES[id].terrain === 'hill' || id === 'longWalk';
    return {
      ...swap,
      durationSec: oneStretch(seconds).amount,
      ascentM: keepsAscent ? current.ascentM : undefined,
    };
  }
  const room =
    isSteady(current.exerciseId) || isClimbing(id)
      ? Math.max(1, Math.round(seconds / secondsPerSet(swap)))
      : current.sets;
  return { ...swap, sets: Math.min(swap.sets, room) };
}

function secondsPerSet(exercise: WorkoutExercise): number {
  return workSeconds({ ...exercise, sets: 1 }) + exercise.restSec;
}
