import { yearOf, type Day } from '../calendar/days';
import type { ExercisePreferences } from '../coach/workouts/preferences';
import type { Units } from '../units/quantities';
import type { HealthCheck } from './healthCheck';
import type { Profile } from './profile';

/** What can change during a cycle without the cycle being edited. */
export interface Condition extends ExercisePreferences {
  hasAdvisory: boolean;
  /** The age that they reach this calendar year. */
  age: number;
  /** Added loads move in round steps of the member's own units. */
  units?: Units;
}

export function conditionOf(
  profile: Profile | undefined,
  latestCheck: HealthCheck | undefined,
  today: Day,
): Condition {
  const thisYear = yearOf(today);
  return {
    age: thisYear - (profile?.birthYear ?? thisYear),
    hasAdvisory: isAdvisory(latestCheck),
    units: profile?.units,
    goEasyOn: profile?.goEasyOn,
    standingSwaps: profile?.standingSwaps,
  };
}

export function isAdvisory(check: HealthCheck | undefined): boolean {
  return check?.status === 'advisory';
}
