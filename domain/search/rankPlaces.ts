import { sortBy } from '../lists';
import { distanceKm } from '../places/geometry';
import type { Place, Position } from '../places/place';
import { fold, foldedWords } from '../text/fold';
import { searchableWords } from './placeTerms';

/**
 * The places in whose name or tags each typed word begins a word. A whole name
 * comes first, then a name, then a tag; within those, the nearest or most saved.
 */
export function rankPlaces(
  places: readonly Place[],
  text: string,
  near?: Position,
): Place[] {
  const typed = foldedWords(text);
  if (typed.length === 0) {
    return [];
  }

  function matches(place: Pick<Place, 'name' | 'tags'>): boolean {
    const words = searchableWords(place);
    return typed.every(start => words.some(word => word.startsWith(start)));
  }

  const found = sortBy(places.filter(matches), place =>
    near ? distanceKm(near, place) : -place.saves,
  );
  const byName = found.filter(({ name }) => matches({ name, tags: [] }));
  const byWholeName = byName.filter(({ name }) => fold(name) === fold(text));
  return [...new Set([...byWholeName, ...byName, ...found])];
}
