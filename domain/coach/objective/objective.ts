import type { Day } from '../../calendar/days';
import type { Grade } from '../../units/grades';
import type { Measure } from '../../units/measure';

export type Gait = 'run' | 'walk';

/** The biggest day of a goal on foot. */
export interface FootObjective {
  kind: Gait;
  distanceKm: number;
  ascentM: number;
  packKg: number;
  /** How many such days follow each other. */
  days: number;
  /** The member's own figure, in place of the estimate. */
  minutes?: number;
}

/** Both grades are of routes, or both of boulders. */
export interface ClimbingObjective {
  kind: 'climb';
  grade: Grade;
  targetGrade?: Grade;
}

export type Objective = FootObjective | ClimbingObjective;

/** What the member says that they do now. It holds for 30 days. */
export interface StartingPoint {
  saidOn: Day;
  longestMin?: number;
  longestAscentM?: number;
  weeklyMin?: number;
}

export const DAY_DISTANCE: Measure = {
  quantity: 'distanceKm',
  min: 1,
  max: 400,
};
export const DAY_ASCENT: Measure = {
  quantity: 'elevationM',
  min: 0,
  max: 30_000,
};
export const PACK: Measure = { quantity: 'weightKg', min: 0, max: 40 };
export const DAYS_IN_A_ROW: Measure = { quantity: 'days', min: 1, max: 30 };
export const DAY_TIME: Measure = { quantity: 'minutes', min: 10, max: 3600 };
export const LONGEST_TIME: Measure = { quantity: 'minutes', min: 1, max: 1440 };
export const USUAL_WEEK: Measure = { quantity: 'minutes', min: 0, max: 2400 };

export function onFoot(objective?: Objective): FootObjective | undefined {
  return objective?.kind === 'climb' ? undefined : objective;
}

export function onRock(objective?: Objective): ClimbingObjective | undefined {
  return objective?.kind === 'climb' ? objective : undefined;
}
