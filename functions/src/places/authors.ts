import type { Query, Transaction } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { inChunks } from '../../../domain/lists';
import { isHiddenBy } from '../../../domain/places/moderation';
import { db } from '../firebase';
import { profileOf } from '../records';
import { changePlace, type Change } from './store';

const CHANGES_AT_ONCE = 10;

export function placesOf(uid: string): Query {
  return db.collection('places').where('authorId', '==', uid);
}

export async function displayNameOf(
  uid: string,
  transaction: Transaction,
): Promise<string | undefined> {
  const profile = await transaction.get(profileOf(uid));
  return profile.get('displayName');
}

export const renameAuthor = onDocumentWritten(
  { document: 'users/{uid}', retry: true },
  async ({ data, params: { uid } }) => {
    const name = data?.after.get('displayName');
    if (!name || name === data?.before.get('displayName')) {
      return;
    }
    // Events come in any order, so the name is read again.
    await changePlacesOf(uid, async (place, transaction) =>
      place?.authorId === uid
        ? { ...place, authorName: await displayNameOf(uid, transaction) }
        : place,
    );
  },
);

export function deletePlacesOf(uid: string): Promise<void> {
  return changePlacesOf(uid, () => undefined);
}

/** A place that its author hid is deleted, since nobody could show it again. */
export function anonymizePlacesOf(uid: string): Promise<void> {
  return changePlacesOf(uid, place =>
    place && !isHiddenBy(place, 'author')
      ? { ...place, authorId: undefined, authorName: undefined }
      : undefined,
  );
}

async function changePlacesOf(uid: string, change: Change): Promise<void> {
  const authored = await placesOf(uid).select().get();
  for (const some of inChunks(authored.docs, CHANGES_AT_ONCE)) {
    await Promise.all(some.map(({ id }) => changePlace(id, change)));
  }
}
