import type { DocumentReference } from 'firebase-admin/firestore';
import { cellDocumentId } from '../../../domain/map/cellDocuments';
import { db } from '../firebase';

export const mapCells = db.collection('mapCells');

/**
 * An empty document for each cell that is split. A transaction reads these, which
 * seldom change, to find a place's cell. If it read the cells, which every change
 * writes, all transactions would queue for the world's.
 */
export const splitCells = db.collection('splitCells');

export function cellRef(geohash: string): DocumentReference {
  return mapCells.doc(cellDocumentId(geohash));
}

export function splitRef(geohash: string): DocumentReference {
  return splitCells.doc(cellDocumentId(geohash));
}
