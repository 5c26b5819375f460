import type { RecordWithPhotos } from '../../../domain/photos/photo';
import type { PhotoQueue } from '../../stores/photos/photoQueue';
import { photoIdsAfter, type PhotoTask } from '../../stores/photos/photoTasks';
import { useUserStorage } from '../account/useUserStorage';
import { useStoredValue } from '../app/useStoredValue';
import { useWorkspace } from '../app/useWorkspace';

export function usePhotoQueue(): PhotoQueue {
  const queue = useWorkspace().photoQueue;
  if (!queue) {
    throw new Error('usePhotoQueue must be used on a screen for members.');
  }
  return queue;
}

/** What waits in the queue. A visitor has nothing there. */
export function usePhotoTasks(): PhotoTask[] {
  const storage = useUserStorage();
  const [tasks = []] = useStoredValue(storage, 'photos/tasks');
  return tasks;
}

/** A record's photos, with the changes that still wait on this phone. */
export function usePhotoIds(record: RecordWithPhotos | undefined): string[] {
  const tasks = usePhotoTasks();
  return record ? photoIdsAfter(tasks, record) : [];
}
