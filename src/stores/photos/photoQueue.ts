import { sortBy } from '../../../domain/lists';
import { describeError, hasCode } from '../../api/errors';
import { removePlacePhoto, uploadPhoto } from '../../api/photos.api';
import type { Unsubscribe } from '../../services/core';
import type { Account } from '../account';
import type { RecordLists } from '../records';
import type { PhotoCache } from './photoCache';
import {
  endPhotoTask,
  isStillQueued,
  notePhotoFailure,
  readPhotoTasks,
  type PhotoTask,
} from './photoTasks';

const FIRST_RETRY_MS = 15_000;
const LONGEST_RETRY_MS = 30 * 60_000;

export interface PhotoQueue {
  /** Tries each task once, and tells how many are left. It never rejects. */
  flush(): Promise<{ unsent: number }>;
  /** Flushes now, on each reconnection, and whenever a session changes. */
  watch(): Unsubscribe;
}

/** Sends one task at a time, so that a removal never overtakes its upload. */
export function createPhotoQueue(
  { server, storage, records, now, closed }: Account,
  cache: PhotoCache,
  onPlaceChanged: (placeId: string) => Promise<unknown>,
): PhotoQueue {
  let latestRound: Promise<void> = Promise.resolve();
  let retry: ReturnType<typeof setTimeout> | undefined;
  let retryAfterMs = FIRST_RETRY_MS;
  let failedAt = 0;

  async function sendForSession(task: PhotoTask): Promise<void> {
    const session = records.find('sessions', task.recordId);
    if (session?.photoIds.includes(task.photoId)) {
      // The server takes a photo only once it has the session that lists it.
      if (session.syncState === 'local') {
        return;
      }
      await uploadPhoto(server, task, await cache.readBase64(task.photoId));
    }
    endPhotoTask(storage, task);
  }

  async function sendForPlace(task: PhotoTask): Promise<void> {
    try {
      await (task.action === 'upload'
        ? uploadPhoto(server, task, await cache.readBase64(task.photoId))
        : removePlacePhoto(server, task));
    } catch (error) {
      if (!hasCode(error, 'functions/not-found')) {
        throw error;
      }
      cache.forget([task.photoId]);
    }
    await onPlaceChanged(task.recordId);
    endPhotoTask(storage, task);
  }

  async function attempt(task: PhotoTask): Promise<void> {
    const { isOnline } = server.status.getState();
    if (!isOnline || closed.aborted || !isStillQueued(storage, task)) {
      return;
    }
    try {
      await (task.kind === 'place' ? sendForPlace(task) : sendForSession(task));
    } catch (error) {
      failedAt = now();
      notePhotoFailure(storage, task, describeError(error));
    }
  }

  async function round(): Promise<void> {
    clearTimeout(retry);
    // Removals go first, since they make room.
    const tasks = sortBy(readPhotoTasks(storage), task =>
      task.action === 'remove' ? 0 : 1,
    );
    for (const task of tasks) {
      await attempt(task);
    }

    if (!closed.aborted && readPhotoTasks(storage).some(task => task.failure)) {
      retry = setTimeout(flush, retryAfterMs);
      retryAfterMs = Math.min(2 * retryAfterMs, LONGEST_RETRY_MS);
    } else {
      retryAfterMs = FIRST_RETRY_MS;
    }
  }

  async function flush(): Promise<{ unsent: number }> {
    latestRound = latestRound.then(round);
    await latestRound;
    return { unsent: readPhotoTasks(storage).length };
  }

  function watch(): Unsubscribe {
    const stopWatchingServer = server.status.subscribe(({ isOnline }) => {
      // A signal that carries small requests but no photo would otherwise loop.
      if (isOnline && now() - failedAt > FIRST_RETRY_MS) {
        flush();
      }
    });
    const stopWatchingSessions = records.onWritten((written, replaced) => {
      cache.forget(photosThatLeft(replaced, written));
      if (written.sessions && readPhotoTasks(storage).length > 0) {
        flush();
      }
    });
    flush();
    return () => {
      clearTimeout(retry);
      stopWatchingServer();
      stopWatchingSessions();
    };
  }

  return { flush, watch };
}

function photosThatLeft(
  before: Partial<RecordLists>,
  after: Partial<RecordLists>,
): string[] {
  const kept = new Set(after.sessions?.flatMap(session => session.photoIds));
  return (before.sessions ?? [])
    .flatMap(session => session.photoIds)
    .filter(id => !kept.has(id));
}
