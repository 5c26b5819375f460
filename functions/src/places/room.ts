import type { Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { MAX_PLACES_PER_AUTHOR } from '../../../domain/places/details';
import { db } from '../firebase';
import { recordsOf } from '../records';
import { placesOf } from './authors';
import { changePlace, type Change } from './store';

/** Longer than a function runs, so that only a killed one's claim lapses. */
const CLAIM_LAPSES_AFTER_MS = 120_000;

/**
 * Adds a place if its author has room for it. Each request first leaves a claim, and
 * counts the earlier claims as places. So requests that arrive together keep to the
 * limit without a lock, on which they would abort each other.
 */
export async function addWithinLimit(
  uid: string,
  id: string,
  add: Change,
): Promise<void> {
  const claim = recordsOf(uid, 'placeClaims').doc();
  const { writeTime } = await claim.create({});
  try {
    if ((await countUpTo(uid, writeTime)) > MAX_PLACES_PER_AUTHOR) {
      throw new HttpsError(
        'resource-exhausted',
        `You can share up to ${MAX_PLACES_PER_AUTHOR} places. Delete one to add another.`,
      );
    }
    await changePlace(id, (place, transaction, later) => {
      later(() => transaction.delete(claim));
      return add(place, transaction, later);
    });
  } catch (error) {
    await claim.delete();
    throw error;
  }
}

/** The author's places, and the claims made up to this time, all at one moment. */
function countUpTo(uid: string, claimedAt: Timestamp): Promise<number> {
  return db.runTransaction(
    async transaction => {
      const [claims, shared] = await Promise.all([
        transaction.get(recordsOf(uid, 'placeClaims')),
        transaction.get(placesOf(uid).count()),
      ]);
      const inLine = claims.docs.filter(
        ({ createTime }) =>
          createTime <= claimedAt &&
          claimedAt.toMillis() - createTime.toMillis() < CLAIM_LAPSES_AFTER_MS,
      );
      return shared.data().count + inLine.length;
    },
    { readOnly: true },
  );
}
