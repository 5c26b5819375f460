import type { Place, Position } from '../../domain/places/place';
import { rankPlaces } from '../../domain/search/rankPlaces';
import { searchPlaces } from '../api/search.api';
import { useServerSearch, type Search } from './useServerSearch';

/** Until the server answers, and if it never does, the cached places serve. */
export function usePlaceSearch(text: string, near?: Position): Search<Place> {
  const search = useServerSearch('placeSearch', searchPlaces, text, near);
  return { ...search, found: rankPlaces(search.found, text, near) }; // UNBUILT
}
