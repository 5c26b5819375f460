import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { readAllowance } from '../allowance';
import { db } from '../firebase';
import { changePlacesOf, displayNameOf, placesOf } from './authors';
import { isSuspended } from './suspensions';

const RENAMING_LIMIT_SEC = 540;

/** The members whose places wait for their new name, by uid. */
export const waitingRenames = db.collection('waitingRenames');

export const renameAuthor = onDocumentWritten(
  { document: 'users/{uid}', retry: true, timeoutSeconds: RENAMING_LIMIT_SEC },
  async ({ data, params: { uid } }) => {
    const name = data?.after.get('displayName');
    if (name && name !== data?.before.get('displayName')) {
      await showNameOnPlaces(uid);
    }
  },
);

export const finishRenames = onSchedule(
  {
    schedule: 'every day 00:05',
    timeZone: 'UTC',
    timeoutSeconds: RENAMING_LIMIT_SEC,
  },
  async () => {
    for (const waiting of await waitingRenames.listDocuments()) {
      await showNameOnPlaces(waiting.id);
      if (!(await showsAnotherName(waiting.id))) {
        await waiting.delete();
      }
    }
  },
);

/**
 * A profile is edited offline, so a name can't be refused. Past the day's
 * allowance, or under a suspension, it waits before it reaches the places.
 */
async function showNameOnPlaces(uid: string): Promise<void> {
  if (!(await showsAnotherName(uid))) {
    return;
  }
  if ((await isSuspended(uid)) || !(await takeRename(uid))) {
    await waitingRenames.doc(uid).set({});
    return;
  }
  // Events come in any order, so the name is read again.
  await changePlacesOf(uid, async (place, transaction) =>
    place?.authorId === uid
      ? { ...place, authorName: await displayNameOf(uid, transaction) }
      : place,
  );
}

async function showsAnotherName(uid: string): Promise<boolean> {
  const name = await displayNameOf(uid);
  if (!name) {
    return false;
  }
  const [all, named] = await Promise.all([
    placesOf(uid).count().get(),
    placesOf(uid).where('authorName', '==', name).count().get(),
  ]);
  return named.data().count < all.data().count;
}

function takeRename(uid: string): Promise<boolean> {
  return db.runTransaction(async transaction => {
    const allowance = await readAllowance(transaction, uid, 'renames');
    if (!allowance.isUsedUp) {
      allowance.spend();
    }
    return !allowance.isUsedUp;
  });
}
