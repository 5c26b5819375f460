import {
  FieldPath,
  FieldValue,
  GrpcStatus,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';
import { sortBy } from '../../../domain/lists';
import {
  fromCellDocument,
  toCellDocument,
} from '../../../domain/map/cellDocuments';
import {
  cellsOf,
  mustBeSplit,
  placeCountOf,
  WORLD_CELL,
  type Cell,
} from '../../../domain/map/cells';
import { parentsOf } from '../../../domain/map/geohash';
import { db } from '../firebase';
import { cellRef, splitRef } from './cellStore';

/** Another change reached the cell first. */
const OVERTAKEN = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

/**
 * Splits the cells that have filled, joins those that fit in one again, and removes
 * those that have emptied. The map is exact before this as well as after it.
 */
export async function tidyCells(resized: string[]): Promise<void> {
  const affected = new Set([...resized.flatMap(parentsOf), ...resized]);
  if (affected.size === 0) {
    return;
  }
  const widestFirst = sortBy([...affected], geohash => geohash.length);
  const stored = await db.getAll(...widestFirst.map(cellRef));
  const redrawn: string[] = [];

  for (const document of stored.filter(isUntidy)) {
    const { geohash } = toCell(document);
    if (!redrawn.some(wider => geohash.startsWith(wider))) {
      redrawn.push(geohash);
      if (!(await redraw(document))) {
        return tidyCells(resized);
      }
    }
  }
}

function isUntidy(document: DocumentSnapshot): boolean {
  const cell = toCell(document);
  const count = placeCountOf(cell);
  const isSplit = document.get('children') !== undefined;
  return (
    document.exists &&
    (count === 0 || isSplit !== mustBeSplit(cell.geohash, count))
  );
}

/** Replaces a cell and all inside it, unless one of them changed since it was read. */
async function redraw(top: DocumentSnapshot): Promise<boolean> {
  const { geohash } = toCell(top);
  const stored = await withAllInside([top]);
  const places = stored.flatMap(document => toCell(document).places);

  const batch = db.batch();
  for (const document of stored) {
    batch.delete(document.ref, { lastUpdateTime: document.updateTime });
    batch.delete(splitRef(toCell(document).geohash));
  }
  for (const cell of cellsOf(places, geohash)) {
    const document = toCellDocument(cell);
    batch.set(cellRef(cell.geohash), document);
    if (document.children) {
      batch.set(splitRef(cell.geohash), {});
    }
  }
  if (places.length === 0 && geohash !== WORLD_CELL) {
    const itsCounts = new FieldPath('children', geohash);
    batch.update(cellRef(geohash.slice(0, -1)), itsCounts, FieldValue.delete());
  }

  return batch.commit().then(
    () => true,
    error => (OVERTAKEN.includes(error.code) ? false : Promise.reject(error)),
  );
}

async function withAllInside(
  documents: DocumentSnapshot[],
): Promise<DocumentSnapshot[]> {
  const inside = documents.flatMap(one => Object.keys(toCell(one).children));
  if (inside.length === 0) {
    return documents;
  }
  const children = await db.getAll(...inside.map(cellRef));
  const present = children.filter(child => child.exists);
  return [...documents, ...(await withAllInside(present))];
}

function toCell(document: DocumentSnapshot): Cell {
  return fromCellDocument(document.id, document.data());
}
