import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Instant } from '../../domain/calendar/days';
import type { Collection, Records } from '../../domain/records/records';
import type { Unsubscribe } from '../services/core';
import type { Entry, Ledger, SyncMark } from '../sync/ledger';

interface Stamp extends SyncMark {
  updatedAt: Instant;
}

/** A record as screens read it: its own fields, and how it stands with sync. */
export type Saved<Fields> = Fields & Stamp;

/** Each collection's records, in no set order, without the deleted ones. */
export type RecordLists = {
  [Name in Collection]: readonly Saved<Records[Name]>[];
};

export interface RecordStore {
  lists: StoreApi<RecordLists>;
  /** Writes to the phone and returns. Sync follows by itself. */
  save<Name extends Collection>(
    collection: Name,
    ...records: Records[Name][]
  ): void;
  /** The same, but whatever another phone did to the record meanwhile wins. */
  saveYielding: RecordStore['save'];
  remove(collection: Collection, id: string): void;
  /** Gives only the records that were just written, here or by sync. */
  onWritten(listener: (written: Partial<RecordLists>) => void): Unsubscribe;
}

export const NO_RECORDS: RecordLists = {
  profile: [],
  healthChecks: [],
  assessments: [],
  cycles: [],
  workouts: [],
  sessions: [],
  saves: [],
  badges: [],
};

export function createRecordStore(
  ledger: Ledger,
  now: () => Instant,
): RecordStore {
  const held: RecordsById = new Map();
  const lists = createStore(() => ({
    ...NO_RECORDS,
    ...applyEntries(ledger.all(), held),
  }));
  ledger.onPut(entries => lists.setState(applyEntries(entries, held)));

  function revise(
    collection: Collection,
    id: string,
    fields: object | null,
    { yields } = { yields: false },
  ): Entry {
    // Even on a clock that runs behind, an edit is later than what it changed,
    // and than another phone's yielding change to the same.
    const justAfter = (ledger.get(collection, id)?.updatedAt ?? 0) + 1;
    const updatedAt = yields ? justAfter : Math.max(now(), justAfter + 1);
    return { collection, id, updatedAt, fields, syncState: 'local' };
  }

  return {
    lists,
    save: (collection, ...records) =>
      ledger.put(
        records.map(record => revise(collection, record.id, fieldsOf(record))),
      ),
    saveYielding: (collection, ...records) =>
      ledger.put(
        records.map(record =>
          revise(collection, record.id, fieldsOf(record), { yields: true }),
        ),
      ),
    remove: (collection, id) => ledger.put([revise(collection, id, null)]),
    onWritten: listener =>
      ledger.onPut(entries => listener(applyEntries(entries, new Map()))),
  };
}

const NOT_FIELDS = ['id', 'updatedAt', 'syncState', 'refusal'];

function fieldsOf(record: object): object {
  return Object.fromEntries(
    Object.entries(record).filter(([name]) => !NOT_FIELDS.includes(name)),
  );
}

type RecordsById = Map<Collection, Map<string, Saved<{ id: string }>>>;

/** Gives new lists only for the collections that changed, so the others don't render. */
function applyEntries(
  entries: Entry[],
  held: RecordsById,
): Partial<RecordLists> {
  const changed: RecordsById = new Map();
  for (const {
    collection,
    id,
    updatedAt,
    syncState,
    refusal,
    fields,
  } of entries) {
    const records = held.get(collection) ?? new Map();
    if (fields) {
      records.set(id, { id, updatedAt, syncState, refusal, ...fields });
    } else {
      records.delete(id);
    }
    held.set(collection, records);
    changed.set(collection, records);
  }
  return Object.fromEntries(
    [...changed].map(([collection, records]) => [
      collection,
      [...records.values()],
    ]),
  );
}
