import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import {
  addDays,
  dayOf,
  DAYS_IN_WEEK,
  mondayOf,
  startOfDay,
  type Day,
  type Instant,
} from '../calendar/days';
import { newestFirst, type Session } from './session';

/** Weeks start on Monday everywhere. A session counts in the week it began. */
export interface WeekTotals {
  monday: Day;
  minutes: number;
  elevationM: number;
}

export function weekOf(sessions: readonly Session[], day: Day): WeekTotals {
  const midnight = startOfDay(day);
  const [week] = totalsByWeek(sessionsInWeeks(sessions, midnight, midnight));
  return week ?? { monday: mondayOf(day), minutes: 0, elevationM: 0 };
}

/** The weeks that have a session, newest first. */
export function totalsByWeek(sessions: readonly Session[]): WeekTotals[] {
  const weeks: WeekTotals[] = [];
  let week: WeekTotals | undefined;
  let weekStart = Infinity;
  for (const session of newestFirst(sessions)) {
    if (!week || session.startedAt < weekStart) {
      weekStart = startOfISOWeek(session.startedAt).getTime();
      week = { monday: dayOf(weekStart), minutes: 0, elevationM: 0 };
      weeks.push(week);
    }
    week.minutes += session.durationMin;
    week.elevationM += session.elevationGainM ?? 0;
  }
  return weeks;
}

/** `count` weeks in a row, oldest first, the empty ones included. */
export function weeksEndingWith(
  sessions: readonly Session[],
  lastDay: Day,
  count: number,
): WeekTotals[] {
  const firstDay = addDays(lastDay, (1 - count) * DAYS_IN_WEEK);
  const inRange = sessionsInWeeks(
    sessions,
    startOfDay(firstDay),
    startOfDay(lastDay),
  );
  return Array.from({ length: count }, (_, index) =>
    weekOf(inRange, addDays(firstDay, index * DAYS_IN_WEEK)),
  );
}

/** The sessions from the week of one moment through the week of another. */
export function sessionsInWeeks(
  sessions: readonly Session[],
  first: Instant,
  last: Instant,
): Session[] {
  const from = startOfISOWeek(first).getTime();
  const until = endOfISOWeek(last).getTime();
  // Every save runs this over all sessions, and a loop is quicker than `filter`.
  const inWeeks: Session[] = [];
  for (const session of sessions) {
    if (session.startedAt >= from && session.startedAt <= until) {
      inWeeks.push(session);
    }
  }
  return inWeeks;
}
