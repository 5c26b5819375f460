import { millisecondsInMinute } from 'date-fns/constants';
import type { Day, Instant } from '../calendar/days';
import type { Session } from '../logbook/session';

/** Tells which of the user's days a moment falls on. */
export type Calendar = (instant: Instant) => Day;

/** For the server, whose own zone is not the user's. */
export function calendarIn(timeZone: string): Calendar {
  // Sweden writes dates as 2027-02-24.
  return new Intl.DateTimeFormat('sv-SE', { timeZone }).format;
}

/** A session that has no offset of its own is read in the user's zone, as their phone reads it. */
export function withOffsetsIn(
  timeZone: string,
  sessions: Session[],
): Session[] {
  const clock = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  return sessions.map(session => {
    const shown = Date.parse(`${clock.format(session.startedAt)}Z`);
    const utcOffsetMin = Math.round(
      (shown - session.startedAt) / millisecondsInMinute,
    );
    return { utcOffsetMin, ...session };
  });
}

export function isTimeZone(name: string): boolean {
  try {
    calendarIn(name);
    return true;
  } catch {
    return false;
  }
}
