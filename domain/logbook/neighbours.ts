import { millisecondsInDay } from 'date-fns/constants';
import type { Session } from './session';

/** Two sessions that share a week begin closer than this, even if each lasts ten days. */
const SPAN_MS = 30 * millisecondsInDay;

/** Finds the sessions around a new one, so that a save need not look at them all. */
export interface Neighbours {
  add(sessions: readonly Session[]): void;
  /** All that could share a week with these. Some may since have been moved or deleted. */
  idsAround(sessions: readonly Session[]): string[];
}

export function neighboursAmong(known: readonly Session[]): Neighbours {
  const idsBySpan = new Map<number, Set<string>>();

  function add(sessions: readonly Session[]): void {
    for (const session of sessions) {
      const span = spanOf(session);
      idsBySpan.set(
        span,
        (idsBySpan.get(span) ?? new Set<string>()).add(session.id),
      );
    }
  }

  function idsAround(sessions: readonly Session[]): string[] {
    const spans = new Set(
      sessions.map(spanOf).flatMap(span => [span - 1, span, span + 1]),
    );
    const ids = new Set<string>();
    for (const span of spans) {
      idsBySpan.get(span)?.forEach(id => ids.add(id));
    }
    return [...ids];
  }

  add(known);
  return { add, idsAround };
}

function spanOf({ startedAt }: Session): number {
  return Math.floor(startedAt / SPAN_MS);
}
