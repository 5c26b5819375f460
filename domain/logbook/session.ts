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

export const SESSION_TYPE_LABELS: Record<SessionType, string> = {
  hike: 'Hike',
  climb: 'Climb',
  run: 'Run',
  bivouac: 'Bivouac',
  training: 'Training',
  discovery: 'Discovery session',
};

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
/** Photos that several phones added apart are all kept. */
export const MOST_MERGED_PHOTOS = 24;

/** "Pull and mountain legs", "Hike at Lake Ridge", or "Run" */
export function sessionTitle(session: Session): string {
  const label = SESSION_TYPE_LABELS[session.type];
  return (
    session.workoutTitle ??
    (session.placeName ? `${label} at ${session.placeName}` : label)
  );
}

export function newestFirst<Item extends Session>(
  sessions: readonly Item[],
): Item[] {
  return [...sessions].sort((one, other) => other.startedAt - one.startedAt);
}
