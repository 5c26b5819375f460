import { sortBy } from '../lists';
import { distanceKm, distanceToBoundsKm } from '../places/geometry';
import type { PlaceKind, Position } from '../places/place';
import { countsIn, WORLD_CELL, type HeldCells } from './cells';
import { boundsOfGeohash } from './geohash';
import type { PlaceSummary } from './summary';

export const PLACES_PER_PAGE = 40;
/** A page gives up after this many cells, and says how far it looked. */
export const CELLS_PER_PAGE = 24;
/** Cells asked for at once. More would save time, and read some for nothing. */
const CELLS_AHEAD = 3;

export interface Question {
  origin: Position;
  matches(place: PlaceSummary): boolean;
  /** Cells that hold none of these kinds are not read. */
  kinds?: readonly PlaceKind[];
  /** Each page adds places, and may look further for them. */
  pages: number;
}

export interface Nearest {
  /** Nearest first, with none left out between them. */
  places: PlaceSummary[];
  /** Every match closer than this is listed. Absent if every match on earth is. */
  lookedKm?: number;
  /** The cells that the answer rests on. It grows as those not held are read. */
  needs: string[];
}

/** Walks outward from the origin through the cells that are held, filtering as it goes. */
export function findNearest(held: HeldCells, question: Question): Nearest {
  const { origin, matches, kinds, pages } = question;
  const wanted = pages * PLACES_PER_PAGE;
  const mostCells = pages * CELLS_PER_PAGE;
  const found: { place: PlaceSummary; km: number }[] = [];
  const visited: string[] = [];
  let ahead = [{ geohash: WORLD_CELL, km: 0 }];

  for (;;) {
    const [next, ...later] = ahead;
    const reachKm = next?.km ?? Infinity;
    const certain = found.filter(({ km }) => km < reachKm);
    const isDone = certain.length >= wanted || visited.length >= mostCells;
    const cell = next && !isDone ? held.get(next.geohash) : undefined;

    if (!cell) {
      const sorted = sortBy(certain, ({ km }) => km);
      // On the way down to the origin's own cell, its neighbours may not be needed.
      const toRead = isDone
        ? []
        : ahead.slice(0, reachKm > 0 ? CELLS_AHEAD : 1);
      return {
        places: sorted.slice(0, wanted).map(({ place }) => place),
        lookedKm: sorted[wanted]?.km ?? next?.km,
        needs: [...visited, ...toRead.map(({ geohash }) => geohash)],
      };
    }

    visited.push(cell.geohash);
    for (const place of cell.places.filter(matches)) {
      found.push({ place, km: distanceKm(origin, place) });
    }
    const inside = countsIn(cell, kinds).map(({ geohash }) => ({
      geohash,
      km: distanceToBoundsKm(origin, boundsOfGeohash(geohash)),
    }));
    ahead = sortBy([...inside, ...later], ({ km }) => km);
  }
}
