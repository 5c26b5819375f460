import { yearOf, type Day } from '../calendar/days';
import type { HealthCheck } from './healthCheck';
import type { Profile } from './profile';

/** What can change during a cycle without the cycle being edited. */
export interface Condition {
  hasAdvisory: boolean;
  /** The age that they reach this calendar year. */
  age: number;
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
  };
}

export function isAdvisory(check: HealthCheck | undefined): boolean {
  return check?.status === 'advisory';
}
