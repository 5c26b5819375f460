import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { addDays, DAYS_IN_WEEK, mondayOf, type Day } from '../calendar/days';
import { formatMinutes, formatNumber } from '../units/format';
import { roundTo, toShown, unitOf, type Units } from '../units/quantities';
import { sessionDay, wallClockOf } from './localTime';
import { DURATION, type Session } from './session';

export interface Totals {
  /** Those that began in the period. */
  sessions: number;
  minutes: number;
  distanceKm: number;
  elevationM: number;
}

export type Amount = Exclude<keyof Totals, 'sessions'>;

/** No session that began this far outside a period reaches it, in any time zone. */
const REACH_MS = DURATION.max * millisecondsInMinute + millisecondsInDay;

export function totalsBetween(
  sessions: readonly Session[],
  first: Day,
  last: Day,
): Totals {
  return totalsByPeriod(sessions, [first], addDays(last, 1))[0] ?? noTotals();
}

/** Weeks start on Monday everywhere. */
export function totalsOfWeek(sessions: readonly Session[], day: Day): Totals {
  const monday = mondayOf(day);
  return totalsBetween(sessions, monday, addDays(monday, DAYS_IN_WEEK - 1));
}

/**
 * Adds up periods that follow one another, from each of `starts` to the next, and
 * the last one up to the day before `end`. A session counts where it began, unless
 * it lasted more than a day: then it is shared by the time that it spent in each.
 */
export function totalsByPeriod(
  sessions: readonly Session[],
  starts: Day[],
  end: Day,
): Totals[] {
  const periods = starts.map((start, index) => ({
    from: Date.parse(start),
    until: Date.parse(starts[index + 1] ?? end),
    totals: noTotals(),
  }));
  const earliest = Date.parse(starts[0] ?? end) - REACH_MS;
  const latest = Date.parse(end) + REACH_MS;

  for (const session of sessions) {
    if (session.startedAt < earliest || session.startedAt > latest) {
      continue;
    }
    const began = wallClockOf(session);
    const ended = began + countedMs(session);
    for (const { from, until, totals } of periods) {
      if (began < until && ended > from) {
        const share =
          (Math.min(ended, until) - Math.max(began, from)) / (ended - began);
        totals.sessions += began >= from ? 1 : 0;
        totals.minutes += Math.round(share * session.durationMin);
        totals.distanceKm += share * (session.distanceKm ?? 0);
        totals.elevationM += share * (session.elevationGainM ?? 0);
      }
    }
  }
  return periods.map(period => period.totals);
}

/** The last day that gets a share of the session. */
export function lastCountedDay(session: Session): Day {
  return sessionDay({
    ...session,
    startedAt: session.startedAt + countedMs(session) - 1,
  });
}

/** "7 h 17", "42.2 km", or "1,200 m" */
export function formatTotal(
  total: number,
  amount: Amount,
  units: Units,
): string {
  if (amount === 'minutes') {
    return formatMinutes(total);
  }
  const unit = unitOf(amount, units);
  return `${formatNumber(roundTo(toShown(total, unit), 1))} ${unit.symbol}`;
}

/** A session of up to a day counts whole, at its first moment. */
function countedMs({ durationMin }: Session): number {
  const length = durationMin * millisecondsInMinute;
  return length > millisecondsInDay ? length : 1;
}

function noTotals(): Totals {
  return { sessions: 0, minutes: 0, distanceKm: 0, elevationM: 0 };
}
