import { doc, getDoc } from 'firebase/firestore/lite';
import { TINY_PHOTO } from '../../dev/standIns/photos/tinyPhoto';
import { uploadPhoto } from '../../src/api/photos.api';
import { backstage } from './backstage';
import { aSession } from './logbook';

export const TINY_JPEG = Buffer.from(TINY_PHOTO.split(',')[1], 'base64');

/** Uploads as this member, and gives the photo's id. */
export async function uploadToPlace(
  { server },
  place,
  { jpeg = TINY_JPEG, photoId = crypto.randomUUID() } = {},
) {
  const attachment = { photoId, kind: 'place', recordId: place.id };
  await uploadPhoto(server, attachment, jpeg.toString('base64'));
  return photoId;
}

export function uploadToSession(
  { server },
  session,
  photoId = session.photoIds[0],
) {
  const attachment = { photoId, kind: 'session', recordId: session.id };
  return uploadPhoto(server, attachment, TINY_JPEG.toString('base64'));
}

export function aSessionListing(photoIds = [crypto.randomUUID()]) {
  return aSession({ photoIds });
}

export async function isPhotoStored(id) {
  return (await getDoc(doc(backstage, 'photos', id))).exists();
}
