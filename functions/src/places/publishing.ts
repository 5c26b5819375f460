import { HttpsError, onCall } from 'firebase-functions/v2/https';
import {
  MAX_PLACES_PER_AUTHOR,
  placeDetailsSchema,
  type PlaceDetails,
} from '../../../domain/places/details';
import {
  newPlace,
  withDetails,
  withAuthor,
} from '../../../domain/places/editing';
import { readAllowance } from '../allowance';
import { heightAt } from '../geo/elevation';
import { inTurn } from '../inTurn';
import { readInput, requireMember, type Member } from '../requests';
import { isAuthorOrModerator, requireOwnPlace } from './access';
import { displayNameOf, placesOf } from './authors';
import { DuplicateError } from './names';
import { changePlace, findPlace, type Change } from './store';
import { requireNotSuspended } from './suspensions';
import { holdIfRepublished } from './takedowns';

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
): Promise<PlaceDetails> {
  if (details.elevationM !== undefined) {
    return details;
  }
  const { elevationM, isEstimate } = await heightAt(details);
  return { ...details, elevationM, isElevationEstimate: isEstimate };
}

function publish(uid: string, details: PlaceDetails): Promise<void> {
  return publishChange(uid, details.id, async (place, transaction) => {
    if (place) {
      const edited = withDetails(
        requireOwnPlace(place, uid),
        details,
        Date.now(),
      );
      return holdIfRepublished(place, edited);
    }
    await requireRoomForOneMore(uid);
    const name = await displayNameOf(uid, transaction);
    const added = withAuthor(newPlace(details, Date.now()), { uid, name });
    return holdIfRepublished(undefined, added);
  });
}

/**
 * A change that puts a member's words on the map. Each new place of theirs writes
 * the same allowance, so they are added one after another, and counted exactly.
 */
export async function publishChange(
  uid: string,
  id: string,
  change: Change,
): Promise<void> {
  await requireNotSuspended(uid);
  await inTurn(`places/${uid}`, () =>
    changePlace(id, async (place, transaction, later) => {
      const kind = place ? 'placeEdits' : 'newPlaces';
      later((await readAllowance(transaction, uid, kind)).spend);
      return change(place, transaction, later);
    }),
  );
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
