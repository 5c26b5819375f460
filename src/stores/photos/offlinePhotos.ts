import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PhotoSize } from '../../../domain/photos/photo';
import type { Server } from '../../api/server';
import type {
  CoreServices,
  KeyValueStore,
  Unsubscribe,
} from '../../services/core';
import { readStored, writeStored } from '../../storage/stored';
import type { PhotoCache } from './photoCache';
import { readPhotoTasks } from './photoTasks';

/** Past this many, offline photos are kept at a card's size. */
const MOST_AT_FULL_SIZE = 200;
const FIRST_RETRY_MS = 4000;
const LONGEST_RETRY_MS = 10 * 60_000;

/**
 * The photos of the places that stay on the phone. Unasked, mobile data carries
 * only each place's first photo, at a row's size. The rest waits for Wi-Fi.
 */
export interface OfflinePhotos {
  /** The photos that are not on the phone yet, at a card's size or more. */
  missing: StoreApi<ReadonlySet<string>>;
  /** Fetches these on any connection, and carries on after a failure or a restart. */
  ask(photoIds: string[]): void;
  watch(): Unsubscribe;
}

interface Sources {
  services: CoreServices;
  server: Server;
  storage: KeyValueStore;
  photos: PhotoCache;
  /** The photo ids of each kept place, the most wanted place first. */
  keptPhotos: StoreApi<string[][]>;
}

interface Download {
  id: string;
  size: PhotoSize;
}

export function createOfflinePhotos({
  services,
  server,
  storage,
  photos,
  keptPhotos,
}: Sources): OfflinePhotos {
  const missing = createStore<ReadonlySet<string>>(() => new Set());
  let isOnWifi = false;
  let retryAfterMs = FIRST_RETRY_MS;
  let round = new AbortController();
  let retry: ReturnType<typeof setTimeout> | undefined;

  function wanted(): Download[] {
    const places = keptPhotos.getState();
    const asked = new Set(readStored(storage, 'photos/asked'));
    const covers = places.flatMap(ids => ids.slice(0, 1));
    const allowed = places.flat().filter(id => isOnWifi || asked.has(id));
    return [
      ...covers.map((id): Download => ({ id, size: 'row' })),
      ...allowed.map((id, index): Download => ({
        id,
        size: isOnWifi && index < MOST_AT_FULL_SIZE ? 'full' : 'thumb',
      })),
    ];
  }

  function noteSettled(id: string): void {
    const rest = new Set(missing.getState());
    if (rest.delete(id)) {
      missing.setState(rest, true);
    }
  }

  async function download(cancelled: AbortSignal): Promise<void> {
    for (const { id, size } of wanted()) {
      if (cancelled.aborted || !server.status.getState().isOnline) {
        return;
      }
      try {
        await photos.obtain(id, size);
        if (size !== 'row') {
          noteSettled(id);
        }
      } catch {
        retryLater(cancelled);
      }
    }
    if (!retry) {
      retryAfterMs = FIRST_RETRY_MS;
    }
  }

  function retryLater(cancelled: AbortSignal): void {
    if (!cancelled.aborted && !retry) {
      retry = setTimeout(startRound, retryAfterMs);
      retryAfterMs = Math.min(2 * retryAfterMs, LONGEST_RETRY_MS);
    }
  }

  function endRound(): void {
    round.abort();
    clearTimeout(retry);
    retry = undefined;
  }

  function startRound(): void {
    endRound();
    round = new AbortController();
    const ids = keptPhotos.getState().flat();
    photos.trim([...ids, ...readPhotoTasks(storage).map(task => task.photoId)]);
    missing.setState(
      new Set(ids.filter(id => !photos.uriOf(id, 'thumb'))),
      true,
    );
    download(round.signal);
  }

  function ask(photoIds: string[]): void {
    const earlier = readStored(storage, 'photos/asked') ?? [];
    const waiting = earlier.filter(id => missing.getState().has(id));
    writeStored(storage, 'photos/asked', [
      ...new Set([...waiting, ...photoIds]),
    ]);
    startRound();
  }

  function watch(): Unsubscribe {
    const stops = [
      keptPhotos.subscribe(
        (now, before) => !isEqual(now, before) && startRound(),
      ),
      // A signal that carries small requests but no photo would otherwise loop.
      server.status.subscribe(
        ({ isOnline }) => isOnline && !retry && startRound(),
      ),
      services.onForeground(startRound),
      services.network.watch((_hasSignal, hasWifi) => {
        if (hasWifi !== isOnWifi) {
          isOnWifi = hasWifi;
          startRound();
        }
      }),
      endRound,
    ];
    startRound();
    return () => stops.forEach(stop => stop());
  }

  return { missing, ask, watch };
}
