import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Instant } from '../../../domain/calendar/days';
import { inChunks } from '../../../domain/lists';
import {
  emptyCell,
  type Answer,
  type Cell,
  type HeldCells,
} from '../../../domain/map/cells';
import { parentsOf } from '../../../domain/map/geohash';
import { fetchCells, IDS_PER_QUERY } from '../../api/map.api';
import type { Server } from '../../api/server';
import type { CellShelf } from './cellShelf';

/** A cell that was read this recently is not read again. */
export const FRESH_MS = 4 * 60_000;

/** The cells that this phone has read. Pins and lists are worked out from them. */
export interface CellCache {
  state: StoreApi<HeldCells>;
  /** Reads those that are missing or no longer fresh. */
  load(geohashes: string[]): Promise<void>;
  /** Reads all that a walk over the cells needs, and gives its final answer. */
  answer<Found extends Answer>(
    walk: (held: HeldCells) => Found,
  ): Promise<Found>;
  /** From now on, none counts as fresh. */
  expire(): void;
  /** For a place that is known to be hidden or deleted. */
  dropPlace(id: string): void;
}

interface Read {
  at: Instant;
  underWay?: Promise<void>;
}

export function createCellCache(
  server: Server,
  shelf: CellShelf,
  now: () => Instant,
): CellCache {
  const state = createStore(shelf.held);
  /** The latest read of each cell, which may still be under way. */
  const reads = new Map<string, Read>();

  function isFresh(geohash: string): boolean {
    const read = reads.get(geohash);
    return read !== undefined && Math.abs(now() - read.at) < FRESH_MS;
  }

  function isHeldFresh(geohash: string): boolean {
    return isFresh(geohash) && !reads.get(geohash)?.underWay;
  }

  function keep(cells: Cell[]): void {
    shelf.put(cells);
    const held = shelf.held();
    [...state.getState().keys()]
      .filter(geohash => !held.has(geohash))
      .forEach(geohash => reads.delete(geohash));
    state.setState(held, true);
  }

  async function fetchAndKeep(geohashes: string[], read: Read): Promise<void> {
    const isLatest = (geohash: string): boolean => reads.get(geohash) === read;
    const found = await fetchCells(server, geohashes).catch(error => {
      geohashes.filter(isLatest).forEach(geohash => reads.delete(geohash));
      throw error;
    });
    const gone = geohashes.filter(
      geohash => !found.some(cell => cell.geohash === geohash),
    );
    const cells = [...found, ...gone.map(emptyCell)];
    keep(cells.filter(cell => isLatest(cell.geohash)));

    // Their places may have moved up into a cell that we still take for split.
    const parents = [...new Set(gone.flatMap(parentsOf))];
    parents.forEach(parent => reads.delete(parent));
    await load(parents);
  }

  async function load(geohashes: string[]): Promise<void> {
    const due = geohashes.filter(geohash => !isFresh(geohash));
    for (const chunk of inChunks(due, IDS_PER_QUERY)) {
      const read: Read = { at: now() };
      chunk.forEach(geohash => reads.set(geohash, read));
      read.underWay = fetchAndKeep(chunk, read).finally(() => {
        read.underWay = undefined;
      });
    }
    await Promise.all(geohashes.map(geohash => reads.get(geohash)?.underWay));
  }

  return {
    state,
    load,
    expire: () => reads.clear(),
    dropPlace(id) {
      for (const cell of state.getState().values()) {
        const places = cell.places.filter(place => place.id !== id);
        if (places.length < cell.places.length) {
          keep([{ ...cell, places }]);
        }
      }
    },
    async answer(walk) {
      let found = walk(state.getState());
      while (!found.needs.every(isHeldFresh)) {
        await load(found.needs);
        found = walk(state.getState());
      }
      return found;
    },
  };
}
