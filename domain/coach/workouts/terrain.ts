import { sortBy } from '../../lists';
import { workSeconds } from '../player/steps';
import { EXERCISES } from './library';
import type { Terrain } from './library/exercise';
import type { Workout } from './workout';
import { mainWorkOf } from './workoutExercise';

export type { Terrain };

/** The ground that a workout's main work needs, the longest work first. */
export function terrainsOf({
  exercises,
}: Pick<Workout, 'exercises'>): Terrain[] {
  const main = mainWorkOf(exercises);
  const terrains = sortBy(main, exercise => -workSeconds(exercise)).flatMap(
    ({ exerciseId, ascentM }) =>
      ascentM ? 'hill' : (EXERCISES[exerciseId].terrain ?? []),
  );
  return [...new Set(terrains)];
}
