import type { Instant } from '../calendar/days';
import type { Conditions } from './conditions';
import type { Facts } from './facts';

export const PLACE_KINDS = ['spot', 'session', 'bivouac'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export const PLACE_KIND_LABELS: Record<PlaceKind, string> = {
  spot: 'Spot',
  session: 'Session',
  bivouac: 'Bivouac',
};

export interface Position {
  lat: number;
  lng: number;
}

export const REPORT_REASONS = [
  'wrong',
  'unsafe',
  'private',
  'offensive',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/**
 * Each one hides a place until it is lifted, whatever the others do. `takedown`
 * holds back a place that was put where moderation had hidden another.
 */
export type Hider = 'author' | 'reports' | 'takedown' | 'moderator';

/** While a place is visible, anyone can read all of this. */
export interface Place extends Position {
  id: string;
  /** Absent for an imported place, and for one that was anonymized. */
  authorKey?: string;
  authorName?: string;
  /** The source of an imported place. */
  credit?: string;
  kind: PlaceKind;
  name: string;
  description: string;
  elevationM?: number;
  isElevationEstimate?: boolean;
  /** From 1 to 5. Only an imported place may lack it. */
  difficulty?: number;
  tags: string[];
  facts?: Facts;
  conditions?: Conditions;
  /** The photos that the server holds. */
  photoIds: string[];
  saves: number;
  /** Rises whenever anything here but `saves` changes. A copy that 1.0.0 cached has none. */
  revision?: number;
  state: 'visible' | 'hidden';
  /** Absent while it is visible. */
  hiddenBy?: Hider[];
  /** The reason that reports or a moderator gave for hiding it. */
  hiddenFor?: ReportReason;
}

/** A place with what only the server reads. */
export interface StoredPlace extends Place {
  authorId?: string;
  /** The reports that no moderator has decided on yet. */
  reportCount: number;
  /** How often moderators have decided on it. Absent until the first time. */
  decisionCount?: number;
  createdAt: Instant;
  updatedAt: Instant;
}

/** A member's bookmark. */
export interface PlaceSave {
  /** The place's id. */
  id: string;
  /** The same again, as a field that the server can count saves by. */
  placeId: string;
  savedAt: Instant;
}
