import {
  FieldValue,
  type CollectionReference,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import { inChunks } from '../../../domain/lists';
import type { Place } from '../../../domain/places/place';
import { db } from '../firebase';
import { asNamesake, listOf, placeNames, namesakesIn } from '../places/names';
import { placeSearch, searchEntryOf } from './entries';

const PLACES_AT_ONCE = 50;

const places = db.collection('places');

/** Makes search's entries and the lists of namesakes from the places. The app may stay in use. */
export async function rebuildSearch(): Promise<void> {
  const ids = new Set([
    ...(await idsIn(places)),
    ...(await idsIn(placeSearch)),
  ]);
  for (const some of inChunks([...ids], PLACES_AT_ONCE)) {
    await db.runTransaction(transaction => filePlaces(transaction, some));
  }
  for (const some of inChunks(await idsIn(placeNames), PLACES_AT_ONCE)) {
    await db.runTransaction(transaction => pruneLists(transaction, some));
  }
}

async function filePlaces(
  transaction: Transaction,
  ids: string[],
): Promise<void> {
  for (const stored of await readAll(transaction, places, ids)) {
    const place = stored.data() as Place | undefined;
    if (place?.state === 'visible') {
      transaction.set(placeSearch.doc(stored.id), searchEntryOf(place));
    } else {
      transaction.delete(placeSearch.doc(stored.id));
    }
    if (place) {
      const namesakes = FieldValue.arrayUnion(asNamesake(place));
      transaction.set(listOf(place), { places: namesakes }, { merge: true });
    }
    // Format 1 kept the terms in the place, where every phone downloaded them.
    if (stored.get('searchTerms')) {
      transaction.update(stored.ref, { searchTerms: FieldValue.delete() });
    }
  }
}

/** Format 1 listed "Roof 7a+" among the namesakes of "Roof 7a". */
async function pruneLists(
  transaction: Transaction,
  ids: string[],
): Promise<void> {
  const lists = await readAll(transaction, placeNames, ids);
  const listedIds = lists.flatMap(namesakesIn).map(({ id }) => id);
  const listed = await readAll(transaction, places, listedIds);
  const rightList = new Map(
    listed
      .filter(stored => stored.exists)
      .map(stored => [stored.id, listOf(stored.data() as Place).id]),
  );

  for (const list of lists) {
    const kept = namesakesIn(list).filter(
      ({ id }) => rightList.get(id) === list.id,
    );
    if (kept.length === 0) {
      transaction.delete(list.ref);
    } else if (kept.length < namesakesIn(list).length) {
      transaction.set(list.ref, { places: kept });
    }
  }
}

async function idsIn(collection: CollectionReference): Promise<string[]> {
  const { docs } = await collection.select().get();
  return docs.map(({ id }) => id);
}

async function readAll(
  transaction: Transaction,
  collection: CollectionReference,
  ids: string[],
): Promise<DocumentSnapshot[]> {
  return ids.length > 0
    ? transaction.getAll(...ids.map(id => collection.doc(id)))
    : [];
}
