import { PLACES_PER_PAGE } from '../map/nearest';
import { eachOnce, type PlaceSummary } from '../map/summary';
import { leadingPlaces, matchPlaces, type Searcher } from './matchPlaces';

export const PLACES_PER_QUERY = 30;

/** What `searchPlaces` found, wherever on earth. */
export interface FoundAnywhere {
  places: PlaceSummary[];
  /** If not, too many match, and the nearest must be looked for in the map's cells. */
  isComplete: boolean;
}

/**
 * Joins the nearest matches with a sample from anywhere. Beside a full page of
 * near ones, a far one is worth listing only if it leads.
 */
export function withNearest(
  sample: PlaceSummary[],
  nearest: PlaceSummary[],
  text: string,
  searcher: Searcher,
): PlaceSummary[] {
  const all = matchPlaces(eachOnce([...sample, ...nearest]), text, searcher);
  return nearest.length < PLACES_PER_PAGE
    ? all
    : [...new Set([...leadingPlaces(all, text, searcher.uid), ...nearest])];
}
