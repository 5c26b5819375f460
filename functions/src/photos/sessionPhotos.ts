import type { Transaction } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/v2/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { isDeepStrictEqual } from 'node:util';
import { db } from '../firebase';
import { recordsOf } from '../records';
import { toJpegs } from './jpegs';
import { textIdSchema } from './schemas';
import {
  createPhoto,
  deletePhotos,
  readParent,
  type SessionParent,
} from './store';

/** A session lists its photos before they arrive, and the rules limit how many. */
export async function addSessionPhoto(
  id: string,
  session: SessionParent,
  upload: Buffer,
): Promise<void> {
  const jpegs = await toJpegs(upload);
  await db.runTransaction(async transaction => {
    if (!(await isListed(transaction, id, session))) {
      throw new HttpsError(
        'not-found',
        'None of your sessions has this photo.',
      );
    }
    await createPhoto(transaction, {
      id,
      parent: session,
      jpegs,
      uploaderId: session.ownerId,
    });
  });
}

/** Deleting a session is an update too: it leaves a marker with no photos. */
export const deleteUnlistedPhotos = onDocumentUpdated(
  { document: 'users/{ownerId}/sessions/{sessionId}', retry: true },
  async ({ data, params: { ownerId, sessionId } }) => {
    const before: string[] = data?.before.get('photoIds') ?? [];
    const after: string[] = data?.after.get('photoIds') ?? [];
    for (const id of before.filter(held => !after.includes(held))) {
      await deleteIfUnlisted(id, { ownerId, sessionId });
    }
  },
);

/** A session can list any id, even another member's, and can list one again. */
async function deleteIfUnlisted(
  id: string,
  session: SessionParent,
): Promise<void> {
  if (!textIdSchema.isValidSync(id)) {
    return;
  }
  await db.runTransaction(async transaction => {
    const isOwn = isDeepStrictEqual(await readParent(transaction, id), session);
    if (isOwn && !(await isListed(transaction, id, session))) {
      deletePhotos(transaction, [id]);
    }
  });
}

async function isListed(
  transaction: Transaction,
  id: string,
  { ownerId, sessionId }: SessionParent,
): Promise<boolean> {
  const session = await transaction.get(
    recordsOf(ownerId, 'sessions').doc(sessionId),
  );
  return session.get('photoIds')?.includes(id) ?? false;
}
