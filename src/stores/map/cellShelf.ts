import type { Instant } from '../../../domain/calendar/days';
import { sortBy } from '../../../domain/lists';
import type { Cell, HeldCells } from '../../../domain/map/cells';
import type { KeyValueStore } from '../../services/core';
import { readStored, storedIds, writeStored } from '../../storage/stored';

/** So many outlive the app, for use offline. */
export const MOST_STORED_CELLS = 40;

/** Where read cells are kept: all of them in memory, and the latest in storage. */
export interface CellShelf {
  held(): HeldCells;
  put(cells: Cell[]): void;
}

export function openCellShelf(
  storage: KeyValueStore,
  now: () => Instant,
  closed?: AbortSignal,
): CellShelf {
  const stored = storedIds(storage, 'cell/').flatMap(
    geohash => readStored(storage, `cell/${geohash}`) ?? [],
  );
  /** In the order that they were read. */
  const cells = new Map(
    sortBy(stored, ({ readAt }) => readAt).map(({ cell }) => [
      cell.geohash,
      cell,
    ]),
  );

  /** Itself, and those inside it that it no longer counts. */
  function forgetOutdatedBy({ geohash, children }: Cell): void {
    for (const other of [...cells.keys()]) {
      const child = other.slice(0, geohash.length + 1);
      if (other.startsWith(geohash) && !children[child]) {
        cells.delete(other);
      }
    }
  }

  return {
    held: () => new Map(cells),
    put(read) {
      for (const cell of read) {
        forgetOutdatedBy(cell);
        cells.set(cell.geohash, cell);
      }
      if (closed?.aborted) {
        return;
      }
      for (const cell of read) {
        writeStored(storage, `cell/${cell.geohash}`, { cell, readAt: now() });
      }
      const latest = [...cells.keys()].slice(-MOST_STORED_CELLS);
      storedIds(storage, 'cell/')
        .filter(geohash => !latest.includes(geohash))
        .forEach(geohash => writeStored(storage, `cell/${geohash}`, undefined));
    },
  };
}
