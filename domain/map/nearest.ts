import { sortBy } from '../lists';
import { distanceKm, distanceToBoundsKm } from '../places/geometry';
import type { PlaceKind, Position } from '../places/place';
import { countsIn, WORLD_CELL, type Answer, type HeldCells } from './cells';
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
  /** If anything matches within this distance, the walk goes no further. */
  enoughKm?: number;
}

export interface Nearest extends Answer {
  /** Nearest first, with none left out between them. */
  places: PlaceSummary[];
  /** Every match closer than this is listed. Absent if every match on earth is. */
  lookedKm?: number;
}

interface Found {
  place: PlaceSummary;
  km: number;
}

/** Walks outward from the origin through the cells that are held, filtering as it goes. */
export function findNearest(held: HeldCells, question: Question): Nearest {
  const { origin, matches, kinds, pages } = question;
  const visited: string[] = [];
  let found: Found[] = [];
  let ahead = [{ geohash: WORLD_CELL, km: 0 }];

  for (;;) {
    const listed = worthListing(found, question);
    const toRead = ahead
      .filter(({ km }) => km <= listed.withinKm)
      .slice(0, Math.min(CELLS_AHEAD, pages * CELLS_PER_PAGE - visited.length));
    const cell = toRead[0] && held.get(toRead[0].geohash);

    if (!cell) {
      const reachKm = ahead[0]?.km ?? Infinity;
      const certain = listed.found.filter(({ km }) => km < reachKm);
      const lookedKm = Math.min(reachKm, found[certain.length]?.km ?? Infinity);
      // On the way down to the origin's own cell, its neighbours may not be needed.
      const next = reachKm === 0 ? toRead.slice(0, 1) : toRead;
      return {
        places: certain.map(({ place }) => place),
        lookedKm: lookedKm < Infinity ? lookedKm : undefined,
        needs: [...visited, ...next.map(({ geohash }) => geohash)],
      };
    }

    const places = cell.places
      .filter(matches)
      .map(place => ({ place, km: distanceKm(origin, place) }));
    const inside = countsIn(cell, kinds).map(({ geohash }) => ({
      geohash,
      km: distanceToBoundsKm(origin, boundsOfGeohash(geohash)),
    }));
    visited.push(cell.geohash);
    found = sortBy([...found, ...places], ({ km }) => km);
    ahead = sortBy([...inside, ...ahead.slice(1)], ({ km }) => km);
  }
}

/** What would be listed now, and how near another match must be to change that. */
function worthListing(
  nearestFirst: Found[],
  { pages, enoughKm = Infinity }: Question,
): { found: Found[]; withinKm: number } {
  const wanted = pages * PLACES_PER_PAGE;
  const hasEnough = nearestFirst.some(({ km }) => km <= enoughKm);
  const limitKm = hasEnough ? enoughKm : Infinity;
  const found = nearestFirst.slice(0, wanted).filter(({ km }) => km <= limitKm);
  return { found, withinKm: found[wanted - 1]?.km ?? limitKm };
}
