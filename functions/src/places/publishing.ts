import { HttpsError, onCall } from 'firebase-functions/v2/https';
import {
  MAX_PLACES_PER_AUTHOR,
  placeDetailsSchema,
  type PlaceDetails,
} from '../../../domain/places/details';
import {
  newPlace,
  withDetails,
  type FilledDetails,
} from '../../../domain/places/editing';
import { elevationAt } from '../geo/elevation';
import { readInput, requireMember, type Member } from '../requests';
import { isAuthorOrModerator, requireOwnPlace } from './access';
import { displayNameOf, placesOf } from './authors';
import { DuplicateError } from './names';
import { changePlace, findPlace } from './store';

/** Adds a place or edits it. The phone makes the id, so a retry makes one place. */
export const publishPlace = onCall(async request => {
  const member = await requireMember(request);
  const details = await withElevation(readInput(request, placeDetailsSchema));
  try {
    await publish(member.uid, details);
  } catch (error) {
    throw error instanceof DuplicateError
      ? await explainDuplicate(error, member)
      : error;
  }
  return { id: details.id };
});

export async function withElevation(
  details: PlaceDetails,
): Promise<FilledDetails> {
  if (details.elevationM !== undefined) {
    return details;
  }
  const elevationM = await elevationAt(details);
  return { ...details, elevationM, isElevationEstimate: true };
}

function publish(authorId: string, details: FilledDetails): Promise<void> {
  return changePlace(details.id, async (place, transaction) => {
    if (!place) {
      await requireRoomForOneMore(authorId);
      const authorName = await displayNameOf(authorId, transaction);
      return { ...newPlace(details, Date.now()), authorId, authorName };
    }
    return withDetails(requireOwnPlace(place, authorId), details, Date.now());
  });
}

async function requireRoomForOneMore(authorId: string): Promise<void> {
  const shared = await placesOf(authorId).count().get();
  if (shared.data().count >= MAX_PLACES_PER_AUTHOR) {
    throw new HttpsError(
      'resource-exhausted',
      `You can share up to ${MAX_PLACES_PER_AUTHOR} places. Delete one to add another.`,
    );
  }
}

async function explainDuplicate(
  { message, twinId }: DuplicateError,
  member: Member,
): Promise<HttpsError> {
  const twin = await findPlace(twinId);
  const maySee =
    twin && (twin.state === 'visible' || isAuthorOrModerator(member, twin));
  return maySee
    ? new HttpsError('already-exists', message, { placeId: twinId })
    : new HttpsError('already-exists', `${message} It is hidden for now.`);
}
