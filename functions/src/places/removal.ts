import { HttpsError, onCall } from 'firebase-functions/v2/https';
import { boolean, string } from 'yup';
import { placeDetailsSchema } from '../../../domain/places/details';
import {
  DECISIONS,
  withDecision,
  withHiding,
} from '../../../domain/places/moderation';
import { readInput, requireMember, requireModerator } from '../requests';
import { isAuthorOrModerator, requireOwnPlace } from './access';
import { openReportsOn } from './reports';
import { changePlace, PlaceGoneError } from './store';

const targetSchema = placeDetailsSchema.pick(['id']);
const hidingSchema = targetSchema.shape({ isHidden: boolean().required() });
const decisionSchema = targetSchema.shape({
  decision: string().oneOf(DECISIONS).required(),
});

/** The author's own hiding. It neither adds to moderation's nor lifts it. */
export const setPlaceHidden = onCall(async request => {
  const { uid } = await requireMember(request);
  const { id, isHidden } = readInput(request, hidingSchema);
  await changePlace(id, place => ({
    ...withHiding(requireOwnPlace(place, uid), 'author', isHidden),
    updatedAt: Date.now(),
  }));
});

export const moderatePlace = onCall(async request => {
  await requireModerator(request);
  const { id, decision } = readInput(request, decisionSchema);
  await changePlace(id, async (place, transaction) => {
    if (!place) {
      throw new PlaceGoneError();
    }
    // Reports are kept, since a member can report a place only once.
    for (const report of await openReportsOn(id)) {
      transaction.update(report.ref, { isReviewed: true });
    }
    return { ...withDecision(place, decision), updatedAt: Date.now() };
  });
});

export const deletePlace = onCall(async request => {
  const member = await requireMember(request);
  const { id } = readInput(request, targetSchema);
  await changePlace(id, place => {
    if (place && !isAuthorOrModerator(member, place)) {
      throw new HttpsError(
        'permission-denied',
        'Only its author or a moderator can delete a place.',
      );
    }
    return undefined;
  });
});
