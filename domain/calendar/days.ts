import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A day on the user's own calendar, as `2027-02-24`. Days sort as text. */
export type Day = string;

/** A moment, in milliseconds since 1970. */
export type Instant = number;

export const DAYS_IN_WEEK = 7;

export function dayOf(instant: Instant | Date): Day {
  return formatISO(instant, { representation: 'date' });
}

export function startOfDay(day: Day): Instant {
  return parseISO(day).getTime();
}

/** Days are counted in UTC, where each has 24 hours. `Date.parse` reads a bare date so. */
export function utcDayOf(instant: Instant): Day {
  return new Date(instant).toISOString().slice(0, 10);
}

export function addDays(day: Day, count: number): Day {
  return utcDayOf(Date.parse(day) + count * millisecondsInDay);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}

/** 1 for Monday to 7 for Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay() || DAYS_IN_WEEK;
}

export function mondayOf(day: Day): Day {
  return addDays(day, 1 - weekdayOf(day));
}

export function yearOf(day: Day): number {
  return parseISO(day).getFullYear();
}

export interface TimeOfDay {
  hours: number;
  minutes: number;
}

export function timeOfDay(instant: Instant): TimeOfDay {
  const date = new Date(instant);
  return { hours: date.getHours(), minutes: date.getMinutes() };
}

/** By the wall clock, so 08:00 is 08:00 on the day that the clocks change too. */
export function atTimeOfDay(day: Day, { hours, minutes }: TimeOfDay): Instant {
  return parseISO(day).setHours(hours, minutes);
}
