import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import { summaryOf, type PlaceSummary } from '../../../domain/map/summary';
import type { Place } from '../../../domain/places/place';
import { placeTerms } from '../../../domain/search/terms';
import { wholeNames } from '../../../domain/text/spellings';
import { db } from '../firebase';

/** One entry for each visible place, under its id. Only the server reads them. */
export const placeSearch = db.collection('placeSearch');

interface SearchEntry {
  /** Firestore can ask for several keys of a map at once, but for one item of a list. */
  terms: Record<string, true>;
  wholeNames: string[];
  place: PlaceSummary;
}

export function searchEntryOf(place: Place): SearchEntry {
  return {
    terms: Object.fromEntries(placeTerms(place).map(term => [term, true])),
    wholeNames: wholeNames(place.name),
    place: summaryOf(place),
  };
}

/** Keeps search in step with one change to a place. It only writes. */
export function updateSearchEntry(
  transaction: Transaction,
  before: Place | undefined,
  after: Place | undefined,
): void {
  const [was, is] = [before, after].map(place =>
    place?.state === 'visible' ? place : undefined,
  );
  if (is && !isDeepStrictEqual(summaryOf(is), was && summaryOf(was))) {
    transaction.set(placeSearch.doc(is.id), searchEntryOf(is));
  } else if (was && !is) {
    transaction.delete(placeSearch.doc(was.id));
  }
}
