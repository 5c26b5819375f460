import { onCall } from 'firebase-functions/v2/https';
import { boolean } from 'yup';
import { placeDetailsSchema } from '../../../domain/places/details';
import { withHiding } from '../../../domain/places/moderation';
import { readInput, requireMember } from '../requests';
import { requireOwnPlace } from './access';
import { publishEdit } from './publishing';
import { changePlace, type Change } from './store';

const hidingSchema = placeDetailsSchema
  .pick(['id'])
  .shape({ isHidden: boolean().required() });

/** The author's own hiding. It neither adds to moderation's nor lifts it. */
export const setPlaceHidden = onCall(async request => {
  const { uid } = await requireMember(request);
  const { id, isHidden } = readInput(request, hidingSchema);
  const change: Change = place => ({
    ...withHiding(requireOwnPlace(place, uid), 'author', isHidden),
    updatedAt: Date.now(),
  });
  // No suspension or limit keeps an author from taking their place off the map.
  await (isHidden ? changePlace(id, change) : publishEdit(uid, id, change));
});
