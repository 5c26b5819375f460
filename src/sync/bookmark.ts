import type { Instant } from '../../domain/calendar/days';
import type { Collection } from '../../domain/records/records';
import type { Page } from '../api/records.api';

/** A write can become visible a moment after the time that it was given. */
const OVERLAP_MS = 10_000;

/** How far a phone has read. The phone's clock only measures time gone by. */
export interface Bookmark {
  /** The server's time on the newest record seen in each collection. */
  newest: Partial<Record<Collection, Instant>>;
  /** The phone's time when the newest of them all arrived. */
  arrivedAt: Instant;
  /** The server's time when the last pull began, at the earliest. */
  pulledAt: Instant;
  /** The collections that have pages left. */
  hasMore?: Collection[];
  /** Set until this phone's first pull has reached its end. */
  isUnfinished?: boolean;
}

export const START: Bookmark = {
  newest: {},
  arrivedAt: 0,
  pulledAt: 0,
  isUnfinished: true,
};

/** The overlap runs back from the last pull, so an idle phone soon reads nothing twice. */
export function resumeAt(last: Bookmark, collection: Collection): Instant {
  const newest = last.newest[collection] ?? 0;
  // Ten seconds of a bulk upload can be more than a weak signal ever gets through.
  return last.hasMore?.includes(collection)
    ? newest
    : Math.min(newest, last.pulledAt - OVERLAP_MS);
}

export function advance(
  last: Bookmark,
  pages: Page[],
  { startedAt, endedAt }: { startedAt: Instant; endedAt: Instant },
): Bookmark {
  const newest = { ...last.newest };
  for (const { collection, syncedAt } of pages) {
    if (syncedAt !== undefined) {
      newest[collection] = syncedAt;
    }
  }
  const latest = latestOf(newest);
  const arrivedAt = latest > latestOf(last.newest) ? endedAt : last.arrivedAt;
  return {
    newest,
    arrivedAt,
    pulledAt: latest + (startedAt - arrivedAt),
    hasMore: pages.filter(page => page.fetchNext).map(page => page.collection),
  };
}

function latestOf(newest: Bookmark['newest']): Instant {
  return Math.max(0, ...Object.values(newest));
}
