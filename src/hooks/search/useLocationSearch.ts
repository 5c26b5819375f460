import { useQuery } from '@tanstack/react-query';
import type { FoundLocation } from '../../../domain/geo/location';
import type { Position } from '../../../domain/places/place';
import { searchLocations } from '../../api/geo.api';
import { useIsOnline } from '../app/useIsOnline';
import { useServer } from '../app/useServer';
import { useServerSearch, type Search } from './useServerSearch';

const STAYS_WARM_MS = 5 * 60_000;

export function useLocationSearch(
  text: string,
  near?: Position,
): Search<FoundLocation> {
  const server = useServer();
  // A cold function first loads its index. This lets it do so while the user types.
  useQuery({
    queryKey: ['wakeLocationSearch'],
    queryFn: () => searchLocations(server, ''),
    enabled: useIsOnline(),
    staleTime: STAYS_WARM_MS,
  });

  return useServerSearch('locationSearch', searchLocations, text, near);
}
