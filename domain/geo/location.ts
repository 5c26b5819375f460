import type { Position } from '../places/place';

export const MAX_QUERY_LENGTH = 100;

/** A town that `searchLocations` found. */
export interface FoundLocation extends Position {
  name: string;
  /** Empty where the country has no regions. */
  region: string;
  country: string;
  /** From `near`, if it was given. */
  distanceKm?: number;
  bearingDeg?: number;
}

export interface Elevation {
  elevationM: number;
  isEstimate: boolean;
}
