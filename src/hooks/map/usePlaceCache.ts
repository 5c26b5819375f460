import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Place } from '../../../domain/places/place';
import { readPlace } from '../../stores/map/recheck';
import { useServer } from '../app/useServer';
import { MAP_QUERIES, useMapStores } from './useMapStores';

export function useCachedPlaces(): Place[] {
  return useStore(useMapStores().cache.state, state => state.places);
}

interface PlaceCacheActions {
  /** After any change to a place, deleting it too. It never rejects. */
  noteChanged(placeId: string): Promise<void>;
}

export function usePlaceCache(): PlaceCacheActions {
  const { cache, cells } = useMapStores();
  const server = useServer();
  const queries = useQueryClient();

  return useMemo(
    () => ({
      async noteChanged(placeId) {
        await Promise.allSettled([readPlace(server, cache, placeId)]);
        cells.clear();
        queries.invalidateQueries({ queryKey: [MAP_QUERIES] });
      },
    }),
    [server, cache, cells, queries],
  );
}
