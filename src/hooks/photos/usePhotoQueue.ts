import { createContext, useContext } from 'react';
import type { RecordWithPhotos } from '../../../domain/photos/photo';
import type { PhotoQueue } from '../../stores/photos/photoQueue';
import {
  PHOTO_TASKS_KEY,
  photoIdsAfter,
  type PhotoTask,
} from '../../stores/photos/photoTasks';
import { useUserStorage } from '../account/useUserStorage';
import { useStoredValue } from '../app/useStoredValue';

export const PhotoQueueContext = createContext<PhotoQueue | undefined>(
  undefined,
);

export function usePhotoQueue(): PhotoQueue {
  const queue = useContext(PhotoQueueContext);
  if (!queue) {
    throw new Error('usePhotoQueue must be used on a screen for members.');
  }
  return queue;
}

/** What waits in the queue. A visitor has nothing there. */
export function usePhotoTasks(): PhotoTask[] {
  const storage = useUserStorage();
  const [tasks = []] = useStoredValue<PhotoTask[]>(storage, PHOTO_TASKS_KEY);
  return tasks;
}

/** A record's photos, with the changes that still wait on this phone. */
export function usePhotoIds(record: RecordWithPhotos | undefined): string[] {
  const tasks = usePhotoTasks();
  return record ? photoIdsAfter(tasks, record) : [];
}
