import type { LocationKind } from './location';

/** A region of a country. */
export interface Area {
  region: string;
  country: string;
  /** What else people write for either, such as "CO" and "USA". */
  shortNames: string[];
}

/**
 * A few thousand neighbouring keys, each with all that is known of its location.
 * It is kept as columns, which load several times faster than an object a row.
 */
export interface Piece {
  keys: string[];
  /** What a search scores that begins the key, and one that is the whole key. */
  points: number[];
  wholePoints: number[];
  names: string[];
  kinds: LocationKind[];
  lats: number[];
  lngs: number[];
  recordedM: (number | null)[];
  estimatedM: (number | null)[];
  areaNumbers: number[];
}

export interface Contents {
  /** The first key of each piece. */
  firstKeys: string[];
  areas: Area[];
}

/**
 * A sorted list of keys, cut into pieces so that a search loads only a few. A key
 * is a name in plain letters, or the position of a landmark with a recorded height.
 */
export interface LocationIndex extends Contents {
  piece(number: number): Piece;
}

/** The rows of a piece from `start`, and before `end`. */
export interface Rows {
  piece: Piece;
  start: number;
  end: number;
}

/** This bounds the work for one letter among the whole world's landmarks. */
const MOST_PIECES = 32;

export function positionKey(geohash: string): string {
  return `@${geohash}`;
}

/** The rows whose keys are from `first`, and before `limit`. */
export function rowsBetween(
  index: LocationIndex,
  first: string,
  limit: string,
): Rows[] {
  const firstPiece = Math.max(0, firstFrom(index.firstKeys, first) - 1);
  const count = firstFrom(index.firstKeys, limit) - firstPiece;
  return Array.from({ length: Math.min(count, MOST_PIECES) }, (_, later) => {
    const piece = index.piece(firstPiece + later);
    const start = firstFrom(piece.keys, first);
    return { piece, start, end: firstFrom(piece.keys, limit) };
  });
}

/** Where the first key that is not before this one lies. */
function firstFrom(keys: string[], key: string): number {
  let low = 0;
  let high = keys.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (cell(keys, middle) < key) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

export function cell<Value>(column: ArrayLike<Value>, row: number): Value {
  const value = column[row];
  if (value === undefined) {
    throw new Error('The location index is damaged.');
  }
  return value;
}
