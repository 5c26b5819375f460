import { maxBy, sumBy } from '../../lists';
import type { SessionType } from '../../logbook/session';
import { workSeconds } from '../player/steps';
import { shareOfDoseDone } from './doneSets';
import { isClimbing, isRunning, isWalking, type ExerciseId } from './library';
import { mainWorkOf, type WorkoutExercise } from './workoutExercise';

const SPORTS = [
  { type: 'run', includes: isRunning },
  { type: 'hike', includes: isWalking },
  { type: 'climb', includes: isClimbing },
] as const;

/** A workout with running, walking or climbing in it is logged as that sport. */
export function sessionTypeOf(exercises: WorkoutExercise[]): SessionType {
  const timed = SPORTS.map(({ type, includes }) => ({
    type,
    seconds: secondsOf(exercises, includes),
  })).filter(({ seconds }) => seconds > 0);
  return maxBy(timed, ({ seconds }) => seconds)?.type ?? 'training';
}

/** The running and walking alone, without the rest of the workout. */
export function minutesOnFoot(exercises: WorkoutExercise[]): number {
  return Math.round(
    secondsOf(exercises, id => isRunning(id) || isWalking(id)) / 60,
  );
}

function secondsOf(
  exercises: WorkoutExercise[],
  includes: (id: ExerciseId) => boolean,
): number {
  return sumBy(
    mainWorkOf(exercises).filter(({ exerciseId }) => includes(exerciseId)),
    exercise => workSeconds(exercise) * shareOfDoseDone(exercise),
  );
}
