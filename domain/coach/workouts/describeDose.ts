import { formatClock, formatCount } from '../../units/format';
import { unitOf, type Units } from '../../units/quantities';
import { EXERCISES } from './library';
import type { WorkoutExercise } from './workoutExercise';

/** "4 × 20 s", "3 × 10 reps a side", or "25 min" */
export function describeDose(exercise: WorkoutExercise): string {
  const sets = exercise.sets > 1 ? `${exercise.sets} × ` : '';
  const side = EXERCISES[exercise.exerciseId].isPerSide ? ' a side' : '';
  return `${sets}${describeSet(exercise)}${side}`;
}

export function describeSet({
  reps,
  durationSec = 0,
}: WorkoutExercise): string {
  return reps === undefined
    ? describeSeconds(durationSec)
    : formatCount(reps, 'rep');
}

/** "45 s", "1:30", or "4 min" */
export function describeSeconds(seconds: number): string {
  if (seconds <= 60) {
    return `${seconds} s`;
  }
  return seconds % 60 === 0 ? `${seconds / 60} min` : formatClock(seconds);
}

/** "6:40–7:40 /km", where the exercise has a pace. */
export function describePace(
  { paceSecPerKm }: WorkoutExercise,
  units: Units,
): string | undefined {
  if (!paceSecPerKm) {
    return undefined;
  }
  const { size, symbol } = unitOf('distanceKm', units);
  const [fastest, slowest] = [paceSecPerKm.fastest, paceSecPerKm.slowest].map(
    pace => formatClock(Math.round(pace * size)),
  );
  return `${fastest}–${slowest} /${symbol}`;
}
