import { onCall } from 'firebase-functions/v2/https';
import { string } from 'yup';
import { placeDetailsSchema } from '../../../domain/places/details';
import { DECISIONS, withDecision } from '../../../domain/places/moderation';
import { readInput, requireModerator } from '../requests';
import { openReportsOn } from './reports';
import { changePlace, PlaceGoneError } from './store';

const decisionSchema = placeDetailsSchema.pick(['id']).shape({
  decision: string().oneOf(DECISIONS).required(),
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
