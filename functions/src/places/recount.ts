import type { Place } from '../../../domain/places/place';
import { changePlace, findPlace } from './store';

interface Counter {
  field: 'saves' | 'reportCount';
  count(placeId: string): Promise<number>;
  apply(place: Place, count: number): Place;
}

/**
 * Counts afresh until the place agrees, so a repeated or late event does no
 * harm. In a burst, most events find the count right and lock nothing.
 */
export async function recount(
  placeId: string,
  counter: Counter,
): Promise<void> {
  while (await isStale(placeId, counter)) {
    await changePlace(
      placeId,
      async place =>
        place && counter.apply(place, await counter.count(placeId)),
    );
  }
}

async function isStale(placeId: string, counter: Counter): Promise<boolean> {
  // In this order, or a moderator's decision between the two could hide a report.
  const count = await counter.count(placeId);
  const place = await findPlace(placeId);
  return place !== undefined && place[counter.field] !== count;
}
