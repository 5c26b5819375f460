import { HttpsError, onCall } from 'firebase-functions/v2/https';
import {
  placeDetailsSchema,
  type PlaceDetails,
} from '../../../domain/places/details';
import {
  newPlace,
  withDetails,
  withAuthor,
} from '../../../domain/places/editing';
import { readAllowance, spendAfter } from '../allowance';
import { heightAt } from '../geo/elevation';
import { inTurn } from '../inTurn';
import { readInput, requireMember, type Member } from '../requests';
import { isAuthorOrModerator, requireOwnPlace } from './access';
import { displayNameOf } from './authors';
import { DuplicateError } from './names';
import { addWithinLimit } from './room';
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

async function publish(uid: string, details: PlaceDetails): Promise<void> {
  // A retry may find that the first try has added the place meanwhile.
  const change: Change = async (place, transaction) => {
    if (place) {
      const own = requireOwnPlace(place, uid);
      return holdIfRepublished(own, withDetails(own, details, Date.now()));
    }
    const name = await displayNameOf(uid, transaction);
    const added = withAuthor(newPlace(details, Date.now()), { uid, name });
    return holdIfRepublished(undefined, added);
  };
  if (await findPlace(details.id)) {
    await publishEdit(uid, details.id, change);
  } else {
    await requireNotSuspended(uid);
    await spendAfter(uid, 'newPlaces', () =>
      addWithinLimit(uid, details.id, change),
    );
  }
}

/** A change by its author that puts a place's words on the map. */
export async function publishEdit(
  uid: string,
  id: string,
  change: Change,
): Promise<void> {
  await requireNotSuspended(uid);
  await inTurn(`placeEdits/${uid}`, () =>
    changePlace(id, async (place, transaction, later) => {
      const allowance = await readAllowance(transaction, uid, 'placeEdits');
      later(allowance.spend);
      return change(place, transaction, later);
    }),
  );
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
