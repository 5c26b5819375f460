import type { Instant } from '../calendar/days';
import type { Measure } from '../units/measure';

export const SESSION_TYPES = [
  'hike',
  'climb',
  'run',
  'bivouac',
  'training',
  'discovery',
] as const;
export type SessionType = (typeof SESSION_TYPES)[number];

export interface Session {
  id: string;
  type: SessionType;
  startedAt: Instant;
  durationMin: number;
  distanceKm?: number;
  elevationGainM?: number;
  rpe: number;
  notes: string;
  placeId?: string;
  /** Kept here, so that the session stays whole if the place is deleted. */
  placeName?: string;
  photoIds: string[];
  workoutId?: string;
  workoutTitle?: string;
}

export const DURATION: Measure = { quantity: 'minutes', min: 1, max: 14_400 };
export const DISTANCE: Measure = { quantity: 'distanceKm', min: 0, max: 1000 };
export const ELEVATION_GAIN: Measure = {
  quantity: 'elevationM',
  min: 0,
  max: 40_000,
};
export const MAX_NOTES_LENGTH = 2000;
export const MAX_SESSION_PHOTOS = 4;
