import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import {
  cellDocumentId,
  parentsOf,
  tallyOf,
} from '../../../domain/places/mapCells';
import type { Place } from '../../../domain/places/place';
import { db } from '../firebase';

/**
 * Keeps the map's counts in step with one change to a place. It only writes, so
 * that transactions do not queue for the cells that all places share.
 */
export function updateCellCounts(
  transaction: Transaction,
  before: Place | undefined,
  after: Place | undefined,
): void {
  const countsAlike = COUNTED_FIELDS.every(
    field => before?.[field] === after?.[field],
  );
  if (countsAlike) {
    return;
  }
  if (before?.state === 'visible') {
    addToCells(transaction, before, -1);
  }
  if (after?.state === 'visible') {
    addToCells(transaction, after, 1);
  }
}

const COUNTED_FIELDS = ['state', 'kind', 'lat', 'lng'] as const;

function addToCells(
  transaction: Transaction,
  place: Place,
  sign: 1 | -1,
): void {
  const { latSum, lngSum } = tallyOf(place);
  const change = {
    count: FieldValue.increment(sign),
    latSum: FieldValue.increment(sign * latSum),
    lngSum: FieldValue.increment(sign * lngSum),
  };
  for (const parent of parentsOf(place.geohash)) {
    const child = place.geohash.slice(0, parent.length + 1);
    transaction.set(
      db.collection('mapCells').doc(cellDocumentId(parent)),
      { children: { [child]: { [place.kind]: change } } },
      { merge: true },
    );
  }
}
