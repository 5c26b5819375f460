import { matcherFor, searchable } from '../text/matching';
import type { Area } from './locationIndex';

/** So "Jackson, MI" is in Michigan before it is in Mississippi. */
const POINTS_IF_ONLY_BEGUN = -2;

const wordsByArea = new WeakMap<Area, string>();

/** Gives 0 for an area that the typed words name, and less for any other. */
export type AreaScorer = (area: Area) => number;

export function areaScorer(typed: string[]): AreaScorer {
  if (typed.length === 0) {
    return () => 0;
  }
  const matches = matcherFor(typed.join(' '));
  return area => {
    const words = wordsOf(area);
    if (typed.every(word => words.includes(` ${word} `))) {
      return 0;
    }
    return matches(words) ? POINTS_IF_ONLY_BEGUN : -Infinity;
  };
}

function wordsOf(area: Area): string {
  const words =
    wordsByArea.get(area) ??
    [area.region, area.country, ...area.shortNames].map(searchable).join('');
  wordsByArea.set(area, words);
  return words;
}
