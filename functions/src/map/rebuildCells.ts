import { isDeepStrictEqual } from 'node:util';
import type { CollectionReference } from 'firebase-admin/firestore';
import { inChunks } from '../../../domain/lists';
import {
  cellDocumentId,
  toCellDocument,
} from '../../../domain/map/cellDocuments';
import { cellsOf } from '../../../domain/map/cells';
import type { Place } from '../../../domain/places/place';
import { db } from '../firebase';
import { places } from '../places/documents';
import { mapCells, splitCells } from './cellStore';

const CELLS_AT_ONCE = 40;

/**
 * Makes the map's cells from the places. A member may change a place meanwhile,
 * so it goes on until a whole pass finds nothing to correct.
 */
export async function rebuildCells(): Promise<void> {
  const { docs } = await places.where('state', '==', 'visible').get();
  const cells = cellsOf(docs.map(place => place.data() as Place)).map(
    cell => [cellDocumentId(cell.geohash), toCellDocument(cell)] as const,
  );
  const split = cells.filter(([, document]) => document.children);

  const corrections =
    (await correct(splitCells, new Map(split.map(([id]) => [id, {}])))) +
    (await correct(mapCells, new Map(cells)));
  if (corrections > 0) {
    await rebuildCells();
  }
}

/** Leaves exactly these documents in the collection. Tells how many were wrong. */
async function correct(
  collection: CollectionReference,
  wanted: Map<string, object>,
): Promise<number> {
  const { docs } = await collection.get();
  const stored = new Map(docs.map(document => [document.id, document.data()]));
  const wrong = [...new Set([...wanted.keys(), ...stored.keys()])].filter(
    id => !isDeepStrictEqual(stored.get(id), wanted.get(id)),
  );

  for (const some of inChunks(wrong, CELLS_AT_ONCE)) {
    const batch = db.batch();
    for (const id of some) {
      const fields = wanted.get(id);
      if (fields) {
        batch.set(collection.doc(id), fields);
      } else {
        batch.delete(collection.doc(id));
      }
    }
    await batch.commit();
  }
  return wrong.length;
}
