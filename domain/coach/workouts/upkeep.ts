import { climbsWithoutWall, trainsOnWall, type Athlete } from './athlete';
import type { Block } from './dose';
import { brief, type Week } from './outline';
import { coreFor, gripFor, pullsFor } from './rungs';

/**
 * A little work for the axes that have no day of their own. The first two workouts
 * share it, because the third is the sport itself.
 */
export function upkeepFor(
  athlete: Athlete,
  { weakest }: Week,
  day: number,
): Block[] {
  // With no wall to climb on, the third workout is made of this work.
  if (climbsWithoutWall(athlete)) {
    return [];
  }
  const grip = gripFor(athlete);
  const work = [
    // A climber's fingers are trained in full, however strong they tested.
    {
      axis: 'finger',
      block: trainsOnWall(athlete) ? { id: grip } : brief(grip),
    },
    { axis: 'strength', block: brief(pullsFor(athlete)[0]) },
    { axis: 'core', block: brief(coreFor(athlete)[0]) },
  ] as const;

  return work
    .filter(({ axis }) => !weakest.includes(axis))
    .filter((_, index) => (index % weakest.length) + 1 === day)
    .map(({ block }) => block);
}
