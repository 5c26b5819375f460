import type { Instant } from '../../../domain/calendar/days';
import type { Cell, ReadChildren } from '../../../domain/places/mapCells';
import { fetchChildCells } from '../../api/map.api';
import type { Server } from '../../api/server';
import { FRESH_MS } from './placeCache';

/** The counts that were read in the last few minutes. */
export interface CellCache {
  readChildren: ReadChildren;
  clear(): void;
}

export function createCellCache(server: Server, now: () => Instant): CellCache {
  const held = new Map<string, { children: Cell[]; readAt: Instant }>();

  return {
    clear: () => held.clear(),
    async readChildren(parents) {
      const readAt = now();
      const isFresh = (parent: string): boolean =>
        readAt - (held.get(parent)?.readAt ?? 0) < FRESH_MS;
      const missing = parents.filter(parent => !isFresh(parent));
      const known = parents
        .filter(isFresh)
        .flatMap(parent => held.get(parent)?.children ?? []);
      if (missing.length === 0) {
        return known;
      }

      const fetched = await fetchChildCells(server, missing);
      for (const parent of missing) {
        const children = fetched.filter(
          cell => cell.geohash.slice(0, -1) === parent,
        );
        held.set(parent, { children, readAt });
      }
      return [...known, ...fetched];
    },
  };
}
