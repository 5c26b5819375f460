import type { Position } from '../places/place';

export const MAX_QUERY_LENGTH = 100;
/** A pasted link or message is longer than anything that is searched for. */
export const MAX_PASTED_LENGTH = 1000;

export const LOCATION_KINDS = [
  'town',
  'peak',
  'pass',
  'lake',
  'hut',
  'crag',
] as const;
export type LocationKind = (typeof LOCATION_KINDS)[number];

export const LOCATION_KIND_LABELS: Record<LocationKind, string> = {
  town: 'Town',
  peak: 'Peak',
  pass: 'Pass',
  lake: 'Lake',
  hut: 'Hut',
  crag: 'Crag',
};

/** A town, or a landmark such as a peak. */
export interface Location extends Position {
  name: string;
  kind: LocationKind;
  /** Only a landmark has one. */
  elevationM?: number;
  isElevationEstimate?: boolean;
  /** Empty where the country has no regions. */
  region: string;
  country: string;
}

export interface FoundLocation extends Location {
  /** From `near`, if it was given. */
  distanceKm?: number;
  bearingDeg?: number;
}

export interface Elevation {
  elevationM: number;
  isEstimate: boolean;
}
