import type { Condition } from '../../profile/condition';
import type { Cycle } from '../plan/cycle';
import { climbsAtLeast, type ClimbingGrades } from './climbingGrades';
import { demands, EXERCISES, type ExerciseId } from './library';
import type { PastSets } from './pastSets';

/** All that decides which exercises someone gets, and how much of each. */
export interface Athlete
  extends
    Condition,
    Pick<Cycle, 'results' | 'equipment' | 'sports' | 'goalSport'> {
  climbing?: ClimbingGrades;
  /** A midweek run or walk at 100%, where the member's usual week is known. */
  midweekMin?: number;
  /** Their longest outing, where they have said it. */
  longestMin?: number;
  pastSets?: PastSets;
}

const ADULT_AGE = 18;
const VETERAN_AGE = 55;
export const PULL_UPS_FOR_SETS = 5;
const GRADE_FOR_MAX_HANGS = { route: '6b+', boulder: '6B' };

/** The one safety rule, for new plans, swaps and changes in mid-cycle. */
export function isAllowed(id: ExerciseId, athlete: Athlete): boolean {
  const { equipment = [], strains = [], needs } = EXERCISES[id];

  if (!equipment.every(item => athlete.equipment.includes(item))) {
    return false;
  }
  if (needs && (athlete.results[needs.test] ?? 0) < needs.atLeast) {
    return false;
  }
  if (strains.some(area => athlete.goEasyOn?.includes(area))) {
    return false;
  }
  if (
    id === 'maxHang' &&
    !climbsAtLeast(athlete.climbing, GRADE_FOR_MAX_HANGS)
  ) {
    return false;
  }
  if (
    mayBeMinor(athlete) &&
    (equipment.includes('edge') || demands(id, 'addedLoad'))
  ) {
    return false;
  }
  return !(athlete.hasAdvisory && isStrenuous(id, athlete));
}

/** Someone who turns 18 this year may not have had the birthday yet. */
export function mayBeMinor({ age }: Condition): boolean {
  return age <= ADULT_AGE;
}

export function isVeteran({ age }: Condition): boolean {
  return age >= VETERAN_AGE;
}

/** A climber with a wall trains on it, where others would run or walk. */
export function trainsOnWall({ goalSport, equipment }: Athlete): boolean {
  return goalSport === 'climbing' && equipment.includes('wall');
}

export function climbsWithoutWall(athlete: Athlete): boolean {
  return athlete.goalSport === 'climbing' && !trainsOnWall(athlete);
}

function isStrenuous(id: ExerciseId, { results }: Athlete): boolean {
  const isNearLimit =
    demands(id, 'maximalPull') && (results.pullUps ?? 0) < PULL_UPS_FOR_SETS;
  return (
    isNearLimit ||
    demands(id, 'intervals') ||
    demands(id, 'addedLoad') ||
    demands(id, 'allOut')
  );
}
