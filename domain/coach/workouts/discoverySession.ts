import { EXERCISES, type ExerciseId } from './library';
import type { WorkoutExercise, WorkoutPart } from './workoutExercise';

const REST_SEC = 20;

/** For a visitor with no health check: gentle, at their own pace, with no equipment. */
export const DISCOVERY_EXERCISES = [
  timed('march', 'warmUp', 1, 90),
  timed('assistedSquat', 'main', 2, 30),
  timed('wallPushUp', 'main', 2, 25),
  timed('singleLegBalance', 'main', 2, 20),
  timed('calfStretch', 'coolDown', 1, 30),
];

function timed(
  exerciseId: ExerciseId,
  part: WorkoutPart,
  sets: number,
  durationSec: number,
): WorkoutExercise {
  return {
    exerciseId,
    name: EXERCISES[exerciseId].name,
    part,
    sets,
    durationSec,
    restSec: REST_SEC,
  };
}
