import type { Transaction } from 'firebase-admin/firestore';
import type { StoredPlace } from '../../domain/places/place';
import { db } from '../../functions/src/firebase';
import { planCellWrites } from '../../functions/src/map/cellWrites';
import { tidyCells } from '../../functions/src/map/tidyCells';
import {
  deletedPlaces,
  writePlace,
} from '../../functions/src/places/documents';
import { checkNamesakes } from '../../functions/src/places/names';
import { updateSearchEntry } from '../../functions/src/search/entries';

export const PLACES_PER_BATCH = 50;

export interface Batch {
  transaction: Transaction;
  /** Rejects a duplicate, and then leaves it out of the batch. */
  change(before?: StoredPlace, after?: StoredPlace): Promise<void>;
}

interface Change {
  before?: StoredPlace;
  after?: StoredPlace;
  writeNames: () => void;
}

/** Like `changePlace` for many places, with each of the map's cells written once. */
export async function inOneBatch<Result>(
  plan: (batch: Batch) => Promise<Result>,
): Promise<Result> {
  const done = await db.runTransaction(async transaction => {
    const changes: Change[] = [];
    const result = await plan({
      transaction,
      async change(before, after) {
        const writeNames = await checkNamesakes(transaction, before, after);
        changes.push({ before, after, writeNames });
      },
    });
    const cells = await planCellWrites(transaction, changes);
    cells.write();
    await Promise.all(changes.map(change => write(transaction, change)));
    return { result, resized: cells.resized };
  });
  await tidyCells(done.resized);
  return done.result;
}

async function write(
  transaction: Transaction,
  { before, after, writeNames }: Change,
): Promise<void> {
  writeNames();
  updateSearchEntry(transaction, before, after);
  await writePlace(transaction, before, after);
  // What the operator takes back can be imported again, unless moderation had hidden it.
  if (before?.state === 'visible' && !after) {
    transaction.delete(deletedPlaces.doc(before.id));
  }
}
