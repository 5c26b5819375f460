import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Instant } from '../../domain/calendar/days';
import {
  type Collection,
  type Fields,
  type Records,
} from '../../domain/records/records';
import { revise } from '../../domain/records/revise';
import type { Unsubscribe } from '../services/core';
import type { Entry, Ledger, SyncMark } from '../sync/ledger';
import { lastSeenOnServer } from '../sync/takeIn';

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
  /**
   * Writes to the phone and returns. Sync follows by itself. Only the fields that
   * differ from the phone's copy count as edited.
   */
  save<Name extends Collection>(
    collection: Name,
    ...records: Records[Name][]
  ): void;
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

  function toEntries(
    collection: Collection,
    id: string,
    fields: Fields | null,
  ): Entry[] {
    const last = ledger.get(collection, id);
    const next = revise(last, { collection, id, fields }, now());
    const replaces = lastSeenOnServer(last);
    return next ? [{ ...next, syncState: 'local', replaces }] : [];
  }

  return {
    lists,
    save: (collection, ...records) =>
      ledger.put(
        records.flatMap(record =>
          toEntries(collection, record.id, fieldsOf(record)),
        ),
      ),
    remove: (collection, id) => ledger.put(toEntries(collection, id, null)),
    onWritten: listener =>
      ledger.onPut(entries => listener(applyEntries(entries, new Map()))),
  };
}

const NOT_FIELDS = ['id', 'updatedAt', 'syncState', 'refusal'];

/** The fields as they come back from storage, without those that are undefined. */
function fieldsOf(record: object): Fields {
  const own = Object.entries(record).filter(
    ([name]) => !NOT_FIELDS.includes(name),
  );
  return JSON.parse(JSON.stringify(Object.fromEntries(own)));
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
