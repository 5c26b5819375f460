import { sumBy } from '../lists';
import { PLACE_KINDS, type PlaceKind, type Position } from '../places/place';
import { geohashOf } from './geohash';
import { eachOnce, type PlaceSummary } from './summary';

export const WORLD_CELL = '';
export const MOST_PLACES_IN_CELL = 200;
/** A geohash of this length is about 5 m wide, and is never split. */
const FINEST_CELL = 9;

/** Sums are whole millionths of a degree, so that a removal undoes an addition exactly. */
const STEPS_PER_DEGREE = 1e6;

export interface Tally {
  count: number;
  latSum: number;
  lngSum: number;
}
export type Tallies = Partial<Record<PlaceKind, Tally>>;

/**
 * The visible places of one geohash. A cell lists them, unless they are too many.
 * Then it is split: it lists none, and counts those of each geohash inside it.
 */
export interface Cell {
  geohash: string;
  places: PlaceSummary[];
  /** By geohash. */
  children: Record<string, Tallies>;
}

/** The cells that have been read, by geohash. */
export type HeldCells = ReadonlyMap<string, Cell>;

/** What a walk over the cells that are held has found so far. */
export interface Answer {
  /** The cells that it rests on. It is final once they are all held. */
  needs: string[];
}

/** Some places of one cell, at their mean position. */
export interface CellCount extends Position {
  geohash: string;
  count: number;
  kinds: PlaceKind[];
}

export function emptyCell(geohash: string): Cell {
  return { geohash, places: [], children: {} };
}

/** All that a phone can show offline: what its cells list, and its whole places. */
export function knownPlaces(
  held: HeldCells,
  whole: readonly PlaceSummary[],
): PlaceSummary[] {
  const listed = [...held.values()].flatMap(cell => cell.places);
  return eachOnce([...listed, ...whole]);
}

/** For walking over places that did not come in cells, such as those kept offline. */
export function asOneCell(places: PlaceSummary[]): HeldCells {
  return new Map([[WORLD_CELL, { ...emptyCell(WORLD_CELL), places }]]);
}

export function mustBeSplit(geohash: string, placeCount: number): boolean {
  return placeCount > MOST_PLACES_IN_CELL && geohash.length < FINEST_CELL;
}

/** The cell that holds these places, and then all the cells inside it. */
export function cellsOf(
  places: readonly PlaceSummary[],
  geohash = WORLD_CELL,
): Cell[] {
  if (places.length === 0) {
    return [];
  }
  if (!mustBeSplit(geohash, places.length)) {
    return [{ geohash, places: [...places], children: {} }];
  }

  const cell = emptyCell(geohash);
  const byChild: Record<string, PlaceSummary[]> = {};
  for (const place of places) {
    (byChild[geohashOf(place, geohash.length + 1)] ??= []).push(place);
    addToCounts(cell, place, 1);
  }
  const inside = Object.entries(byChild).flatMap(([child, itsPlaces]) =>
    cellsOf(itsPlaces, child),
  );
  return [cell, ...inside];
}

export function addToCounts(
  { geohash, children }: Cell,
  place: PlaceSummary,
  sign: 1 | -1,
): void {
  const tallies = (children[geohashOf(place, geohash.length + 1)] ??= {});
  const tally = (tallies[place.kind] ??= { count: 0, latSum: 0, lngSum: 0 });
  tally.count += sign;
  tally.latSum += sign * Math.round(place.lat * STEPS_PER_DEGREE);
  tally.lngSum += sign * Math.round(place.lng * STEPS_PER_DEGREE);
}

/** The children that hold places of these kinds. */
export function countsIn(
  { children }: Cell,
  wanted: readonly PlaceKind[] = PLACE_KINDS,
): CellCount[] {
  return Object.entries(children).flatMap(([geohash, tallies]) => {
    const kinds = wanted.filter(kind => tallies[kind]?.count);
    const chosen = kinds.flatMap(kind => tallies[kind] ?? []);
    const count = totalOf(chosen);
    const steps = count * STEPS_PER_DEGREE;
    const lat = sumBy(chosen, tally => tally.latSum) / steps;
    const lng = sumBy(chosen, tally => tally.lngSum) / steps;
    return count > 0 ? { geohash, count, kinds, lat, lng } : [];
  });
}

export function placeCountOf(cell: Cell): number {
  return cell.places.length + totalOf(countsIn(cell));
}

export function totalOf(counted: readonly { count: number }[]): number {
  return sumBy(counted, ({ count }) => count);
}
