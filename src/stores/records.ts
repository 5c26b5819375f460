import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Instant } from '../../domain/calendar/days';
import {
  type Collection,
  type Fields,
  type Records,
  type Revision,
} from '../../domain/records/records';
import { revise } from '../../domain/records/revise';
import type { Unsubscribe } from '../services/core';
import type { Entry, Ledger, SyncMark } from '../sync/ledger';
import { lastSeenOnServer } from '../sync/takeIn';

interface Stamp extends SyncMark {
  updatedAt: Instant;
}

/** A record as screens read it: its own fields, and how it stands with sync. */
export type Saved<Kind> = Kind & Stamp;

/** Each collection's records, in no set order, without the deleted ones. */
export type RecordLists = {
  [Name in Collection]: readonly Saved<Records[Name]>[];
};

type WriteListener = (
  written: Partial<RecordLists>,
  replaced: Partial<RecordLists>,
) => void;

export interface RecordStore {
  lists: StoreApi<RecordLists>;
  find<Name extends Collection>(
    collection: Name,
    id: string,
  ): Saved<Records[Name]> | undefined;
  /**
   * Writes to the phone and returns. Sync follows by itself. Only the fields that
   * differ from the phone's copy count as edited.
   */
  save<Name extends Collection>(
    collection: Name,
    ...records: Records[Name][]
  ): void;
  remove(collection: Collection, id: string): void;
  /** Removes a duplicate. Unlike `remove`, it gives way to any edit that another phone made meanwhile. */
  withdraw(collection: Collection, id: string): void;
  /** The record with its edit times, or the marker that its deletion left. */
  revisionOf(collection: Collection, id: string): Revision | undefined;
  /** The edits and deletions that the server does not have yet. */
  unsent(): Entry[];
  /**
   * Gives the records that were just written, here or by sync, and those that they
   * replaced. A deleted record is only among the replaced.
   */
  onWritten(listener: WriteListener): Unsubscribe;
}

export const NO_RECORDS: RecordLists = {
  profile: [],
  healthChecks: [],
  assessments: [],
  cycles: [],
  workouts: [],
  sessions: [],
  saves: [],
  visits: [],
  blocks: [],
  badges: [],
};

export function createRecordStore(
  ledger: Ledger,
  now: () => Instant,
): RecordStore {
  const positions: Positions = new Map();
  const lists = createStore(() => ({
    ...NO_RECORDS,
    ...withEntries(NO_RECORDS, ledger.all(), positions),
  }));
  const listeners = new Set<WriteListener>();
  ledger.onPut((entries, replacedEntries) => {
    lists.setState(held => withEntries(held, entries, positions));
    const written = withEntries(NO_RECORDS, entries, new Map());
    const replaced = withEntries(NO_RECORDS, replacedEntries, new Map());
    listeners.forEach(listener => listener(written, replaced));
  });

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
    find(collection, id) {
      const list: RecordLists[typeof collection] = lists.getState()[collection];
      const position = positions.get(collection)?.get(id);
      return position === undefined ? undefined : list.at(position);
    },
    save: (collection, ...records) =>
      ledger.put(
        records.flatMap(record =>
          toEntries(collection, record.id, fieldsOf(record)),
        ),
      ),
    remove: (collection, id) => ledger.put(toEntries(collection, id, null)),
    withdraw: (collection, id) =>
      ledger.put(
        toEntries(collection, id, null).map(marker => ({
          ...marker,
          writtenAt: 0,
        })),
      ),
    revisionOf: ledger.get,
    unsent: ledger.unsent,
    onWritten(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

const NOT_FIELDS = {
  id: undefined,
  updatedAt: undefined,
  syncState: undefined,
  refusal: undefined,
};

/** The fields as they come back from storage, without those that are undefined. */
function fieldsOf(record: object): Fields {
  return JSON.parse(JSON.stringify({ ...record, ...NOT_FIELDS }));
}

/** Where each record stands in its list, so that a write need not search for it. */
type Positions = Map<Collection, Map<string, number>>;

/** Gives new lists only for the collections that changed, so the others don't render. */
function withEntries(
  lists: RecordLists,
  entries: Entry[],
  positions: Positions,
): Partial<RecordLists> {
  const changed = new Map<Collection, Saved<{ id: string }>[]>();
  for (const {
    collection,
    id,
    updatedAt,
    syncState,
    refusal,
    fields,
  } of entries) {
    const list = changed.get(collection) ?? lists[collection].slice();
    changed.set(collection, list);
    const byId = positions.get(collection) ?? new Map<string, number>();
    positions.set(collection, byId);
    const position = byId.get(id) ?? list.length;
    if (fields) {
      list[position] = { id, updatedAt, syncState, refusal, ...fields };
      byId.set(id, position);
    } else if (byId.delete(id)) {
      list.splice(position, 1);
      list.forEach((record, index) => byId.set(record.id, index));
    }
  }
  return Object.fromEntries(changed);
}
