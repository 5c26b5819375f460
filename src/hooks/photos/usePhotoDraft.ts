import { useState } from 'react';
import {
  MAX_PHOTOS,
  type RecordKind,
  type RecordWithPhotos,
} from '../../../domain/photos/photo';
import { formatCount } from '../../../domain/units/format';
import { ExplainedError } from '../../api/errors';
import {
  addPhotoTasks,
  endPhotoTask,
  type PhotoTask,
} from '../../stores/photos/photoTasks';
import { useAccount } from '../account/useAccount';
import { useServices } from '../app/useServices';
import { usePhotoCache } from './usePhotoCache';
import { usePhotoIds, usePhotoQueue } from './usePhotoQueue';

/** A record's photos while its form is open. */
export interface PhotoDraft {
  ids: string[];
  limit: number;
  isChanged: boolean;
  /** Photos are on their way in. A form must not save until they are. */
  isAdding: boolean;
  /** Takes what the camera or the gallery gives, as far as there is room. */
  add(uris: string[] | Promise<string[]>): Promise<void>;
  remove(id: string): void;
  /** Queues the changes. Call it once the record is saved. */
  commit(recordId: string): void;
}

export function usePhotoDraft(
  kind: RecordKind,
  record?: RecordWithPhotos,
): PhotoDraft {
  const { reducePhoto, newId } = useServices();
  const { storage } = useAccount();
  const cache = usePhotoCache();
  const queue = usePhotoQueue();
  const [added, setAdded] = useState<string[]>([]);
  const [removed, setRemoved] = useState<string[]>([]);
  const [isAdding, setIsAdding] = useState(false);

  const limit = MAX_PHOTOS[kind];
  const ids = [...new Set([...usePhotoIds(record), ...added])].filter(
    id => !removed.includes(id),
  );

  async function addToDraft(uris: string[]): Promise<void> {
    let failures = 0;
    for (const uri of uris.slice(0, limit - ids.length)) {
      try {
        const id = newId();
        cache.add(id, await reducePhoto(uri));
        setAdded(earlier => [...earlier, id]);
      } catch {
        failures += 1;
      }
    }
    if (failures > 0) {
      throw new ExplainedError(
        `${formatCount(failures, 'photo')} couldn’t be added. The file may be damaged, or the phone full.`,
      );
    }
    // The picker of older Android phones takes no limit.
    if (ids.length + uris.length > limit) {
      throw new ExplainedError(
        `A ${kind} holds ${limit} photos, so the rest were left out.`,
      );
    }
  }

  async function add(uris: string[] | Promise<string[]>): Promise<void> {
    setIsAdding(true);
    try {
      await addToDraft(await uris);
    } finally {
      setIsAdding(false);
    }
  }

  function remove(id: string): void {
    if (added.includes(id)) {
      setAdded(earlier => earlier.filter(other => other !== id));
      cache.forget([id]);
    } else {
      setRemoved(earlier => [...earlier, id]);
    }
  }

  function commit(recordId: string): void {
    function tasks(action: PhotoTask['action'], of: string[]): PhotoTask[] {
      return of.map(photoId => ({ action, photoId, kind, recordId }));
    }
    tasks('upload', removed).forEach(task => endPhotoTask(storage, task));
    // A session lists its own photos, and the server drops those that it leaves out.
    const removals = kind === 'place' ? tasks('remove', removed) : [];
    addPhotoTasks(storage, [...removals, ...tasks('upload', added)]);
    cache.forget(removed);
    queue.flush();
  }

  const isChanged = added.length + removed.length > 0;
  return { ids, limit, isChanged, isAdding, add, remove, commit };
}
