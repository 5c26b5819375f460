import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import type { PhotoSize } from '../../../domain/photos/photo';
import { db } from '../firebase';

// Only this file knows that photos are bytes in Firestore.

/** A place's photo names no member, so it says nothing once that is anonymized. */
export type Parent =
  { placeId: string } | { ownerId: string; sessionId: string };

export type Jpegs = Record<PhotoSize, Buffer>;

/** Together they stay under the 1 MiB that a document holds. */
export const MAX_STORED_BYTES: Record<PhotoSize, number> = {
  full: 900_000,
  thumb: 120_000,
};

const PARENT_FIELDS = ['placeId', 'ownerId', 'sessionId'];
const photos = db.collection('photos');

/** It reads before it writes: ids are made on phones, so one may be taken. */
export async function createPhoto(
  transaction: Transaction,
  id: string,
  parent: Parent,
  jpegs: Jpegs,
): Promise<void> {
  const [other] = await transaction.getAll(photos.doc(id), {
    fieldMask: PARENT_FIELDS,
  });
  if (other?.exists) {
    throw new HttpsError('already-exists', 'This photo belongs elsewhere.');
  }
  transaction.create(photos.doc(id), { ...parent, ...jpegs });
}

export async function readPhoto(
  id: string,
  size: PhotoSize,
): Promise<{ parent: Parent; jpeg: Buffer } | undefined> {
  const [photo] = await db.getAll(photos.doc(id), {
    fieldMask: [...PARENT_FIELDS, size],
  });
  const fields = photo?.data();
  if (!fields) {
    return undefined;
  }
  const { placeId, ownerId, sessionId } = fields;
  return {
    parent: placeId ? { placeId } : { ownerId, sessionId },
    jpeg: fields[size],
  };
}

export async function findSessionPhotoIds(
  transaction: Transaction,
  ownerId: string,
  sessionId: string,
): Promise<string[]> {
  const found = await transaction.get(
    photos
      .where('ownerId', '==', ownerId)
      .where('sessionId', '==', sessionId)
      .select(),
  );
  return found.docs.map(photo => photo.id);
}

export function deletePhotos(
  transaction: Transaction,
  ids: readonly string[],
): void {
  ids.forEach(id => transaction.delete(photos.doc(id)));
}

export async function deleteSessionPhotosOf(ownerId: string): Promise<void> {
  const found = await photos.where('ownerId', '==', ownerId).select().get();
  const writer = db.bulkWriter();
  const deletions = found.docs.map(photo => writer.delete(photo.ref));
  await Promise.all([...deletions, writer.close()]);
}
