import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { isDeepStrictEqual } from 'node:util';
import type { PhotoSize } from '../../../domain/photos/photo';
import { readAllowance } from '../allowance';
import { db } from '../firebase';

// Only this file knows that photos are bytes in Firestore.

export interface SessionParent {
  ownerId: string;
  sessionId: string;
}

/** A place's photo names no member, so it says nothing once that is anonymized. */
export type Parent = { placeId: string } | SessionParent;

/** A row's size is cut from the thumbnail when it is asked for. */
export type StoredSize = Exclude<PhotoSize, 'row'>;
export type Jpegs = Record<StoredSize, Buffer>;

interface NewPhoto {
  id: string;
  parent: Parent;
  jpegs: Jpegs;
  uploaderId: string;
}

/** Together they stay under the 1 MiB that a document holds. */
export const MAX_STORED_BYTES: Record<StoredSize, number> = {
  full: 900_000,
  thumb: 120_000,
};

const PARENT_FIELDS = ['placeId', 'ownerId', 'sessionId'];
const photos = db.collection('photos');

/** Safe to repeat. Ids are made on phones, so it first reads whose this one is. */
export async function createPhoto(
  transaction: Transaction,
  { id, parent, jpegs, uploaderId }: NewPhoto,
): Promise<void> {
  const held = await readParent(transaction, id);
  if (!held) {
    const allowance = await readAllowance(transaction, uploaderId, 'uploads');
    allowance.spend();
    transaction.create(photos.doc(id), { ...parent, ...jpegs });
  } else if (!isDeepStrictEqual(held, parent)) {
    throw new HttpsError('already-exists', 'This photo belongs elsewhere.');
  }
}

export async function readParent(
  transaction: Transaction,
  id: string,
): Promise<Parent | undefined> {
  const [photo] = await transaction.getAll(photos.doc(id), {
    fieldMask: PARENT_FIELDS,
  });
  return photo?.exists ? parentOf(photo) : undefined;
}

export async function readPhoto(
  id: string,
  size: StoredSize,
): Promise<{ parent: Parent; jpeg: Buffer } | undefined> {
  const [photo] = await db.getAll(photos.doc(id), {
    fieldMask: [...PARENT_FIELDS, size],
  });
  return photo?.exists
    ? { parent: parentOf(photo), jpeg: photo.get(size) }
    : undefined;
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

function parentOf(photo: DocumentSnapshot): Parent {
  const { placeId, ownerId, sessionId } = photo.data() ?? {};
  return placeId ? { placeId } : { ownerId, sessionId };
}
