import type { PlaceFate } from '../../../domain/account/deletion';
import type { StoredPlace } from '../../../domain/places/place';
import { db } from '../firebase';
import { readAll } from '../records';
import { anonymizePlacesOf, deletePlacesOf, placesOf } from './authors';
import { readPlaces, reports } from './documents';
import { waitingRenames } from './renaming';
import { withdrawReportsOf } from './reports';
import { anonymizeTakedownsOf, takedownsOf } from './takedowns';

// What the map holds about a member outside `users/{uid}`.

export async function exportMapDataOf(
  uid: string,
): Promise<{ places: StoredPlace[]; reports: object[]; takedowns: object[] }> {
  const { docs } = await placesOf(uid).select().get();
  const places = await readPlaces(
    db,
    docs.map(({ id }) => id),
  );
  return {
    places: places.filter(place => place !== undefined),
    reports: await readAll(reports.where('reporterId', '==', uid)),
    takedowns: await readAll(takedownsOf(uid)),
  };
}

export async function eraseMapDataOf(
  uid: string,
  fate: PlaceFate,
): Promise<void> {
  await withdrawReportsOf(uid);
  await (fate === 'delete' ? deletePlacesOf(uid) : anonymizePlacesOf(uid));
  await anonymizeTakedownsOf(uid);
  await waitingRenames.doc(uid).delete();
}
