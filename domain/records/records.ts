import type { Instant } from '../calendar/days';
import type { Assessment } from '../coach/assessment/assessment';
import type { Cycle } from '../coach/plan/cycle';
import type { Workout } from '../coach/workouts/workout';
import type { EarnedBadge } from '../logbook/badges';
import type { Session } from '../logbook/session';
import type { Block } from '../places/blocks';
import type { Visit } from '../places/conditions';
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
  visits: Visit;
  blocks: Block;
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
  'visits',
  'blocks',
  'badges',
];

export type Fields = Record<string, unknown>;

/** One record at one moment, as it travels between a phone and the server. */
export interface Revision {
  collection: Collection;
  id: string;
  /** Null marks a deleted record. */
  fields: Fields | null;
  /** When the record was created or deleted. */
  writtenAt: Instant;
  /** When each part was last edited since: "notes", or "photoIds/<id>" for a list's item. */
  editedAt: Record<string, Instant>;
  /** Rises with every revision, whatever the clock says. */
  updatedAt: Instant;
}
