import isEqual from 'fast-deep-equal';
import type { StoreApi } from 'zustand/vanilla';
import type { PhotoSize } from '../../../domain/photos/photo';
import type { Server } from '../../api/server';
import type { CoreServices, Unsubscribe } from '../../services/core';
import type { Account } from '../account';
import type { PhotoCache } from './photoCache';
import { readPhotoTasks } from './photoTasks';

/** Past this many, offline photos are kept as thumbnails only. */
const MAX_OFFLINE_AT_FULL_SIZE = 200;

interface Sources {
  services: CoreServices;
  server: Server;
  account?: Account;
  photos: PhotoCache;
}

/** Keeps these places' photos on the phone, and the rest of the cache within its bound. */
export function keepPhotosOffline(
  { services, server, account, photos }: Sources,
  keptPhotos: StoreApi<string[][]>,
): Unsubscribe {
  let round = new AbortController();

  async function obtainEach(
    ids: string[],
    size: PhotoSize,
    cancelled: AbortSignal,
  ): Promise<void> {
    for (const id of ids) {
      if (!cancelled.aborted) {
        await photos.obtain(id, size);
      }
    }
  }

  function startRound(): void {
    round.abort();
    round = new AbortController();
    const { signal } = round;
    const ids = keptPhotos.getState().flat();
    const tasks = account ? readPhotoTasks(account.storage) : [];
    photos.trim([...ids, ...tasks.map(task => task.photoId)]);
    obtainEach(ids, 'thumb', signal)
      .then(() =>
        obtainEach(ids.slice(0, MAX_OFFLINE_AT_FULL_SIZE), 'full', signal),
      )
      // The next contact with the server tries again.
      .catch(() => {});
  }

  const stops = [
    keptPhotos.subscribe(
      (now, before) => !isEqual(now, before) && startRound(),
    ),
    server.status.subscribe(({ isOnline }) => isOnline && startRound()),
    services.onForeground(startRound),
    () => round.abort(),
  ];
  startRound();
  return () => stops.forEach(stop => stop());
}
