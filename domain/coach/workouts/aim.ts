import { sumBy } from '../../lists';
import { shareLeft } from '../plan/easing';
import type { ScheduledWorkout } from '../plan/plan';
import { estimateMinutes, workSeconds } from '../player/steps';
import { demands, isSteady } from './library';
import { mainWorkOf } from './workoutExercise';

/** The effort, from 1 to 10, that a workout is written to take. */
export interface Aim {
  least: number;
  most: number;
  feeling: string;
}

export const AIMS = {
  easy: { least: 3, most: 4, feeling: 'Easy enough to talk throughout.' },
  light: { least: 3, most: 5, feeling: 'Light, so that you finish fresh.' },
  long: {
    least: 4,
    most: 6,
    feeling: 'Easy enough to talk, and tiring only by its length.',
  },
  steady: {
    least: 4,
    most: 5,
    feeling: 'Easy enough to talk, apart from a few sets.',
  },
  strong: {
    least: 6,
    most: 7,
    feeling: 'The last sets take focus, with a little in reserve.',
  },
  hard: { least: 7, most: 8, feeling: 'Hard, but never out of control.' },
} satisfies Record<string, Aim>;

const LONG_OUTING_SEC = 90 * 60;

export function aimedEffort({
  exercises,
  easings,
}: Pick<ScheduledWorkout, 'exercises' | 'easings'>): Aim {
  const isEased = shareLeft(easings) < 1;
  const main = mainWorkOf(exercises);
  const steady = main.filter(({ exerciseId }) => isSteady(exerciseId));
  const steadySec = sumBy(steady, workSeconds);

  if (steady.length === main.length) {
    return steadySec > LONG_OUTING_SEC ? AIMS.long : AIMS.easy;
  }
  const isIntense = main.some(
    ({ exerciseId: id }) => demands(id, 'intervals') || demands(id, 'allOut'),
  );
  if (isIntense) {
    return isEased ? AIMS.strong : AIMS.hard;
  }
  if (isEased) {
    return AIMS.light;
  }
  const isMostlySteady = steadySec / 60 > estimateMinutes(main) / 2;
  return isMostlySteady ? AIMS.steady : AIMS.strong;
}

/** "effort 3 to 4" */
export function describeAim({ least, most }: Aim): string {
  return `effort ${least} to ${most}`;
}
