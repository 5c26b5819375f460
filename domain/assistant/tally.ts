import isEqual from 'fast-deep-equal';
import type { Cycle } from '../coach/plan/cycle';
import { sumBy } from '../lists';
import { sportOf, type Session } from '../logbook/session';
import { totalsBetween, type Totals } from '../logbook/totals';
import { outerBounds } from './periods';
import type { Period, Summary } from './summary';

/** What a period's sessions add up to. A summary keeps the one that it was written from. */
export interface Tally extends Totals {
  /** Such as "Hike: 2". */
  kinds: string[];
  /** Null when no session has been rated. */
  averageEffort: number | null;
}

/** A period without a session has no tally. An outing of several days is shared between weeks. */
export function weekTally(
  week: Period,
  sessions: readonly Session[],
): Tally | undefined {
  const { periodStart, periodEnd } = week;
  const { from, until } = outerBounds(week);
  const counted = inFixedOrder(
    sessions
      .filter(({ startedAt }) => startedAt >= from && startedAt < until)
      .filter(one => totalsBetween([one], periodStart, periodEnd).minutes > 0),
  );
  return tallyOf(counted, totalsBetween(counted, periodStart, periodEnd));
}

export function cycleTally(
  cycle: Cycle,
  sessions: readonly Session[],
): Tally | undefined {
  const counted = inFixedOrder(sessions.filter(one => belongsTo(cycle, one)));
  return tallyOf(counted, totalsOf(counted));
}

export function periodTally(
  period: Period,
  {
    sessions,
    cycles,
  }: { sessions: readonly Session[]; cycles: readonly Cycle[] },
): Tally | undefined {
  if (period.scope === 'week') {
    return weekTally(period, sessions);
  }
  const cycle = cycles.find(({ id }) => id === period.periodId);
  return cycle && cycleTally(cycle, sessions);
}

/** A summary from release 1.0.0 has no tally, so only an emptied period shows it up. */
export function isOutOfDate(summary: Summary, now: Tally | undefined): boolean {
  return summary.tally ? !isEqual(summary.tally, now) : !now;
}

export function totalsOf(sessions: readonly Session[]): Totals {
  return {
    sessions: sessions.length,
    minutes: sumBy(sessions, session => session.durationMin),
    distanceKm: sumBy(sessions, session => session.distanceKm ?? 0),
    elevationM: sumBy(sessions, session => session.elevationGainM ?? 0),
  };
}

/**
 * One cycle can end on the day that the next is built. A workout belongs to the
 * cycle that planned it, and any other session to the one that was open as it began.
 */
function belongsTo(
  { id, createdAt, endedAt = Infinity }: Cycle,
  { workoutId, startedAt }: Session,
): boolean {
  return workoutId
    ? workoutId.startsWith(`${id}-`)
    : startedAt >= createdAt && startedAt < endedAt;
}

/** Sums of decimals depend on their order, and the phone's must equal the server's. */
function inFixedOrder(sessions: Session[]): Session[] {
  return sessions.sort((one, other) => (one.id < other.id ? -1 : 1));
}

function tallyOf(sessions: Session[], totals: Totals): Tally | undefined {
  if (sessions.length === 0) {
    return undefined;
  }
  const sports = sessions.map(sportOf);
  const efforts = sessions.flatMap(session => session.rpe ?? []);
  return {
    ...totals,
    sessions: sessions.length,
    kinds: [...new Set(sports)]
      .sort()
      .map(sport => `${sport}: ${sports.filter(one => one === sport).length}`),
    averageEffort:
      efforts.length > 0
        ? sumBy(efforts, effort => effort) / efforts.length
        : null,
  };
}
