import type { PlaceSummary } from '../map/summary';
import { withActivityWords } from '../text/activityWords';
import { spellingsOf, tailsOf } from '../text/spellings';
import { placeLabels } from './placeLabels';

// Firestore cannot match text, so a place is filed under terms: each letter,
// each run of three letters, and the beginnings of each word. A place that
// matches a search has all of its terms; `matchPlaces` drops the few others.

const RUN_LENGTH = 3;
const LONGEST_BEGINNING = 4;
const MOST_QUERY_TERMS = 12;

export function placeTerms(place: PlaceSummary): string[] {
  const terms = [place.name, ...placeLabels(place).flatMap(withActivityWords)]
    .flatMap(spellingsOf)
    .flatMap(words => [
      ...words.join(''),
      ...runsOf(words.join('')),
      ...tailsOf(words).flatMap(beginningsOf),
    ]);
  return [...new Set(terms)];
}

/** Terms that every place which matches the text has. */
export function queryTerms(text: string): string[] {
  const spellings = spellingsOf(text);
  const terms = (spellings[0] ?? []).flatMap((_, position) => {
    const forms = spellings.map(words => words[position] ?? '');
    // A later word may continue the one before it: "black rock", Blackrock.
    const beginnings = position === 0 ? inAll(forms.map(beginningsOf)) : [];
    return [...beginnings.slice(-1), ...insideTerms(forms)];
  });
  return [...new Set(terms)].slice(0, MOST_QUERY_TERMS);
}

function insideTerms(forms: string[]): string[] {
  const runs = inAll(forms.map(runsOf));
  return runs.length > 0
    ? runs.filter((_, at) => at % RUN_LENGTH === 0 || at === runs.length - 1)
    : inAll(forms.map(form => [...form]));
}

function inAll([first = [], ...others]: string[][]): string[] {
  return first.filter(term => others.every(list => list.includes(term)));
}

function runsOf(word: string): string[] {
  const letters = [...word];
  return letters
    .slice(RUN_LENGTH - 1)
    .map((_, first) => letters.slice(first, first + RUN_LENGTH).join(''));
}

function beginningsOf(word: string): string[] {
  const letters = [...word].slice(0, LONGEST_BEGINNING);
  return letters.map((_, last) => `^${letters.slice(0, last + 1).join('')}`);
}
