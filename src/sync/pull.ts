import { COLLECTIONS, type Revision } from '../../domain/records/records';
import { fetchRevision, fetchRevisionsSince } from '../api/records.api';
import type { KeyValueStore } from '../services/core';
import { readJson, writeJson } from '../storage/stored';
import { advance, resumeAt, START, type Bookmark } from './bookmark';
import type { Ledger } from './ledger';
import { asSynced, serverWins, type Link } from './link';

const BOOKMARK_KEY = 'sync/bookmark';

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
  const { server, uid, ledger, storage, now } = link;
  const last = readJson<Bookmark>(storage, BOOKMARK_KEY) ?? START;
  const startedAt = now();

  const changes = await Promise.all(
    COLLECTIONS.map(collection =>
      fetchRevisionsSince(server, uid, collection, resumeAt(last, collection)),
    ),
  );
  const repairs = await Promise.all(
    ledger
      .unreadable()
      .map(({ collection, id }) => fetchRevision(server, uid, collection, id)),
  );
  if (link.closed.aborted) {
    return;
  }

  const changed = changes.flat();
  const news = [...changed, ...repairs]
    .filter(theirs => theirs !== undefined)
    .filter(theirs => isNews(theirs, ledger));
  if (news.length > 0) {
    ledger.put(news.map(asSynced));
  }
  // Written last: after a kill in between, the same records are fetched again.
  writeJson(
    storage,
    BOOKMARK_KEY,
    advance(last, changed, { startedAt, endedAt: now() }),
  );
}

function isNews(theirs: Revision, ledger: Ledger): boolean {
  const ours = ledger.get(theirs.collection, theirs.id);
  if (ours?.syncState === 'local') {
    return serverWins(theirs, ours);
  }
  return !ours || theirs.updatedAt > ours.updatedAt;
}
