import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { db } from '../firebase';
import { changePlace } from './store';

/** It counts afresh, so a repeated or late event does no harm. */
export const countSaves = onDocumentWritten(
  { document: 'users/{uid}/saves/{placeId}', retry: true },
  ({ params: { placeId } }) =>
    changePlace(placeId, async place => {
      // An undone save is a marker without a placeId.
      const saves = await db
        .collectionGroup('saves')
        .where('placeId', '==', placeId)
        .count()
        .get();
      return place && { ...place, saves: saves.data().count };
    }),
);
