import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Place } from '../../../domain/places/place';
import { fetchPlacesBy } from '../../api/places.api';
import { useAccount } from '../account/useAccount';
import { PLACE_LISTS } from './useRefreshPlace';

export function useMyPlaces(): UseQueryResult<Place[]> {
  const { server, uid } = useAccount();
  return useQuery({
    queryKey: [PLACE_LISTS, 'mine'],
    queryFn: () => fetchPlacesBy(server, uid),
  });
}
