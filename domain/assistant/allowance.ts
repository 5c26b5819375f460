import { millisecondsInDay } from 'date-fns/constants';
import { dayOf, type Day, type Instant } from '../calendar/days';
import { formatTime } from '../calendar/format';

export const DAILY_LIMITS = { messages: 30, summaries: 10 };
export type AllowanceKind = keyof typeof DAILY_LIMITS;

export interface Usage {
  /** Requests that were answered. One that failed is not counted. */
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
