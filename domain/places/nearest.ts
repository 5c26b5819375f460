import { geohashForLocation } from 'geofire-common';
import { maxBy, sortBy } from '../lists';
import { boundsOfGeohash } from './geohash';
import { distanceKm, distanceToBoundsKm } from './geometry';
import {
  countKinds,
  FINEST_CELL,
  parentsOf,
  totalOf,
  type Cell,
  type ReadChildren,
} from './mapCells';
import type { Place, Position } from './place';

export const PLACES_PER_PAGE = 40;
/** Cells are fetched whole, so a search may read this many places more than it wants. */
export const SPARE_PLACES = 20;
const MOST_ROUNDS = 6;
const SPLITS_PER_ROUND = 8;

/**
 * The cells that hold the nearest places, however far away those are. Each round
 * splits the fullest cells within reach, until few enough places are left in them.
 */
export async function cellsNearest(
  origin: Position,
  wanted: number,
  readChildren: ReadChildren,
): Promise<Cell[]> {
  const budget = wanted + SPARE_PLACES;
  let known: Cell[] = [];
  let inReach: Cell[] = [];
  let toSplit = parentsOf(geohashForLocation([origin.lat, origin.lng]));

  for (let round = 0; round <= MOST_ROUNDS && toSplit.length > 0; round += 1) {
    const split = new Set(toSplit);
    known = [...known, ...(await readChildren(toSplit))].filter(
      cell => !split.has(cell.geohash),
    );
    inReach = cellsInReach(known, origin, wanted);
    toSplit = totalOf(inReach) > budget ? fullestToSplit(inReach) : [];
  }
  return firstHolding(inReach, budget);
}

/** Nearest first: every cell that comes as close as the last wanted place. */
function cellsInReach(cells: Cell[], origin: Position, wanted: number): Cell[] {
  const kmTo = (cell: Cell): number => distanceKm(origin, countKinds(cell));
  const sorted = sortBy(cells, kmTo);
  const nearest = firstHolding(sorted, wanted);
  const reachKm = Math.max(...nearest.map(kmTo));
  return sorted.filter(
    cell =>
      nearest.includes(cell) ||
      distanceToBoundsKm(origin, boundsOfGeohash(cell.geohash)) <= reachKm,
  );
}

function firstHolding(cells: Cell[], places: number): Cell[] {
  const taken: Cell[] = [];
  for (const cell of cells) {
    if (totalOf(taken) >= places) {
      break;
    }
    taken.push(cell);
  }
  return taken;
}

function fullestToSplit(cells: Cell[]): string[] {
  return sortBy(cells, cell => -cell.count)
    .filter(cell => cell.count > 1 && cell.geohash.length < FINEST_CELL)
    .slice(0, SPLITS_PER_ROUND)
    .map(cell => cell.geohash);
}

/** About 40 km by 20 km. */
const REGION_CELL = 4;

/** The middle of the region with the most places, unless the map is empty. */
export async function busiestRegion(
  readChildren: ReadChildren,
  within = '',
): Promise<Position | undefined> {
  const busiest = maxBy(await readChildren([within]), cell => cell.count);
  return busiest && busiest.geohash.length < REGION_CELL
    ? busiestRegion(readChildren, busiest.geohash)
    : busiest && countKinds(busiest);
}

const NEARBY_KM = 50;

export function byDistance(places: Place[], origin: Position): Place[] {
  const measured = places.map(place => ({
    place,
    km: distanceKm(origin, place),
  }));
  return sortBy(measured, ({ km }) => km).map(({ place }) => place);
}

export function isNearby(origin: Position, place: Position): boolean {
  return distanceKm(origin, place) <= NEARBY_KM;
}

/** Those that are nearby or, if none is, all of them. */
export function nearbyOrAll(places: Place[], origin: Position): Place[] {
  const nearby = places.filter(place => isNearby(origin, place));
  return nearby.length > 0 ? nearby : places;
}
