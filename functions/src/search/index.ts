import { FieldPath, type Query } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/v2/https';
import { searchSchema } from '../../../domain/geo/searchRequest';
import { eachOnce, type PlaceSummary } from '../../../domain/map/summary';
import { authorKeyOf } from '../../../domain/places/authorKey';
import { placeMatcher } from '../../../domain/search/matchPlaces';
import {
  PLACES_PER_QUERY,
  type FoundAnywhere,
} from '../../../domain/search/results';
import { queryTerms } from '../../../domain/search/terms';
import { wholeNames } from '../../../domain/text/spellings';
import { readInput } from '../requests';
import { placeSearch } from './entries';

/** It gives only what the map shows to everyone, so anyone may call it. */
export const searchPlaces = onCall(async (request): Promise<FoundAnywhere> => {
  const { query } = readInput(request, searchSchema);
  const { places, isComplete } = await readCandidates(query, request.auth?.uid);
  return { places: places.filter(placeMatcher(query)), isComplete };
});

/** Where there are too many to read, it makes sure of that whole name and the user's own. */
async function readCandidates(
  text: string,
  uid?: string,
): Promise<FoundAnywhere> {
  const terms = queryTerms(text);
  const withTerms = terms.reduce<Query>(
    (query, term) => query.where(new FieldPath('terms', term), '==', true),
    placeSearch,
  );
  const sample = terms.length > 0 ? await read(withTerms) : [];
  if (sample.length < PLACES_PER_QUERY) {
    return { places: sample, isComplete: true };
  }

  const leading = await Promise.all([
    read(
      placeSearch.where('wholeNames', 'array-contains-any', wholeNames(text)),
    ),
    uid ? read(withTerms.where('place.authorKey', '==', authorKeyOf(uid))) : [],
  ]);
  const places = eachOnce([...sample, ...leading.flat()]);
  return { places, isComplete: false };
}

async function read(query: Query): Promise<PlaceSummary[]> {
  const { docs } = await query.select('place').limit(PLACES_PER_QUERY).get();
  return docs.map(entry => entry.get('place'));
}
