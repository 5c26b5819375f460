import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { db } from '../firebase';
import { toJpegs } from './jpegs';
import { createPhoto, deletePhotos, findSessionPhotoIds } from './store';

/** A session lists its photos before they arrive, and the rules hold it to four. */
export async function addSessionPhoto(
  {
    id,
    ownerId,
    sessionId,
  }: { id: string; ownerId: string; sessionId: string },
  upload: Buffer,
): Promise<void> {
  const jpegs = await toJpegs(upload);

  await db.runTransaction(async transaction => {
    const listed = await listedPhotoIds(transaction, ownerId, sessionId);
    if (!listed.includes(id)) {
      throw new HttpsError(
        'not-found',
        'None of your sessions has this photo.',
      );
    }
    const stored = await findSessionPhotoIds(transaction, ownerId, sessionId);
    if (!stored.includes(id)) {
      await createPhoto(transaction, id, { ownerId, sessionId }, jpegs);
    }
  });
}

/** It reads the session as it is now, so it is safe to run late or twice. */
export function deleteUnlistedPhotos(
  ownerId: string,
  sessionId: string,
): Promise<void> {
  return db.runTransaction(async transaction => {
    const listed = await listedPhotoIds(transaction, ownerId, sessionId);
    const stored = await findSessionPhotoIds(transaction, ownerId, sessionId);
    deletePhotos(
      transaction,
      stored.filter(id => !listed.includes(id)),
    );
  });
}

async function listedPhotoIds(
  transaction: Transaction,
  ownerId: string,
  sessionId: string,
): Promise<string[]> {
  const session = await transaction.get(
    db.doc(`users/${ownerId}/sessions/${sessionId}`),
  );
  return session.get('photoIds') ?? [];
}
