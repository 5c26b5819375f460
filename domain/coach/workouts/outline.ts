import type { Axis } from '../assessment/scoring';
import type { Phase } from '../plan/weeks';
import type { Block } from './dose';
import { EXERCISES, type ExerciseId } from './library';
import { mainWorkOf, type WorkoutExercise } from './workoutExercise';

/** A session's title and main work, before the doses. */
export interface Outline {
  title: string;
  blocks: Block[];
}

/** What a workout knows of the week around it. */
export interface Week {
  /** A deload has the number of the week that it repeats. */
  number: number;
  phase: Phase;
  /** The axes of its first two workouts. */
  weakest: Axis[];
  /** The member has asked to shorten this workout. */
  isShortOfTime: boolean;
}

const UPKEEP_SETS = 2;

export function outline(
  title: string,
  ...work: (ExerciseId | Block)[]
): Outline {
  return {
    title,
    blocks: work.map(item => (typeof item === 'string' ? { id: item } : item)),
  };
}

/** Enough of an exercise to keep what has been gained. */
export function brief(id: ExerciseId): Block {
  return { id, sets: UPKEEP_SETS };
}

export function nameOf(id: ExerciseId): string {
  return EXERCISES[id].name;
}

/** "Grip and easy run" */
export function titleWith(lead: string, id: ExerciseId): string {
  return `${lead} and ${nameOf(id).toLowerCase()}`;
}

/** "Hangs and climbing endurance", or "Hangs, pull and push" */
export function titleWithHangs(title: string): string {
  return `Hangs${title.includes(' and ') ? ',' : ' and'} ${title.toLowerCase()}`;
}

/** A title that names a swapped exercise takes the name of the one that replaced it. */
export function titleAfterSwaps(
  title: string,
  exercises: WorkoutExercise[],
): string {
  let renamed = title;
  for (const { insteadOf, name } of mainWorkOf(exercises)) {
    if (insteadOf) {
      const planned = nameOf(insteadOf);
      renamed = renamed
        .replace(planned, name)
        .replace(`and ${planned.toLowerCase()}`, `and ${name.toLowerCase()}`);
    }
  }
  return renamed;
}
