import { COLLECTIONS } from '../../domain/records/records';
import { ExplainedError } from '../api/errors';
import { fetchPageSince, fetchRevision, type Page } from '../api/records.api';
import type { KeyValueStore } from '../services/core';
import { readStored, writeStored } from '../storage/stored';
import { advance, resumeAt, START, type Bookmark } from './bookmark';
import type { Link } from './link';
import { lastSeenOnServer, takeIn } from './takeIn';

/** Only the deletion of an account removes its profile from the server. */
export class ProfileGoneError extends ExplainedError {
  constructor() {
    super('The server no longer has this account.');
  }
}

/** Whether this phone has ever learned all that the server holds. */
export function hasPulled(storage: KeyValueStore): boolean {
  return !bookmarkIn(storage).isUnfinished;
}

export function isBetweenPulls(storage: KeyValueStore): boolean {
  return hasPulled(storage) && !bookmarkIn(storage).hasMore?.length;
}

/** An account that was just created is known to hold nothing. */
export function noteEmptyServer(storage: KeyValueStore): void {
  writeStored(storage, 'sync/bookmark', { ...START, isUnfinished: false });
}

/**
 * Fetches what changed on the server, a page of every collection at a time. Each
 * such step is kept, so a pull that is cut short carries on where it stopped.
 * `onPartial` is called before each step that leaves more to fetch.
 */
export async function pull(link: Link, onPartial: () => void): Promise<void> {
  const { server, uid, ledger, storage, now, closed } = link;
  const first = bookmarkIn(storage);
  const startedAt = now();
  let requests = COLLECTIONS.map(collection =>
    fetchPageSince(server, uid, collection, resumeAt(first, collection)),
  );

  while (requests.length > 0) {
    const pages = await Promise.all(requests);
    if (closed.aborted) {
      return;
    }
    if (pages.some(page => showsProfileGone(page, link))) {
      throw new ProfileGoneError();
    }
    const hasMore = pages.some(page => page.fetchNext);
    if (hasMore) {
      onPartial();
    }
    takeIn(
      ledger,
      pages.flatMap(page => page.revisions),
    );
    // Written last: after a kill in between, the same records are fetched again.
    writeStored(storage, 'sync/bookmark', {
      ...advance(bookmarkIn(storage), pages, { startedAt, endedAt: now() }),
      isUnfinished: first.isUnfinished && hasMore,
    });
    requests = pages.flatMap(page => page.fetchNext?.() ?? []);
  }
  await replaceUnreadable(link);
}

function showsProfileGone(
  { collection, revisions }: Page,
  { ledger, uid }: Link,
): boolean {
  return (
    collection === 'profile' &&
    revisions.length === 0 &&
    lastSeenOnServer(ledger.get('profile', uid)) !== undefined
  );
}

async function replaceUnreadable({
  server,
  uid,
  ledger,
  closed,
}: Link): Promise<void> {
  const copies = await Promise.all(
    ledger
      .unreadable()
      .map(({ collection, id }) => fetchRevision(server, uid, collection, id)),
  );
  if (!closed.aborted) {
    takeIn(
      ledger,
      copies.filter(copy => copy !== undefined),
    );
  }
}

function bookmarkIn(storage: KeyValueStore): Bookmark {
  return readStored(storage, 'sync/bookmark') ?? START;
}
