import { useQueryClient } from '@tanstack/react-query';
import { usePlaceCache } from '../map/usePlaceCache';

/** Begins the key of each query that a change to a place makes stale. */
export const PLACE_LISTS = 'placeLists';

/** Brings the map, search and the lists above up to date with a change to one place. */
export function useRefreshPlace(): (placeId: string) => Promise<void> {
  const client = useQueryClient();
  const cache = usePlaceCache();
  return async placeId => {
    await Promise.all([
      cache.noteChanged(placeId),
      client.invalidateQueries({ queryKey: [PLACE_LISTS] }),
    ]);
  };
}
