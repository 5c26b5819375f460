import { millisecondsInMinute } from 'date-fns/constants';
import type { Instant } from '../calendar/days';
import type { Grade } from '../units/grades';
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

export const OUTLINE_SIZE = 100;

/** What a watch file recorded. It never goes to the language model. */
export interface Recording {
  /** The file's own times, which tell the outing again after the session was edited. */
  startedAt: Instant;
  endedAt: Instant;
  /** The track's shape as "x,y x,y …" in a square of `OUTLINE_SIZE`, with no position on Earth. */
  outline?: string;
  /** Heights at even steps of distance. */
  heightsM?: number[];
}

export interface Session {
  id: string;
  type: SessionType;
  title?: string;
  /** A sport that has no type of its own, such as "Ride". Its type is `training`. */
  sportName?: string;
  startedAt: Instant;
  /** Minutes ahead of UTC where it began. Without it, the reader's own zone is used. */
  utcOffsetMin?: number;
  durationMin: number;
  /** The same to the second, where that is known. A run's pace needs it. */
  durationSec?: number;
  distanceKm?: number;
  elevationGainM?: number;
  hardestGrade?: Grade;
  /** Absent until an imported session is rated. */
  rpe?: number;
  recording?: Recording;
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
export const MAX_TITLE_LENGTH = 80;
export const MAX_SPORT_NAME_LENGTH = 40;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_SESSION_PHOTOS = 4;
/** Photos that several phones added apart are all kept. */
export const MOST_MERGED_PHOTOS = 24;

/** "Hike", or "Ride" */
export function sportOf({
  type,
  sportName,
}: Pick<Session, 'type' | 'sportName'>): string {
  return (type === 'training' && sportName) || SESSION_TYPE_LABELS[type];
}

/** "North Cirque", "Pull and mountain legs", "Hike at Lake Ridge", or "Run" */
export function sessionTitle(session: Session): string {
  const sport = sportOf(session);
  return (
    session.title ??
    session.workoutTitle ??
    (session.placeName ? `${sport} at ${session.placeName}` : sport)
  );
}

export function newestFirst<Item extends Session>(
  sessions: readonly Item[],
): Item[] {
  return [...sessions].sort((one, other) => other.startedAt - one.startedAt);
}

export function endOf({
  startedAt,
  durationMin,
}: Pick<Session, 'startedAt' | 'durationMin'>): Instant {
  return startedAt + durationMin * millisecondsInMinute;
}
