import { HttpsError } from 'firebase-functions/v2/https';
import type { StoredPlace } from '../../../domain/places/place';
import type { Member } from '../requests';
import { PlaceGoneError } from './store';

export function requireOwnPlace(
  place: StoredPlace | undefined,
  uid: string,
): StoredPlace {
  if (!place) {
    throw new PlaceGoneError();
  }
  if (place.authorId !== uid) {
    throw new HttpsError(
      'permission-denied',
      'Only its author can change a place.',
    );
  }
  return place;
}

/** These two can see a place while it is hidden, and delete it. */
export function isAuthorOrModerator(
  member: Member | undefined,
  place: StoredPlace,
): boolean {
  return (
    member !== undefined &&
    (member.isModerator || member.uid === place.authorId)
  );
}
