import type { StoredPlace } from '../../../domain/places/place';
import { changePlace, findPlace } from './store';

/**
 * Counts afresh until the place agrees, so a repeated or late event does no
 * harm. In a burst, most events find the count right and lock nothing.
 * `apply` gives the same place back when it already agrees.
 */
export async function recount<Tally>(
  placeId: string,
  count: (placeId: string) => Promise<Tally>,
  apply: (place: StoredPlace, tally: Tally) => StoredPlace,
): Promise<void> {
  async function isStale(): Promise<boolean> {
    // In this order, or a moderator's decision between the two could hide a report.
    const tally = await count(placeId);
    const place = await findPlace(placeId);
    return place !== undefined && apply(place, tally) !== place;
  }

  while (await isStale()) {
    await changePlace(
      placeId,
      async place => place && apply(place, await count(placeId)),
    );
  }
}
