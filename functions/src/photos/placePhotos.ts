import { HttpsError } from 'firebase-functions/v2/https';
import { MAX_PHOTOS } from '../../../domain/photos/photo';
import type { StoredPlace } from '../../../domain/places/place';
import { requireOwnPlace } from '../places/access';
import { changePlace } from '../places/store';
import { requireNotSuspended } from '../places/suspensions';
import { toJpegs } from './jpegs';
import { createPhoto, deletePhotos } from './store';

interface PlacePhoto {
  id: string;
  placeId: string;
  /** Who asks for the change. */
  authorId: string;
}

export async function addPlacePhoto(
  { id, placeId, authorId }: PlacePhoto,
  upload: Buffer,
): Promise<void> {
  await requireNotSuspended(authorId);
  const jpegs = await toJpegs(upload);
  await changePlace(placeId, (found, transaction, later) => {
    const place = requireOwnPlace(found, authorId);
    if (place.photoIds.includes(id)) {
      return place;
    }
    if (place.photoIds.length >= MAX_PHOTOS.place) {
      throw new HttpsError(
        'failed-precondition',
        `A place holds up to ${MAX_PHOTOS.place} photos. Remove one to make room.`,
      );
    }
    later(() =>
      createPhoto(transaction, {
        id,
        parent: { placeId },
        jpegs,
        uploaderId: authorId,
      }),
    );
    return withPhotos(place, [...place.photoIds, id]);
  });
}

export function deletePlacePhoto({
  id,
  placeId,
  authorId,
}: PlacePhoto): Promise<void> {
  return changePlace(placeId, (found, transaction, later) => {
    const place = requireOwnPlace(found, authorId);
    if (!place.photoIds.includes(id)) {
      return place;
    }
    later(() => deletePhotos(transaction, [id]));
    const others = place.photoIds.filter(other => other !== id);
    return withPhotos(place, others);
  });
}

function withPhotos(place: StoredPlace, photoIds: string[]): StoredPlace {
  return { ...place, photoIds, updatedAt: Date.now() };
}
