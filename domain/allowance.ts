import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { dayOf, type Day, type Instant } from './calendar/days';
import { formatTime } from './calendar/format';
import { formatCount } from './units/format';

/** How often a member may do each thing that costs the operator or other members. */
export const DAILY_LIMITS = {
  messages: 30,
  summaries: 10,
  reports: 10,
  renames: 3,
  exports: 3,
  uploads: 100,
  placeEdits: 100,
  // Above the places that one member can have, so only deleting and adding again meets it.
  newPlaces: 600,
};
export type AllowanceKind = keyof typeof DAILY_LIMITS;

const NAMES: Record<AllowanceKind, string> = {
  messages: 'messages',
  summaries: 'summaries',
  reports: 'reports',
  renames: 'name changes',
  exports: 'exports',
  uploads: 'photo uploads',
  placeEdits: 'changes to places',
  newPlaces: 'new places',
};

export interface Usage {
  /** Requests that succeeded. One that failed is not counted. */
  used: number;
  resetsAt: Instant;
}

/** Midnight UTC for everyone, so that a change of time zone gains nothing. */
export function nextReset(now: Instant): Instant {
  return (Math.floor(now / millisecondsInDay) + 1) * millisecondsInDay;
}

export function countLeft(
  kind: AllowanceKind,
  { used, resetsAt }: Usage,
  now: Instant,
): number {
  return Math.max(0, DAILY_LIMITS[kind] - (now < resetsAt ? used : 0));
}

/** "today at 19:00", or "tomorrow at 01:00", on the user's own clock. */
export function describeReset(resetsAt: Instant, today: Day): string {
  const day = dayOf(resetsAt) === today ? 'today' : 'tomorrow';
  return `${day} at ${formatTime(resetsAt)}`;
}

/** The server doesn't know the user's clock, so it says how long to wait. */
export function describeRefusal(kind: AllowanceKind, now: Instant): string {
  const hours = Math.ceil((nextReset(now) - now) / millisecondsInHour);
  return `You’ve used today’s ${DAILY_LIMITS[kind]} ${NAMES[kind]}. Try again in ${formatCount(hours, 'hour')}.`;
}
