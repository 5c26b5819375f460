import isEqual from 'fast-deep-equal';
import type { Instant } from '../../domain/calendar/days';
import { mergeRevisions } from '../../domain/records/merge';
import type { Revision } from '../../domain/records/records';
import type { Entry, Ledger } from './ledger';

/** Merges the server's revisions into the phone's. One that it has seen changes nothing. */
export function takeIn(ledger: Ledger, revisions: Revision[]): void {
  ledger.put(
    revisions.flatMap(theirs => {
      const ours = ledger.get(theirs.collection, theirs.id);
      const isNews = theirs.updatedAt > (lastSeenOnServer(ours) ?? -1);
      return isNews ? [joined(theirs, ours)] : [];
    }),
  );
}

/** The `updatedAt` of the newest copy that the phone has seen the server hold. */
export function lastSeenOnServer(
  entry: Entry | undefined,
): Instant | undefined {
  return entry?.syncState === 'synced' ? entry.updatedAt : entry?.replaces;
}

function joined(theirs: Revision, ours: Entry | undefined): Entry {
  const merged =
    ours?.syncState === 'local' ? mergeRevisions(theirs, ours) : theirs;
  const hasNothingToSend =
    isEqual(merged.fields, theirs.fields) &&
    isEqual(merged.editedAt, theirs.editedAt);
  if (hasNothingToSend) {
    return { ...theirs, syncState: 'synced' };
  }
  return {
    ...merged,
    updatedAt: Math.max(merged.updatedAt, theirs.updatedAt + 1),
    replaces: theirs.updatedAt,
    syncState: 'local',
  };
}
