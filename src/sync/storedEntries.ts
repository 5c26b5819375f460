import type { Collection, Records } from '../../domain/records/records';
import { FORMAT_VERSION, upgradeRevision } from '../../domain/records/upgrades';
import type { KeyValueStore } from '../services/core';
import { readStored, storedIds, writeStored } from '../storage/stored';
import type { Entry } from './ledger';

export interface StoredEntry {
  version: number;
  entry: Entry;
}

/** No screen could show a record that lacks one of these. */
const NEEDED_FIELDS: { [Name in Collection]: (keyof Records[Name])[] } = {
  profile: ['displayName', 'sports', 'units'],
  healthChecks: ['status', 'createdAt'],
  assessments: ['takenAt', 'results', 'axisScores'],
  cycles: ['state', 'startDate', 'schedule', 'changes'],
  workouts: ['cycleId', 'exercises', 'state'],
  sessions: ['type', 'startedAt', 'durationMin', 'notes', 'photoIds'],
  saves: ['placeId'],
  visits: ['placeId', 'day'],
  blocks: ['authorName'],
  badges: ['earnedAt'],
};

export type Address = Pick<Entry, 'collection' | 'id'>;

export function keyOf(collection: Collection, id: string): `record/${string}` {
  return `record/${collection}/${id}`;
}

export function writeEntry(storage: KeyValueStore, entry: Entry): void {
  const key = keyOf(entry.collection, entry.id);
  writeStored(storage, key, { version: FORMAT_VERSION, entry });
}

export function readEntries(storage: KeyValueStore): {
  entries: Map<string, Entry>;
  unreadable: Address[];
} {
  const entries = new Map<string, Entry>();
  const unreadable: Address[] = [];

  for (const address of storedIds(storage, 'record/')) {
    const [collection, id] = address.split('/') as [Collection, string];
    const key = keyOf(collection, id);
    const stored = readStored(storage, key);
    const entry =
      stored?.version === FORMAT_VERSION ? stored.entry : upgraded(stored);
    if (isWhole(entry, collection)) {
      entries.set(key, entry);
      if (entry !== stored?.entry) {
        writeEntry(storage, entry);
      }
    } else {
      // The copy outlives the server's revision arriving under the same key.
      storage.set(`unreadable/${key}`, storage.getString(key) ?? '');
      unreadable.push({ collection, id });
    }
  }
  return { entries, unreadable };
}

/** Gives nothing for a record that is too damaged for its upgrade steps. */
function upgraded(stored: StoredEntry | undefined): Entry | undefined {
  if (!stored || stored.version > FORMAT_VERSION) {
    return undefined;
  }
  try {
    return {
      ...stored.entry,
      ...upgradeRevision(stored.entry, stored.version),
    };
  } catch {
    return undefined;
  }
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
