import { inChunks } from '../../domain/lists';
import { hasCode } from '../api/errors';
import { fetchRevision, uploadRevision } from '../api/records.api';
import type { Entry } from './ledger';
import type { Link } from './link';
import type { Address } from './storedEntries';
import { takeIn } from './takeIn';

const UPLOADS_AT_ONCE = 10;
const REFUSAL =
  'The server refused this because a value is outside its limits. It is still on this phone.';

/** Uploads every record that is marked local. */
export async function push(link: Link): Promise<void> {
  for (const entries of inChunks(link.ledger.unsent(), UPLOADS_AT_ONCE)) {
    if (link.closed.aborted) {
      return;
    }
    await Promise.all(entries.map(entry => pushRecord(link, entry)));
  }
}

async function pushRecord(
  link: Link,
  { collection, id }: Address,
): Promise<void> {
  const entry = link.ledger.get(collection, id);
  if (entry?.syncState !== 'local') {
    return;
  }
  try {
    await uploadRevision(link.server, link.uid, entry, entry.replaces);
  } catch (error) {
    if (
      hasCode(error, 'permission-denied') ||
      hasCode(error, 'invalid-argument')
    ) {
      return settleRefusal(link, entry);
    }
    throw error;
  }
  noteUploaded(link, entry);
}

/** A record that was edited while it uploaded stays local. */
function noteUploaded({ ledger, closed }: Link, sent: Entry): void {
  const held = ledger.get(sent.collection, sent.id);
  if (!held || closed.aborted) {
    return;
  }
  ledger.put([
    held === sent
      ? {
          ...sent,
          syncState: 'synced',
          replaces: undefined,
          refusal: undefined,
        }
      : { ...held, replaces: sent.updatedAt },
  ]);
}

/** A refusal is usually no fault: another phone wrote first, and its edit must be merged. */
async function settleRefusal(link: Link, sent: Entry): Promise<void> {
  const { server, uid, ledger, closed } = link;
  const theirs = await fetchRevision(server, uid, sent.collection, sent.id);
  if (closed.aborted) {
    return;
  }
  if (theirs && theirs.updatedAt > (sent.replaces ?? -1)) {
    takeIn(ledger, [theirs]);
    await pushRecord(link, sent);
  } else if (ledger.get(sent.collection, sent.id) === sent) {
    ledger.put([{ ...sent, refusal: REFUSAL }]);
  }
}
