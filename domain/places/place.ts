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

/** Each one hides a place until it is lifted, whatever the others do. */
export type Hider = 'author' | 'reports' | 'moderator';

export interface Place extends Position {
  id: string;
  /** Absent for an imported place, and for one that was anonymized. */
  authorKey?: string;
  authorId?: string;
  authorName?: string;
  /** The source of an imported place. */
  credit?: string;
  kind: PlaceKind;
  name: string;
  description: string;
  geohash: string;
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
  /** The reports that no moderator has decided on yet. */
  reportCount: number;
  state: 'visible' | 'hidden';
  /** Why it is hidden. Absent while it is visible. */
  hiddenBy?: Hider[];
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
