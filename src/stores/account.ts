import type { Instant } from '../../domain/calendar/days';
import type { Server } from '../api/server';
import type { CoreServices, KeyValueStore } from '../services/core';
import { openUpgradedStorage } from '../storage/upgrades';
import { openLedger } from '../sync/ledger';
import { noteEmptyServer } from '../sync/pull';
import { createSync, type Sync } from '../sync/sync';
import { createRecordStore, type RecordStore } from './records';

export interface Identity {
  uid: string;
  email: string;
}

/** One member's data on this phone. Every store action takes it first. */
export interface Account extends Identity {
  records: RecordStore;
  sync: Sync;
  /** Also holds the drafts and preferences that stay on this phone. */
  storage: KeyValueStore;
  server: Server;
  now: () => Instant;
  newId: () => string;
  /** Aborted at sign-out. Check it before keeping a reply from the server. */
  closed: AbortSignal;
  close(): void;
}

export function openAccount(
  services: CoreServices,
  server: Server,
  { uid, email }: Identity,
  { isNew }: { isNew: boolean },
): Account {
  const { now, newId } = services;
  const storage = openUpgradedStorage(services, storageNameOf(uid));
  if (isNew) {
    noteEmptyServer(storage);
  }
  const ledger = openLedger(storage);
  const closing = new AbortController();
  const closed = closing.signal;

  return {
    uid,
    email,
    records: createRecordStore(ledger, now),
    sync: createSync({ uid, server, ledger, storage, now, closed }),
    storage,
    server,
    now,
    newId,
    closed,
    close: () => closing.abort(),
  };
}

export function storageNameOf(uid: string): string {
  return `account-${uid}`;
}
