import { QueryClient } from '@tanstack/react-query';
import type { Server } from '../api/server';
import type { RuntimeServices } from '../services';
import type { KeyValueStore } from '../services/core';
import type { Account } from '../stores/account';
import { openMapStores, type MapStores } from '../stores/map/mapStores';
import { notePlaceChanged } from '../stores/map/upkeep';
import {
  createOfflinePhotos,
  type OfflinePhotos,
} from '../stores/photos/offlinePhotos';
import { openPhotoCache, type PhotoCache } from '../stores/photos/photoCache';
import { createPhotoQueue, type PhotoQueue } from '../stores/photos/photoQueue';

const VISITOR_FOLDER = 'visitor';

/** All the stores of one user. A visitor has no account and no photo queue. */
export interface Workspace {
  services: RuntimeServices;
  server: Server;
  phoneStorage: KeyValueStore;
  account?: Account;
  queries: QueryClient;
  map: MapStores;
  photos: PhotoCache;
  offlinePhotos: OfflinePhotos;
  photoQueue?: PhotoQueue;
}

export function openWorkspace(
  services: RuntimeServices,
  server: Server,
  phoneStorage: KeyValueStore,
  account: Account | undefined,
): Workspace {
  const queries = createQueryClient();
  const folder = services.openPhotoFolder(account?.uid ?? VISITOR_FOLDER);
  const photos = openPhotoCache(folder, server, account?.closed);
  const base = { services, server, phoneStorage, account, queries, photos };
  const map = openMapStores(base);
  const photoQueue =
    account &&
    createPhotoQueue(account, photos, placeId =>
      notePlaceChanged(map, placeId),
    );
  const offlinePhotos = createOfflinePhotos({
    ...base,
    storage: account?.storage ?? phoneStorage,
    keptPhotos: map.keptPhotos,
  });
  return { ...base, map, offlinePhotos, photoQueue };
}

/** `Server` knows when the phone is offline, and fails at once with the reason. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: false,
        networkMode: 'always',
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
