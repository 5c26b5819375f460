import { millisecondsInWeek, minutesInDay } from 'date-fns/constants';
import {
  addDays,
  dayOf,
  DAYS_IN_WEEK,
  mondayOf,
  startOfDay,
  type Day,
  type Instant,
} from '../calendar/days';
import { formatShortDay } from '../calendar/format';
import { formatSpan } from '../calendar/formatSpan';
import type { Cycle } from '../coach/plan/cycle';
import { sortBy } from '../lists';
import { wallClockOf } from '../logbook/localTime';
import { DURATION, type Session } from '../logbook/session';
import { lastCountedDay } from '../logbook/totals';
import type { Period } from './summary';
import type { Calendar } from './timeZone';

const A_MONDAY = '2024-01-01';
const LONGEST_SESSION_DAYS = DURATION.max / minutesInDay;

export function weekPeriod(monday: Day): Period {
  return {
    scope: 'week',
    periodId: monday,
    periodStart: monday,
    periodEnd: addDays(monday, DAYS_IN_WEEK - 1),
  };
}

/**
 * From the day that the cycle was built, since its first workout can be played
 * early, to the day that it ended, or today.
 */
export function cyclePeriod(
  cycle: Cycle,
  today: Day,
  calendar: Calendar,
): Period {
  const builtOn = calendar(cycle.createdAt);
  return {
    scope: 'cycle',
    periodId: cycle.id,
    periodStart: builtOn < cycle.startDate ? builtOn : cycle.startDate,
    periodEnd: cycle.endedAt ? calendar(cycle.endedAt) : today,
  };
}

/** The weeks that have a session or a summary, newest first. */
export function listWeeks(
  sessions: readonly Session[],
  summaries: readonly Period[],
): Period[] {
  const mondays = new Set([
    ...mondaysWithSessions(sessions),
    ...summaries.filter(one => one.scope === 'week').map(one => one.periodId),
  ]);
  return [...mondays].sort().reverse().map(weekPeriod);
}

/** Newest first. */
export function listCycles(cycles: readonly Cycle[], today: Day): Period[] {
  return sortBy(cycles, cycle => -cycle.createdAt).map(cycle =>
    cyclePeriod(cycle, today, dayOf),
  );
}

/** Whatever the time zone, a session that reaches into the period began between these. */
export function outerBounds(period: Period): { from: Instant; until: Instant } {
  return {
    from: startOfDay(addDays(period.periodStart, -2 - LONGEST_SESSION_DAYS)),
    until: startOfDay(addDays(period.periodEnd, 3)),
  };
}

/** "This week", "Last week", "4–10 Jan", "Cycle since 28 Dec", or "Cycle, 2 Nov – 13 Dec 2026" */
export function periodTitle(period: Period, today: Day): string {
  const { scope, periodStart, periodEnd } = period;
  const dates = formatSpan(periodStart, periodEnd, today);

  if (scope === 'cycle') {
    return periodEnd === today
      ? `Cycle since ${formatShortDay(periodStart)}`
      : `Cycle, ${dates}`;
  }
  if (periodStart === mondayOf(today)) {
    return 'This week';
  }
  return addDays(periodEnd, 1) === mondayOf(today) ? 'Last week' : dates;
}

/** It counts weeks by number, because making a date for each of thousands of sessions is slow. */
function mondaysWithSessions(sessions: readonly Session[]): Day[] {
  const origin = Date.parse(A_MONDAY);
  const weekOf = (clock: number): number =>
    Math.floor((clock - origin) / millisecondsInWeek);

  const weeks = new Set<number>();
  for (const session of sessions) {
    const first = weekOf(wallClockOf(session));
    const last =
      session.durationMin > minutesInDay
        ? weekOf(Date.parse(lastCountedDay(session)))
        : first;
    for (let week = first; week <= last; week += 1) {
      weeks.add(week);
    }
  }
  return [...weeks].map(week => addDays(A_MONDAY, week * DAYS_IN_WEEK));
}
