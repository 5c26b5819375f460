import { useQuery } from '@tanstack/react-query';
import { searchLocations } from '../../api/geo.api';
import { searchPlaces } from '../../api/search.api';
import { useIsOnline } from '../app/useIsOnline';
import { useServer } from '../app/useServer';

const STAYS_WARM_MS = 5 * 60_000;

/** An empty search reads nothing, and lets cold functions start while the user types. */
export function useWakeSearch(): void {
  const server = useServer();
  useQuery({
    queryKey: ['wakeSearch'],
    queryFn: () =>
      Promise.all([searchPlaces(server, ''), searchLocations(server, '')]),
    enabled: useIsOnline(),
    staleTime: STAYS_WARM_MS,
  });
}
