import { FirebaseAuthError } from 'firebase-admin/auth';
import { logger } from 'firebase-functions/logger';
import type { PlaceFate } from '../../../domain/account/deletion';
import type { Instant } from '../../../domain/calendar/days';
import { deleteReplyReportsOf } from '../assistant/replyReports';
import { auth, db } from '../firebase';
import { deleteSessionPhotosOf } from '../photos/store';
import { eraseMapDataOf } from '../places/memberData';
import { deletions, profileOf, readAll } from '../records';

/** A token lasts an hour. The rest is for a request that it began just in time. */
const LAST_TOKEN_MS = 75 * 60_000;

interface Deletion {
  /** The member's uid. */
  id: string;
  places: PlaceFate;
  signInEndedAt?: Instant;
}

/** It can be repeated, and the first choice for the places stands. */
export async function acceptDeletion(
  uid: string,
  places: PlaceFate,
): Promise<void> {
  await db.runTransaction(async transaction => {
    const entry = await transaction.get(deletions.doc(uid));
    if (!entry.exists) {
      transaction.create(entry.ref, { places, requestedAt: Date.now() });
    }
  });
  await endSignIn(uid);
}

export async function isAccountDeleted(uid: string): Promise<boolean> {
  const [user, deletion] = await Promise.all([
    auth.getUser(uid).catch(allowMissingUser),
    deletions.doc(uid).get(),
  ]);
  return !user || deletion.exists;
}

/** Each step can be repeated, so an erasure that was cut short is run again. */
export async function eraseData(uid: string, places: PlaceFate): Promise<void> {
  await Promise.all([
    db.recursiveDelete(profileOf(uid)),
    deleteSessionPhotosOf(uid),
    deleteReplyReportsOf(uid),
  ]);
  await eraseMapDataOf(uid, places);
}

export async function finishDeletions(): Promise<void> {
  for (const deletion of await readAll<Deletion>(deletions)) {
    // One account that fails must not hold up the others.
    await finishDeletion(deletion).catch(error =>
      logger.error('An account’s erasure did not finish.', error),
    );
  }
}

async function finishDeletion({
  id: uid,
  places,
  signInEndedAt,
}: Deletion): Promise<void> {
  const endedAt = signInEndedAt ?? (await endSignIn(uid));
  const hasLastTokenLapsed = Date.now() > endedAt + LAST_TOKEN_MS;
  await eraseData(uid, places);
  if (hasLastTokenLapsed) {
    await deletions.doc(uid).delete();
  }
}

async function endSignIn(uid: string): Promise<Instant> {
  await auth.deleteUser(uid).catch(allowMissingUser);
  const signInEndedAt = Date.now();
  await deletions.doc(uid).update({ signInEndedAt });
  return signInEndedAt;
}

function allowMissingUser(error: unknown): undefined {
  if (error instanceof FirebaseAuthError && error.hasCode('user-not-found')) {
    return undefined;
  }
  throw error;
}
