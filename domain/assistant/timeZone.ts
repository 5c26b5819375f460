import type { Day, Instant } from '../calendar/days';

/** Tells which of the user's days a moment falls on. */
export type Calendar = (instant: Instant) => Day;

/** For the server, whose own zone is not the user's. */
export function calendarIn(timeZone: string): Calendar {
  // Sweden writes dates as 2027-02-24.
  return new Intl.DateTimeFormat('sv-SE', { timeZone }).format;
}

export function isTimeZone(name: string): boolean {
  try {
    calendarIn(name);
    return true;
  } catch {
    return false;
  }
}
