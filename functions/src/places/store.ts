import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import type { Place } from '../../../domain/places/place';
import { placeTerms } from '../../../domain/search/placeTerms';
import { db } from '../firebase';
import { deletePhotos } from '../photos/store';
import { updateCellCounts } from './cellCounts';
import { updateNamesakes } from './names';

export class PlaceGoneError extends HttpsError {
  constructor() {
    super('not-found', 'This place has been deleted.');
  }
}

/** Gives the place as it should be: the same object to leave it, nothing to delete it. */
export type Change = (
  place: Place | undefined,
  transaction: Transaction,
) => Place | undefined | Promise<Place | undefined>;

const places = db.collection('places');
/** Ids are never used again, or a new place would inherit saves and sessions. */
const deletedPlaces = db.collection('deletedPlaces');

export async function findPlace(id: string): Promise<Place | undefined> {
  return toPlace(await places.doc(id).get());
}

/**
 * The only way that a place is added, changed or deleted. The map's counts, the
 * duplicate check and the search terms follow in the same transaction.
 */
export function changePlace(id: string, change: Change): Promise<void> {
  return db.runTransaction(async transaction => {
    const before = toPlace(await transaction.get(places.doc(id)));
    const after = await change(before, transaction);
    if (after === before) {
      return;
    }
    if (!before && (await transaction.get(deletedPlaces.doc(id))).exists) {
      throw new PlaceGoneError();
    }
    await updateNamesakes(transaction, before, after);
    updateCellCounts(transaction, before, after);
    if (after) {
      const searchTerms = placeTerms(after);
      transaction.set(places.doc(id), { ...after, searchTerms });
    } else if (before) {
      await erase(transaction, before);
    }
  });
}

async function erase(
  transaction: Transaction,
  { id, photoIds }: Place,
): Promise<void> {
  // A report that arrives after this query is removed by its own trigger.
  const reports = await db
    .collection('reports')
    .where('placeId', '==', id)
    .get();
  reports.forEach(report => transaction.delete(report.ref));
  deletePhotos(transaction, photoIds);
  transaction.delete(places.doc(id));
  transaction.set(deletedPlaces.doc(id), {});
}

function toPlace(snapshot: DocumentSnapshot): Place | undefined {
  return snapshot.data() as Place | undefined;
}
