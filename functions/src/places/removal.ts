import { HttpsError, onCall } from 'firebase-functions/v2/https';
import { placeDetailsSchema } from '../../../domain/places/details';
import { readInput, requireMember } from '../requests';
import { isAuthorOrModerator } from './access';
import { changePlace } from './store';
import { noteTakedown } from './takedowns';

const targetSchema = placeDetailsSchema.pick(['id']);

export const deletePlace = onCall(async request => {
  const member = await requireMember(request);
  const { id } = readInput(request, targetSchema);
  await changePlace(id, (place, transaction, later) => {
    if (place && !isAuthorOrModerator(member, place)) {
      throw new HttpsError(
        'permission-denied',
        'Only its author or a moderator can delete a place.',
      );
    }
    if (place && place.authorId !== member.uid) {
      later(() => noteTakedown(transaction, place));
    }
    return undefined;
  });
});
