import {
  COLLECTIONS,
  type Collection,
  type Revision,
} from '../../domain/records';
import type { KeyValueStore, Unsubscribe } from '../services/core';
import { readJson, writeJson } from './storedJson';

const FORMAT_VERSION = 1;
const KEY_PREFIX = 'record/';

export interface SyncMark {
  syncState: 'local' | 'synced';
  /** Why the server would not take it, in words for the user. */
  refusal?: string;
}

export interface Entry extends Revision, SyncMark {}

/** The phone's latest revision of each record, one storage key apiece. */
export interface Ledger {
  get(collection: Collection, id: string): Entry | undefined;
  all(): Entry[];
  unsent(): Entry[];
  put(entries: Entry[]): void;
  onPut(listener: (entries: Entry[]) => void): Unsubscribe;
}

export function openLedger(storage: KeyValueStore): Ledger {
  const entries = readEntries(storage);
  const listeners = new Set<(changed: Entry[]) => void>();

  return {
    get: (collection, id) => entries.get(keyOf(collection, id)),
    all: () => [...entries.values()],
    unsent: () =>
      [...entries.values()].filter(entry => entry.syncState === 'local'),
    put(changed) {
      for (const entry of changed) {
        const key = keyOf(entry.collection, entry.id);
        writeJson(storage, key, { version: FORMAT_VERSION, entry });
        entries.set(key, entry);
      }
      listeners.forEach(listener => listener(changed));
    },
    onPut(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function keyOf(collection: Collection, id: string): string {
  return `${KEY_PREFIX}${collection}/${id}`;
}

function readEntries(storage: KeyValueStore): Map<string, Entry> {
  const entries = new Map<string, Entry>();
  const keys = storage.getAllKeys().filter(key => key.startsWith(KEY_PREFIX));

  for (const key of keys) {
    const stored = readJson<{ version: number; entry?: Entry }>(storage, key);
    if (stored?.version === FORMAT_VERSION && isWhole(stored.entry)) {
      entries.set(key, stored.entry);
    } else {
      // The copy outlives the server's revision arriving under the same key.
      storage.set(`unreadable/${key}`, storage.getString(key) ?? '');
    }
  }
  return entries;
}

function isWhole(entry: Entry | undefined): entry is Entry {
  return (
    typeof entry?.id === 'string' &&
    typeof entry.updatedAt === 'number' &&
    typeof entry.fields === 'object' &&
    COLLECTIONS.includes(entry.collection)
  );
}
