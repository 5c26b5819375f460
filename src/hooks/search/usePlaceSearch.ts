import type { Place, Position } from '../../../domain/places/place';
import { matchPlaces } from '../../../domain/search/matchPlaces';
import { searchPlaces } from '../../api/search.api';
import { useOptionalAccount } from '../account/useAccount';
import { useCachedPlaces } from '../map/useCachedPlaces';
import { PLACE_LISTS } from '../places/useRefreshPlace';
import { useServerSearch, type Search } from './useServerSearch';

/** Until the server answers, and if it never does, the cached places serve. */
export function usePlaceSearch(text: string, near?: Position): Search<Place> {
  const uid = useOptionalAccount()?.uid;
  const search = useServerSearch(PLACE_LISTS, searchPlaces, text, near);
  const cached = useCachedPlaces().filter(place => place.state === 'visible');
  const places = search.isAnswered ? search.found : cached;
  return { ...search, found: matchPlaces(places, text, { near, uid }) };
}
