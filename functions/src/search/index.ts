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

/** Some of the places that have a search's terms don't match it, so one query may not do. */
const MOST_QUERIES = 3;

/** It gives only what the map shows to everyone, so anyone may call it. */
export const searchPlaces = onCall(async (request): Promise<FoundAnywhere> => {
  const { query: text } = readInput(request, searchSchema);
  const terms = queryTerms(text);
  if (terms.length === 0) {
    return { places: [], isComplete: true };
  }
  const withTerms = terms.reduce<Query>(
    (query, term) => query.where(new FieldPath('terms', term), '==', true),
    placeSearch,
  );
  const sample = await readMatches(withTerms, text);
  if (sample.isComplete) {
    return sample;
  }

  // Too many match to read them all, so it makes sure of those that would lead.
  const ownKey = request.auth && authorKeyOf(request.auth.uid);
  const named = placeSearch.where(
    'wholeNames',
    'array-contains-any',
    wholeNames(text),
  );
  const own = ownKey ? [withTerms.where('place.authorKey', '==', ownKey)] : [];
  const leading = await Promise.all(
    [named, ...own].map(query => readMatches(query, text)),
  );
  const places = eachOnce([sample, ...leading].flatMap(found => found.places));
  return { places, isComplete: false };
});

async function readMatches(query: Query, text: string): Promise<FoundAnywhere> {
  const places: PlaceSummary[] = [];
  let page = query.select('place').limit(PLACES_PER_QUERY);

  for (
    let made = 0;
    made < MOST_QUERIES && places.length < PLACES_PER_QUERY;
    made += 1
  ) {
    const { docs } = await page.get();
    places.push(
      ...docs.map(entry => entry.get('place')).filter(placeMatcher(text)),
    );
    if (docs.length < PLACES_PER_QUERY) {
      return { places, isComplete: true };
    }
    page = page.startAfter(docs.at(-1));
  }
  return { places, isComplete: false };
}
