import { inChunks } from '../../domain/lists';
import { places, readPlaces } from '../../functions/src/places/documents';
import { inOneBatch, PLACES_PER_BATCH } from './batches';
import type { Point } from './geoJson';
import { possibleIdsOf } from './identity';

/**
 * Removes the imported places that come from these points, that have this credit,
 * or, if both are given, that do both. Gives their number.
 */
export async function takeBack({
  points,
  credit,
}: {
  points?: Point[];
  credit?: string;
}): Promise<number> {
  const ids = points
    ? points.flatMap(point => ('problem' in point ? [] : possibleIdsOf(point)))
    : await idsWithCredit(credit);

  let removed = 0;
  for (const some of inChunks([...new Set(ids)], PLACES_PER_BATCH)) {
    removed += await inOneBatch(async batch => {
      const imported = (await readPlaces(batch.transaction, some)).filter(
        place => place?.credit && (!credit || place.credit === credit),
      );
      await Promise.all(imported.map(place => batch.change(place, undefined)));
      return imported.length;
    });
  }
  return removed;
}

async function idsWithCredit(credit = ''): Promise<string[]> {
  const { docs } = await places.where('credit', '==', credit).select().get();
  return docs.map(({ id }) => id);
}
