import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { packSummary } from '../../../domain/map/cellDocuments';
import { addToCounts, emptyCell, type Cell } from '../../../domain/map/cells';
import { geohashOf, parentsOf } from '../../../domain/map/geohash';
import type { Place } from '../../../domain/places/place';
import { cellRef, splitRef } from './cellStore';

export interface PlaceChange {
  before?: Place;
  after?: Place;
}

export interface CellWrites {
  /** Adds to the transaction one write for each cell that changes. */
  write(): void;
  /** The cells that gain or lose a place. Give them to `tidyCells` after the commit. */
  resized: string[];
}

/** A place's summary entering the map, or leaving it. */
interface Move {
  place: Place;
  sign: 1 | -1;
  changesCounts: boolean;
}

const COUNTED_FIELDS = ['state', 'kind', 'lat', 'lng'] as const;

/** This reads, so call it before the transaction's first write. */
export async function planCellWrites(
  transaction: Transaction,
  changes: PlaceChange[],
): Promise<CellWrites> {
  const summaries = new Map<string, Record<string, string | FieldValue>>();
  const counts = new Map<string, Cell>();
  const resized = new Set<string>();

  const located = await findCells(transaction, changes.flatMap(movesOf));
  for (const { geohash, place, sign, changesCounts } of located) {
    summaries.set(geohash, {
      ...summaries.get(geohash),
      [place.id]: sign > 0 ? packSummary(place) : FieldValue.delete(),
    });
    if (changesCounts) {
      resized.add(geohash);
      for (const parent of parentsOf(geohash)) {
        const cell = counts.get(parent) ?? emptyCell(parent);
        addToCounts(cell, place, sign);
        counts.set(parent, cell);
      }
    }
  }

  function write(): void {
    for (const [geohash, places] of summaries) {
      transaction.set(cellRef(geohash), { places }, { merge: true });
    }
    for (const [geohash, cell] of counts) {
      const children = asIncrements(cell.children);
      transaction.set(cellRef(geohash), { children }, { merge: true });
    }
  }

  return { write, resized: [...resized] };
}

function movesOf({ before, after }: PlaceChange): Move[] {
  const [was, is] = [before, after].map(place =>
    place?.state === 'visible' ? place : undefined,
  );
  if (was && is && packSummary(was) === packSummary(is)) {
    return [];
  }
  const changesCounts = COUNTED_FIELDS.some(key => was?.[key] !== is?.[key]);
  const leaving: Move[] = was ? [{ place: was, sign: -1, changesCounts }] : [];
  const entering: Move[] = is ? [{ place: is, sign: 1, changesCounts }] : [];
  return [...leaving, ...entering];
}

/** Gives each move the cell that lists its place: the first one that is not split. */
async function findCells(
  transaction: Transaction,
  moves: Move[],
  length = 0,
): Promise<(Move & { geohash: string })[]> {
  if (moves.length === 0) {
    return [];
  }
  const located = moves.map(move => ({
    ...move,
    geohash: geohashOf(move.place, length),
  }));
  const geohashes = [...new Set(located.map(move => move.geohash))];
  const marks = await transaction.getAll(...geohashes.map(splitRef));
  const split = new Set(geohashes.filter((_, index) => marks[index]?.exists));
  const deeper = located.filter(move => split.has(move.geohash));
  return [
    ...located.filter(move => !split.has(move.geohash)),
    ...(await findCells(transaction, deeper, length + 1)),
  ];
}

function asIncrements(amounts: object): object {
  return Object.fromEntries(
    Object.entries(amounts).map(([key, amount]) => [
      key,
      typeof amount === 'number'
        ? FieldValue.increment(amount)
        : asIncrements(amount),
    ]),
  );
}
