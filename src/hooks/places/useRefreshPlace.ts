import { useQueryClient } from '@tanstack/react-query';
import { notePlaceChanged } from '../../stores/map/upkeep';
import { useMapStores } from '../map/useMapStores';

/** Begins the key of each query that a change to a place makes stale. */
export const PLACE_LISTS = 'placeLists';

/** Brings the map, search and the lists of places up to date with a change to one place. */
export function useRefreshPlace(): (placeId: string) => Promise<void> {
  const client = useQueryClient();
  const map = useMapStores();
  return async placeId => {
    await Promise.all([
      notePlaceChanged(map, placeId),
      client.invalidateQueries({ queryKey: [PLACE_LISTS] }),
    ]);
  };
}
