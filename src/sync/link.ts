import type { Instant } from '../../domain/calendar/days';
import type { Revision } from '../../domain/records/records';
import type { Server } from '../api/server';
import type { KeyValueStore } from '../services/core';
import type { Entry, Ledger } from './ledger';

/** The two ends of one account's sync. */
export interface Link {
  uid: string;
  server: Server;
  ledger: Ledger;
  storage: KeyValueStore;
  now: () => Instant;
  /** Aborted once the account is closed. A later reply is dropped. */
  closed: AbortSignal;
}

export function asSynced({
  collection,
  id,
  updatedAt,
  fields,
}: Revision): Entry {
  return { collection, id, updatedAt, fields, syncState: 'synced' };
}

/**
 * Whether the server's revision replaces one that the phone has yet to send.
 * A badge is written once, so the first to arrive stays.
 */
export function serverWins(theirs: Revision, ours: Revision): boolean {
  return ours.collection === 'badges' || theirs.updatedAt >= ours.updatedAt;
}
