import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { addDays, type Day } from '../calendar/days';
import { wallClockOf } from './localTime';
import { DURATION, type Session } from './session';

export interface Totals {
  /** Those that began in the period. */
  sessions: number;
  minutes: number;
  distanceKm: number;
  elevationM: number;
}

/** No session that began this far outside a period reaches it, in any time zone. */
const REACH_MS = DURATION.max * millisecondsInMinute + millisecondsInDay;

export function totalsBetween(
  sessions: readonly Session[],
  first: Day,
  last: Day,
): Totals {
  return totalsByPeriod(sessions, [first], addDays(last, 1))[0] ?? noTotals();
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
    const length = session.durationMin * millisecondsInMinute;
    const ended = began + (length > millisecondsInDay ? length : 1);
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

function noTotals(): Totals {
  return { sessions: 0, minutes: 0, distanceKm: 0, elevationM: 0 };
}
