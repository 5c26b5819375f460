import { inChunks } from '../../domain/lists';
import { hasCode } from '../api/errors';
import { fetchRevision, uploadRevision } from '../api/records.api';
import type { Entry } from './ledger';
import { asSynced, serverWins, type Link } from './link';

const UPLOADS_AT_ONCE = 10;
const REFUSAL =
  'The server refused this because a value is outside its limits. It is still on this phone.';

/** Uploads every record that is marked local. */
export async function push(link: Link): Promise<void> {
  for (const entries of inChunks(link.ledger.unsent(), UPLOADS_AT_ONCE)) {
    if (link.closed.aborted) {
      return;
    }
    await Promise.all(entries.map(entry => pushEntry(link, entry)));
  }
}

async function pushEntry(link: Link, entry: Entry): Promise<void> {
  const outcome = await upload(link, entry);
  const wasEditedMeanwhile =
    link.ledger.get(entry.collection, entry.id) !== entry;

  if (!wasEditedMeanwhile && !link.closed.aborted) {
    link.ledger.put([outcome]);
  }
}

async function upload(link: Link, entry: Entry): Promise<Entry> {
  try {
    await uploadRevision(link.server, link.uid, entry);
    return asSynced(entry);
  } catch (error) {
    if (
      hasCode(error, 'permission-denied') ||
      hasCode(error, 'invalid-argument')
    ) {
      return settleRefusal(link, entry);
    }
    throw error;
  }
}

/** A refusal is usually no fault: the server holds a copy that wins. */
async function settleRefusal(
  { server, uid }: Link,
  entry: Entry,
): Promise<Entry> {
  const theirs = await fetchRevision(server, uid, entry.collection, entry.id);
  return theirs && serverWins(theirs, entry)
    ? asSynced(theirs)
    : { ...entry, refusal: REFUSAL };
}
