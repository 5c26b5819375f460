import type {
  DocumentReference,
  DocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { inChunks } from '../../../domain/lists';
import { authorKeyOf } from '../../../domain/places/authorKey';
import type { Place, StoredPlace } from '../../../domain/places/place';
import { queueListOf } from '../../../domain/places/queue';
import { db } from '../firebase';
import { deletePhotos } from '../photos/store';
import { updateTakedown } from './takedowns';

// Rules can't hide a field, so a place is two documents with the same id.

export const places = db.collection('places');
export const privatePlaces = db.collection('privatePlaces');
/** Ids are never used again, or a new place would inherit saves and sessions. */
export const deletedPlaces = db.collection('deletedPlaces');
export const reports = db.collection('reports');

/** The database, or a transaction. */
interface Reader {
  getAll(...documents: DocumentReference[]): Promise<DocumentSnapshot[]>;
}

export async function readPlaces(
  reader: Reader,
  ids: string[],
): Promise<(StoredPlace | undefined)[]> {
  if (ids.length === 0) {
    return [];
  }
  const parts = await reader.getAll(
    ...ids.flatMap(id => [places.doc(id), privatePlaces.doc(id)]),
  );
  return inChunks(parts, 2).map(([shown, kept]) =>
    shown?.exists
      ? withAuthorKey({ ...shown.data(), ...kept?.get('place') })
      : undefined,
  );
}

/** A place of release 1.0.0 has none, and may be written before it is upgraded. */
function withAuthorKey(place: StoredPlace): StoredPlace {
  return place.authorId
    ? { ...place, authorKey: authorKeyOf(place.authorId) }
    : place;
}

/** Stores or erases the place itself. The caller updates what is derived from it. */
export async function writePlace(
  transaction: Transaction,
  before: StoredPlace | undefined,
  after: StoredPlace | undefined,
): Promise<void> {
  if (after) {
    const { shown, kept } = splitPlace(withRevision(before, after));
    transaction.set(places.doc(after.id), shown);
    transaction.set(privatePlaces.doc(after.id), {
      place: kept,
      queueList: queueListOf(after),
    });
    updateTakedown(transaction, before, after);
  } else if (before) {
    await erase(transaction, before);
  }
}

export function splitPlace({
  authorId,
  reportCount,
  decisionCount,
  createdAt,
  updatedAt,
  ...shown
}: StoredPlace): { shown: Place; kept: Omit<StoredPlace, keyof Place> } {
  return {
    shown,
    kept: { authorId, reportCount, decisionCount, createdAt, updatedAt },
  };
}

function withRevision(
  before: StoredPlace | undefined,
  after: StoredPlace,
): StoredPlace {
  // As JSON, a field that is undefined is the same as one that is absent.
  const contentOf = (place: StoredPlace): unknown =>
    JSON.parse(
      JSON.stringify({ ...splitPlace(place).shown, saves: 0, revision: 0 }),
    );
  return !before || isDeepStrictEqual(contentOf(before), contentOf(after))
    ? after
    : { ...after, revision: (before.revision ?? 0) + 1 };
}

async function erase(
  transaction: Transaction,
  { id, photoIds }: Place,
): Promise<void> {
  // A report that arrives after this query is removed by its own trigger.
  const made = await reports.where('placeId', '==', id).get();
  made.forEach(report => transaction.delete(report.ref));
  deletePhotos(transaction, photoIds);
  transaction.delete(places.doc(id));
  transaction.delete(privatePlaces.doc(id));
  transaction.set(deletedPlaces.doc(id), {});
}
