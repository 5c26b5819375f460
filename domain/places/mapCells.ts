import type { GeohashRange } from 'geofire-common';
import { sumBy } from '../lists';
import { rangeOf } from './geohash';
import { PLACE_KINDS, type PlaceKind, type Position } from './place';

/** The geohash length of the smallest counted cell, about 1.2 km by 0.6 km. */
export const FINEST_CELL = 6;

/** Sums are whole millionths of a degree, so that a removal undoes an addition exactly. */
const STEPS_PER_DEGREE = 1e6;

export interface Tally {
  count: number;
  latSum: number;
  lngSum: number;
}
export type Tallies = Partial<Record<PlaceKind, Tally>>;

/** `mapCells/{id}`: the visible places in each child of one geohash. */
export interface CellDocument {
  children: Record<string, Tallies>;
}

/** One geohash that holds places. */
export interface Cell {
  geohash: string;
  /** Of all kinds. */
  count: number;
  tallies: Tallies;
  /** It takes in the empty cells up to its neighbours, so that their ranges touch. */
  range: GeohashRange;
}

/** Some places of one cell, at their mean position. */
export interface CellCount extends Position {
  geohash: string;
  count: number;
}

/** Gives the children, that hold places, of these geohashes. */
export type ReadChildren = (parents: string[]) => Promise<Cell[]>;

export function cellDocumentId(geohash: string): string {
  return geohash === '' ? 'world' : geohash;
}

/** The geohashes whose documents count this one, from the world's ('') down. */
export function parentsOf(geohash: string): string[] {
  return Array.from({ length: FINEST_CELL }, (_, length) =>
    geohash.slice(0, length),
  );
}

export function tallyOf({ lat, lng }: Position): Tally {
  return {
    count: 1,
    latSum: Math.round(lat * STEPS_PER_DEGREE),
    lngSum: Math.round(lng * STEPS_PER_DEGREE),
  };
}

export function cellsIn({ children }: CellDocument): Cell[] {
  const cells = Object.entries(children)
    .map(([geohash, tallies]) => ({
      geohash,
      tallies,
      count: sumBy(Object.values(tallies), tally => tally.count),
    }))
    .filter(cell => cell.count > 0)
    .sort((one, other) => (one.geohash < other.geohash ? -1 : 1));

  return cells.map((cell, index) => {
    const [first, end] = rangeOf(cell.geohash.slice(0, -1));
    const start = index === 0 ? first : cell.geohash;
    return { ...cell, range: [start, cells[index + 1]?.geohash ?? end] };
  });
}

export function totalOf(counted: readonly { count: number }[]): number {
  return sumBy(counted, ({ count }) => count);
}

/** With a count of 0, the position means nothing. */
export function countKinds(
  { geohash, tallies }: Cell,
  kinds: readonly PlaceKind[] = PLACE_KINDS,
): CellCount {
  const chosen = kinds.flatMap(kind => tallies[kind] ?? []);
  const count = totalOf(chosen);
  return {
    geohash,
    count,
    lat: sumBy(chosen, tally => tally.latSum) / count / STEPS_PER_DEGREE,
    lng: sumBy(chosen, tally => tally.lngSum) / count / STEPS_PER_DEGREE,
  };
}
