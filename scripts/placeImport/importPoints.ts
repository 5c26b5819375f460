import { isDeepStrictEqual } from 'node:util';
import { inChunks, sortBy } from '../../domain/lists';
import type { PlaceDetails } from '../../domain/places/details';
import { detailsOf, newPlace, withDetails } from '../../domain/places/editing';
import type { PlaceKind, StoredPlace } from '../../domain/places/place';
import {
  deletedPlaces,
  readPlaces,
} from '../../functions/src/places/documents';
import { DuplicateError } from '../../functions/src/places/names';
import { withElevation } from '../../functions/src/places/publishing';
import { inOneBatch, PLACES_PER_BATCH, type Batch } from './batches';
import type { Point } from './geoJson';
import { isImportOf, possibleIdsOf } from './identity';
import { screenPoints, type Screened } from './screening';

export interface Source {
  kind: PlaceKind;
  credit: string;
}

export interface Result {
  name: string;
  outcome: 'added' | 'corrected' | 'earlier' | 'skipped';
  /** Why it was skipped, or what else the operator should know. */
  reason?: string;
}

/** What the database holds under the ids that a batch's features may have. */
interface Stored {
  places: StoredPlace[];
  deletedIds: string[];
}

/** Gives a result for each point, in order. `onBatch` hears of them as they are stored. */
export async function importPoints(
  points: Point[],
  { kind, credit }: Source,
  onBatch?: (results: Result[], doneBefore: number) => void,
): Promise<Result[]> {
  const all: Result[] = [];
  for (const some of inChunks(screenPoints(points, kind), PLACES_PER_BATCH)) {
    const results = await inOneBatch(async batch => {
      const stored = await readStored(batch, some);
      return Promise.all(
        some.map(one => importOne(batch, stored, one, credit)),
      );
    });
    onBatch?.(results, all.length);
    all.push(...results);
  }
  return all;
}

async function readStored(
  { transaction }: Batch,
  features: Screened[],
): Promise<Stored> {
  const ids = features.flatMap(feature =>
    'details' in feature ? possibleIdsOf(feature.details) : [],
  );
  if (ids.length === 0) {
    return { places: [], deletedIds: [] };
  }
  const places = await readPlaces(transaction, [...new Set(ids)]);
  const marks = await transaction.getAll(
    ...ids.map(id => deletedPlaces.doc(id)),
  );
  return {
    places: places.filter(place => place !== undefined),
    deletedIds: marks.filter(mark => mark.exists).map(mark => mark.id),
  };
}

async function importOne(
  batch: Batch,
  { places, deletedIds }: Stored,
  feature: Screened,
  credit: string,
): Promise<Result> {
  const { name } = feature;
  const skipped = (reason: string): Result => ({
    name,
    outcome: 'skipped',
    reason,
  });
  if ('problem' in feature) {
    return skipped(feature.problem);
  }

  const { details, note } = feature;
  const earlier = places.filter(place => isImportOf(details, place));
  const wasDeleted = possibleIdsOf(details).some(id => deletedIds.includes(id));
  if (earlier.length === 0 && wasDeleted) {
    return skipped('This place has been deleted.');
  }
  if (earlier.length === 0 && places.some(({ id }) => id === details.id)) {
    return skipped('A member’s place has its id.');
  }

  try {
    const outcome = await store(batch, earlier, details, credit);
    return { name, outcome, reason: note };
  } catch (error) {
    if (error instanceof DuplicateError) {
      return skipped(error.message);
    }
    throw error;
  }
}

/** Leaves one place for the feature, with the saves and reports that it has gathered. */
async function store(
  batch: Batch,
  earlier: StoredPlace[],
  given: PlaceDetails,
  credit: string,
): Promise<Result['outcome']> {
  const details = await withElevation(given);
  const [before, ...doubles] = sortBy(earlier, place =>
    place.kind === details.kind ? 0 : 1,
  );
  if (!before) {
    await batch.change(undefined, { ...newPlace(details, Date.now()), credit });
    return 'added';
  }

  const after = withDetails(before, { ...details, id: before.id }, Date.now());
  const isSame =
    before.credit === credit &&
    isDeepStrictEqual(detailsOf(before), detailsOf(after));
  if (!isSame) {
    await batch.change(before, { ...after, credit });
  }
  await Promise.all(doubles.map(double => batch.change(double, undefined)));
  return isSame && doubles.length === 0 ? 'earlier' : 'corrected';
}
