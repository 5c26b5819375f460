import type { Instant } from '../calendar/days';
import type { Assessment } from '../coach/assessment/assessment';
import type { Cycle } from '../coach/plan/cycle';
import type { Workout } from '../coach/workouts/workout';
import type { EarnedBadge } from '../logbook/badges';
import type { Session } from '../logbook/session';
import type { PlaceSave } from '../places/place';
import type { HealthCheck } from '../profile/healthCheck';
import type { Profile } from '../profile/profile';

/** Everything that a member owns, works on offline, and syncs. */
export interface Records {
  profile: Profile;
  healthChecks: HealthCheck;
  assessments: Assessment;
  cycles: Cycle;
  workouts: Workout;
  sessions: Session;
  saves: PlaceSave;
  badges: EarnedBadge;
}
export type Collection = keyof Records;

export const COLLECTIONS: readonly Collection[] = [
  'profile',
  'healthChecks',
  'assessments',
  'cycles',
  'workouts',
  'sessions',
  'saves',
  'badges',
];

/** One record at one moment, as it travels between a phone and the server. */
export interface Revision {
  collection: Collection;
  id: string;
  updatedAt: Instant;
  /** Null marks a deleted record. */
  fields: object | null;
}
