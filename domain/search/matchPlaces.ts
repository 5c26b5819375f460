import { sortBy } from '../lists';
import type { PlaceSummary } from '../map/summary';
import { authorKeyOf } from '../places/authorKey';
import { distanceKm } from '../places/geometry';
import type { Position } from '../places/place';
import { matcherFor, searchable, searchableLabel } from '../text/matching';
import { wholeNames } from '../text/spellings';
import { placeLabels } from './placeLabels';

/** More would push the nearest places out of sight. */
const MOST_LEADING = 3;

export interface Searcher {
  near?: Position;
  uid?: string;
}

interface SearchablePlace {
  name: string;
  all: string;
}

/** Reading every place afresh at each keystroke would hold up the typing. */
const searchables = new WeakMap<PlaceSummary, SearchablePlace>();

/**
 * The places that have every typed word. A few with that whole name, or of the
 * user's own, lead. The rest are the nearest first or, with no position, those
 * with the words in their name and then the most saved.
 */
export function matchPlaces<Found extends PlaceSummary>(
  places: readonly Found[],
  text: string,
  { near, uid }: Searcher = {},
): Found[] {
  const matching = places.filter(placeMatcher(text));
  const ranked = near
    ? sortBy(matching, place => distanceKm(near, place))
    : byNameThenSaves(matching, text);
  return [...new Set([...leadingPlaces(ranked, text, uid), ...ranked])];
}

export function placeMatcher(text: string): (place: PlaceSummary) => boolean {
  const matches = matcherFor(text);
  return place => matches(searchableOf(place).all);
}

/** Of these matches, the ones that come first however far away they are. */
export function leadingPlaces<Found extends PlaceSummary>(
  ranked: Found[],
  text: string,
  uid?: string,
): Found[] {
  const typed = wholeNames(text);
  const named = ranked.filter(place =>
    wholeNames(place.name).some(name => typed.includes(name)),
  );
  const ownKey = uid && authorKeyOf(uid);
  const own = ownKey ? ranked.filter(place => place.authorKey === ownKey) : [];
  return [...new Set([...named, ...own])].slice(0, MOST_LEADING);
}

function byNameThenSaves<Found extends PlaceSummary>(
  places: Found[],
  text: string,
): Found[] {
  const matches = matcherFor(text);
  return sortBy(
    sortBy(places, place => -place.saves),
    place => (matches(searchableOf(place).name) ? 0 : 1),
  );
}

function searchableOf(place: PlaceSummary): SearchablePlace {
  let known = searchables.get(place);
  if (!known) {
    const labels = placeLabels(place);
    const name = searchable(place.name);
    known = { name, all: name + labels.map(searchableLabel).join('') };
    searchables.set(place, known);
  }
  return known;
}
