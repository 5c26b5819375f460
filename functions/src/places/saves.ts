import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { db } from '../firebase';
import { recount } from './recount';

export const countSaves = onDocumentWritten(
  { document: 'users/{uid}/saves/{placeId}', retry: true },
  ({ params }) =>
    recount(params.placeId, savesOf, (place, saves) =>
      place.saves === saves ? place : { ...place, saves },
    ),
);

/** An undone save is a marker without a placeId, so it is not counted. */
async function savesOf(placeId: string): Promise<number> {
  const saves = await db
    .collectionGroup('saves')
    .where('placeId', '==', placeId)
    .count()
    .get();
  return saves.data().count;
}
