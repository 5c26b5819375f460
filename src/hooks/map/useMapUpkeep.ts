import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { keptIds } from '../../stores/map/mapStores';
import { dropGonePlaces, renewKeptPlaces } from '../../stores/map/recheck';
import { useRecords } from '../account/useRecords';
import { useOnForeground } from '../app/useOnForeground';
import { useServer } from '../app/useServer';
import { useOfflinePhotos } from '../photos/usePhotoCache';
import { MAP_QUERIES, useMapStores } from './useMapStores';

/** At each new contact with the server, checks the cache and renews what is shown. */
export function useRecheckOnContact(): void {
  const server = useServer();
  const queries = useQueryClient();
  const { cache, cells } = useMapStores();

  const recheck = useCallback(() => {
    cells.clear();
    queries.invalidateQueries({ queryKey: [MAP_QUERIES] });
    // If it fails, the next contact tries again.
    dropGonePlaces(server, cache).catch(() => {});
  }, [server, queries, cache, cells]);

  useOnForeground(recheck);
  useEffect(() => {
    recheck();
    return server.status.subscribe(({ isOnline }) => isOnline && recheck());
  }, [server, recheck]);
}

/** Keeps the saved and downloaded places on the phone, with their photos. */
export function useKeepPlacesOffline(): void {
  const server = useServer();
  const { cache, areas } = useMapStores();
  const saves = useRecords(lists => lists.saves);
  const downloaded = useStore(areas.state, state => state.areas);
  const ids = useMemo(() => keptIds(saves, downloaded), [saves, downloaded]);

  useQuery({
    queryKey: [MAP_QUERIES, 'kept', ids],
    queryFn: () => renewKeptPlaces(server, cache, ids).then(() => null),
    gcTime: 0,
  });

  const photoIds = useStore(
    cache.state,
    useShallow(({ places }) => {
      const byId = new Map(places.map(place => [place.id, place.photoIds]));
      return ids.flatMap(id => byId.get(id) ?? []);
    }),
  );
  useOfflinePhotos(photoIds);
}
