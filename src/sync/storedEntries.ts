import {
  COLLECTIONS,
  type Collection,
  type Records,
} from '../../domain/records/records';
import type { KeyValueStore } from '../services/core';
import { readJson, writeJson } from '../storage/stored';
import type { Entry } from './ledger';

const FORMAT_VERSION = 1;

/** No screen could show a record that lacks one of these. */
const NEEDED_FIELDS: { [Name in Collection]: (keyof Records[Name])[] } = {
  profile: ['displayName', 'sports', 'units'],
  healthChecks: ['status', 'createdAt'],
  assessments: ['takenAt', 'results', 'axisScores'],
  cycles: ['state', 'startDate', 'schedule', 'changes'],
  workouts: ['cycleId', 'exercises', 'state'],
  sessions: ['type', 'startedAt', 'durationMin', 'notes', 'photoIds'],
  saves: ['placeId'],
  badges: ['earnedAt'],
};

export type Address = Pick<Entry, 'collection' | 'id'>;

export function keyOf(collection: Collection, id: string): string {
  return `record/${collection}/${id}`;
}

export function writeEntry(storage: KeyValueStore, entry: Entry): void {
  const key = keyOf(entry.collection, entry.id);
  writeJson(storage, key, { version: FORMAT_VERSION, entry });
}

export function readEntries(storage: KeyValueStore): {
  entries: Map<string, Entry>;
  unreadable: Address[];
} {
  const entries = new Map<string, Entry>();
  const unreadable: Address[] = [];
  const allKeys = storage.getAllKeys();

  for (const collection of COLLECTIONS) {
    const prefix = keyOf(collection, '');
    for (const key of allKeys.filter(other => other.startsWith(prefix))) {
      const stored = readJson<{ version: number; entry?: Entry }>(storage, key);
      if (
        stored?.version === FORMAT_VERSION &&
        isWhole(stored.entry, collection)
      ) {
        entries.set(key, stored.entry);
      } else {
        // The copy outlives the server's revision arriving under the same key.
        storage.set(`unreadable/${key}`, storage.getString(key) ?? '');
        unreadable.push({ collection, id: key.slice(prefix.length) });
      }
    }
  }
  return { entries, unreadable };
}

function isWhole(
  entry: Entry | undefined,
  collection: Collection,
): entry is Entry {
  const fields = entry?.fields;
  return (
    entry?.collection === collection &&
    typeof entry.id === 'string' &&
    typeof entry.updatedAt === 'number' &&
    typeof fields === 'object' &&
    (fields === null || NEEDED_FIELDS[collection].every(name => name in fields))
  );
}
