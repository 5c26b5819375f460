import type { Place } from '../places/place';
import { fold, foldedWords } from '../text/fold';

const LONGEST_TERM = 16;
const MAX_QUERY_TERMS = 8;

/** A geohash of this length covers some 150 km. */
const AREA_PRECISION = 3;

/**
 * What a place can be found by. It is a map and not a list because Firestore
 * can ask for several keys of a map at once, but for only one item of a list.
 */
export type PlaceTerms = Record<string, true>;

export function placeTerms({
  name,
  tags,
  geohash,
}: Pick<Place, 'name' | 'tags' | 'geohash'>): PlaceTerms {
  const terms = [
    ...[name, ...tags].flatMap(searchableWords).flatMap(beginningsOf),
    wholeNameTerm(name),
    areaTerm(geohash),
  ];
  return Object.fromEntries(terms.map(term => [term, true]));
}

/** The terms that every place which matches the text has. */
export function queryTerms(text: string): string[] {
  const terms = foldedWords(text).flatMap(word => beginningsOf(word).slice(-1));
  return [...new Set(terms)].slice(0, MAX_QUERY_TERMS);
}

export function wholeNameTerm(name: string): string {
  return `=${fold(name)}`;
}

export function areaTerm(geohash: string): string {
  return `@${geohash.slice(0, AREA_PRECISION)}`;
}

/** Also as people run them together: "laigle", "montblanc", "lakeridge". */
export function searchableWords(text: string): string[] {
  return [...foldedWords(text), ...text.split(' ').map(fold), fold(text)];
}

function beginningsOf(word: string): string[] {
  const letters = [...word].slice(0, LONGEST_TERM);
  return letters.map((_, last) => letters.slice(0, last + 1).join(''));
}
