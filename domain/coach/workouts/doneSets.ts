import { sumBy } from '../../lists';
import { isSteady } from './library';
import {
  mainWorkOf,
  type SetResult,
  type WorkoutExercise,
} from './workoutExercise';

/** The reps or the seconds of a set. */
export function amountOf({ reps, seconds = 0 }: SetResult): number {
  return reps ?? seconds;
}

/** A set that is done exactly as the dose says. */
export function plannedSet(exercise: WorkoutExercise): SetResult {
  const { reps, durationSec, addedKg, edgeMm } = exercise;
  return { reps, seconds: durationSec, addedKg, edgeMm };
}

/** The sets of an exercise in a finished workout. */
export function setsDone(exercise: WorkoutExercise): SetResult[] {
  return (
    exercise.done ??
    Array.from({ length: exercise.sets }, () => plannedSet(exercise))
  );
}

export function wasDone({ done }: WorkoutExercise): boolean {
  return done?.length !== 0;
}

export function wasAsPlanned(exercise: WorkoutExercise): boolean {
  const planned = plannedSet(exercise);
  const asPlanned = setsDone(exercise).filter(
    set =>
      amountOf(set) === amountOf(planned) &&
      set.addedKg === planned.addedKg &&
      set.edgeMm === planned.edgeMm,
  );
  return asPlanned.length === exercise.sets;
}

/** The reps or seconds that were done, as a share of those planned. */
export function shareOfDoseDone(exercise: WorkoutExercise): number {
  const planned = exercise.sets * amountOf(plannedSet(exercise));
  return sumBy(setsDone(exercise), amountOf) / planned;
}

/** A run is a single set, so it counts for the share of it that was run. */
export function shareOfMainSetsDone(exercises: WorkoutExercise[]): number {
  const main = mainWorkOf(exercises);
  const done = sumBy(main, exercise =>
    isSteady(exercise.exerciseId)
      ? Math.min(1, shareOfDoseDone(exercise))
      : setsDone(exercise).length,
  );
  return main.length === 0 ? 0 : done / sumBy(main, ({ sets }) => sets);
}
