import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import type { PhotoSize } from '../../../domain/photos/photo';
import {
  openPhotoCache,
  type PhotoCache,
} from '../../stores/photos/photoCache';
import { readPhotoTasks } from '../../stores/photos/photoTasks';
import { useOptionalAccount } from '../account/useAccount';
import { useIsOnline } from '../app/useIsOnline';
import { useOnForeground } from '../app/useOnForeground';
import { useRuntime } from '../app/useRuntime';

const VISITOR_FOLDER = 'visitor';

/** Past this many, offline photos are kept as thumbnails only. */
const MAX_OFFLINE_AT_FULL_SIZE = 200;

export function usePhotoCache(): PhotoCache {
  const { services, server } = useRuntime();
  const account = useOptionalAccount();

  return useMemo(() => {
    const folder = services.openPhotoFolder(account?.uid ?? VISITOR_FOLDER);
    return openPhotoCache(folder, server, account?.closed);
  }, [services, server, account]);
}

/** The file to show. Until the wanted size is here, the other one serves. */
export function usePhotoFile(
  id: string,
  size: PhotoSize,
): { uri?: string; isLoading: boolean } {
  const cache = usePhotoCache();
  const isOnline = useIsOnline();
  const sharpEnough = cache.uriOf(id, size) ?? cache.uriOf(id, 'full');
  const { isFetching } = useQuery({
    queryKey: ['photo', id, size],
    queryFn: () => cache.obtain(id, size),
    enabled: !sharpEnough && isOnline,
  });
  return {
    uri: sharpEnough ?? cache.uriOf(id, 'thumb'),
    isLoading: isFetching,
  };
}

/**
 * Keeps these photos on the phone, the most wanted first, and keeps the rest of
 * the cache within its bound. The app calls it in one place.
 */
export function useOfflinePhotos(ids: readonly string[]): void {
  const cache = usePhotoCache();
  const account = useOptionalAccount();

  const trim = useCallback(() => {
    const tasks = account ? readPhotoTasks(account.storage) : [];
    cache.trim([...ids, ...tasks.map(task => task.photoId)]);
  }, [cache, account, ids]);
  useEffect(trim, [trim]);
  useOnForeground(trim);

  useQuery({
    queryKey: ['offlinePhotos', ids],
    async queryFn({ signal }) {
      await obtainEach(cache, ids, 'thumb', signal);
      const mostWanted = ids.slice(0, MAX_OFFLINE_AT_FULL_SIZE);
      await obtainEach(cache, mostWanted, 'full', signal);
      return null;
    },
    enabled: useIsOnline(),
  });
}

async function obtainEach(
  cache: PhotoCache,
  ids: readonly string[],
  size: PhotoSize,
  cancelled: AbortSignal,
): Promise<void> {
  for (const id of ids) {
    if (!cancelled.aborted) {
      await cache.obtain(id, size);
    }
  }
}
