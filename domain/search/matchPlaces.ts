import { sortBy } from '../lists';
import { distanceKm } from '../places/geometry';
import type { Place, Position } from '../places/place';
import { fold, foldedWords } from '../text/fold';
import { searchableWords } from './placeTerms';

interface PlaceWords {
  wholeName: string;
  inName: string[];
  all: string[];
}

/** Folding every cached place at each keystroke would hold up the typing. */
const wordsByPlace = new WeakMap<Place, PlaceWords>();

/**
 * The places in whose name or tags each typed word begins a word. A whole name
 * comes first, then the user's own, then a name, then a tag; within those, the
 * nearest or the most saved.
 */
export function matchPlaces(
  places: readonly Place[],
  text: string,
  { near, uid }: { near?: Position; uid?: string } = {},
): Place[] {
  const typed = foldedWords(text);
  if (typed.length === 0) {
    return [];
  }

  function matches(words: string[]): boolean {
    return typed.every(start => words.some(word => word.startsWith(start)));
  }

  const found = sortBy(
    places.filter(place => matches(wordsOf(place).all)),
    place => (near ? distanceKm(near, place) : -place.saves),
  );
  const byName = found.filter(place => matches(wordsOf(place).inName));
  const byWholeName = byName.filter(
    place => wordsOf(place).wholeName === typed.join(''),
  );
  const own = uid ? found.filter(place => place.authorId === uid) : [];
  return [...new Set([...byWholeName, ...own, ...byName, ...found])];
}

function wordsOf(place: Place): PlaceWords {
  let words = wordsByPlace.get(place);
  if (!words) {
    const inName = searchableWords(place.name);
    const all = [...inName, ...place.tags.flatMap(searchableWords)];
    words = { wholeName: fold(place.name), inName, all };
    wordsByPlace.set(place, words);
  }
  return words;
}
