import { inChunks } from '../../../domain/lists';
import {
  commonestReason,
  isTakenDown,
  type Report,
} from '../../../domain/places/moderation';
import type { StoredPlace } from '../../../domain/places/place';
import { db } from '../firebase';
import { readAll } from '../records';
import { places, readPlaces, reports, writePlace } from './documents';

const PLACES_AT_ONCE = 100;

/**
 * Release 1.0.0 kept a place in one public document. This writes every place as
 * it is kept now, and can be repeated.
 */
export async function upgradePlaces(): Promise<void> {
  const { docs } = await places.select().get();
  for (const some of inChunks(docs, PLACES_AT_ONCE)) {
    await upgradeThese(some.map(({ id }) => id));
  }
}

export function upgradeThese(ids: string[]): Promise<void> {
  return db.runTransaction(async transaction => {
    const found = await readPlaces(transaction, ids);
    for (const place of found.filter(one => one !== undefined)) {
      // Written as if new, so that one that moderation hid gets its takedown.
      await writePlace(transaction, undefined, await upgraded(place));
    }
  });
}

async function upgraded(place: StoredPlace): Promise<StoredPlace> {
  // Revision 1 makes phones read their copies from 1.0.0 again.
  const current = { revision: 1, ...place, geohash: undefined };
  if (!isTakenDown(place) || place.hiddenFor) {
    return current;
  }
  const made = await readAll<Report>(reports.where('placeId', '==', place.id));
  return { ...current, hiddenFor: commonestReason(made) };
}
