import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import type { StoredPlace } from '../../../domain/places/place';
import { db } from '../firebase';
import { planCellWrites } from '../map/cellWrites';
import { tidyCells } from '../map/tidyCells';
import { updateSearchEntry } from '../search/entries';
import { deletedPlaces, readPlaces, writePlace } from './documents';
import { checkNamesakes } from './names';

export class PlaceGoneError extends HttpsError {
  constructor() {
    super('not-found', 'This place has been deleted.');
  }
}

type Write = () => unknown;

/**
 * Gives the place as it should be: the same object to leave it, nothing to delete
 * it. Firestore wants every read first, so any write of its own goes in `later`.
 */
export type Change = (
  place: StoredPlace | undefined,
  transaction: Transaction,
  later: (write: Write) => void,
) => StoredPlace | undefined | Promise<StoredPlace | undefined>;

export async function findPlace(id: string): Promise<StoredPlace | undefined> {
  const [place] = await readPlaces(db, [id]);
  return place;
}

/**
 * The only way that a place is added, changed or deleted. The map's cells, the
 * duplicate check and search follow in the same transaction.
 */
export async function changePlace(id: string, change: Change): Promise<void> {
  const resized = await db.runTransaction(async transaction => {
    const writes: Write[] = [];
    const [before] = await readPlaces(transaction, [id]);
    const after = await change(before, transaction, write =>
      writes.push(write),
    );
    if (after === before) {
      return [];
    }
    if (!before && (await transaction.get(deletedPlaces.doc(id))).exists) {
      throw new PlaceGoneError();
    }
    const writeNames = await checkNamesakes(transaction, before, after);
    const cells = await planCellWrites(transaction, [{ before, after }]);

    for (const write of writes) {
      await write();
    }
    writeNames();
    cells.write();
    updateSearchEntry(transaction, before, after);
    await writePlace(transaction, before, after);
    return cells.resized;
  });
  await tidyCells(resized);
}
