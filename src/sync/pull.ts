import type { Instant } from '../../domain/calendar/days';
import {
  COLLECTIONS,
  type Collection,
  type Revision,
} from '../../domain/records';
import { fetchRevisionsSince } from '../api/records.api';
import type { KeyValueStore } from '../services/core';
import type { Ledger } from './ledger';
import { asSynced, type Link } from './link';
import { readJson, writeJson } from './storedJson';

const BOOKMARK_KEY = 'sync/bookmark';

/** A write can become visible a moment after the time that it was given. */
const OVERLAP_MS = 10_000;

interface Bookmark {
  pulledAt: Instant;
  /** The server's time on the newest record seen in each collection. */
  newest: Partial<Record<Collection, Instant>>;
}

const START: Bookmark = { pulledAt: 0, newest: {} };

/** Whether this phone has ever learned what the server holds. */
export function hasPulled(storage: KeyValueStore): boolean {
  return storage.getString(BOOKMARK_KEY) !== undefined;
}

/** An account that was just created is known to hold nothing. */
export function noteEmptyServer(storage: KeyValueStore): void {
  writeJson(storage, BOOKMARK_KEY, START);
}

/**
 * Fetches what changed on the server. All of it lands in one step, so a screen
 * never sees a session without the badge that came with it.
 */
export async function pull(link: Link): Promise<void> {
  const { server, uid, ledger, storage } = link;
  const last = readJson<Bookmark>(storage, BOOKMARK_KEY) ?? START;
  const pulledAt = link.now();

  const fetched = await Promise.all(
    COLLECTIONS.map(collection =>
      fetchRevisionsSince(server, uid, collection, resumeAt(last, collection)),
    ),
  );
  if (link.closed.aborted) {
    return;
  }

  const revisions = fetched.flat();
  const newest = { ...last.newest };
  for (const { collection, syncedAt } of revisions) {
    newest[collection] = syncedAt;
  }
  ledger.put(revisions.filter(theirs => wins(theirs, ledger)).map(asSynced));
  writeJson(storage, BOOKMARK_KEY, { pulledAt, newest });
}

/** The overlap runs back from the last pull, so an idle phone reads nothing twice. */
function resumeAt(last: Bookmark, collection: Collection): Instant {
  const newest = last.newest[collection] ?? 0;
  return Math.min(newest, last.pulledAt - OVERLAP_MS);
}

function wins(theirs: Revision, ledger: Ledger): boolean {
  const ours = ledger.get(theirs.collection, theirs.id);
  return !ours || theirs.updatedAt > ours.updatedAt;
}
