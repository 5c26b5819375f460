import type { Instant } from '../../domain/calendar/days';
import type { Collection, Revision } from '../../domain/records/records';
import type { KeyValueStore, Unsubscribe } from '../services/core';
import { keyOf, readEntries, writeEntry, type Address } from './storedEntries';

export interface SyncMark {
  syncState: 'local' | 'synced';
  /** Why the server would not take it, in words for the user. */
  refusal?: string;
}

export interface Entry extends Revision, SyncMark {
  /** For a local entry, the `updatedAt` of the server's copy that it has taken in. */
  replaces?: Instant;
}

type PutListener = (entries: Entry[], replaced: Entry[]) => void;

/** The phone's latest revision of each record, one storage key apiece. */
export interface Ledger {
  get(collection: Collection, id: string): Entry | undefined;
  all(): Entry[];
  unsent(): Entry[];
  /** The records whose stored copy is damaged and has not been replaced. */
  unreadable(): Address[];
  put(entries: Entry[]): void;
  onPut(listener: PutListener): Unsubscribe;
}

export function openLedger(storage: KeyValueStore): Ledger {
  const { entries, unreadable } = readEntries(storage);
  const listeners = new Set<PutListener>();

  return {
    get: (collection, id) => entries.get(keyOf(collection, id)),
    all: () => [...entries.values()],
    unsent: () =>
      [...entries.values()].filter(entry => entry.syncState === 'local'),
    unreadable: () =>
      unreadable.filter(
        ({ collection, id }) => !entries.has(keyOf(collection, id)),
      ),
    put(changed) {
      if (changed.length === 0) {
        return;
      }
      const replaced = changed.flatMap(
        ({ collection, id }) => entries.get(keyOf(collection, id)) ?? [],
      );
      changed.forEach(entry => writeEntry(storage, entry));
      for (const entry of changed) {
        entries.set(keyOf(entry.collection, entry.id), entry);
      }
      listeners.forEach(listener => listener(changed, replaced));
    },
    onPut(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
