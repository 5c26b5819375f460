import type {
  Attachment,
  RecordWithPhotos,
} from '../../../domain/photos/photo';
import type { KeyValueStore } from '../../services/core';
import { readStored, writeStored } from '../../storage/stored';

/** What the server has yet to be told about one photo. */
export interface PhotoTask extends Attachment {
  action: 'upload' | 'remove';
  /** Why the last try failed, in words for the user. */
  failure?: string;
}

export function readPhotoTasks(storage: KeyValueStore): PhotoTask[] {
  return readStored(storage, 'photos/tasks') ?? [];
}

/** A photo has one task at most, so a removal takes the place of its upload. */
export function addPhotoTasks(
  storage: KeyValueStore,
  added: PhotoTask[],
): void {
  const others = readPhotoTasks(storage).filter(
    task => !added.some(({ photoId }) => photoId === task.photoId),
  );
  writeTasks(storage, [...others, ...added]);
}

export function isStillQueued(
  storage: KeyValueStore,
  task: PhotoTask,
): boolean {
  return readPhotoTasks(storage).some(held => isSame(held, task));
}

export function endPhotoTask(storage: KeyValueStore, task: PhotoTask): void {
  const others = readPhotoTasks(storage).filter(held => !isSame(held, task));
  writeTasks(storage, others);
}

export function notePhotoFailure(
  storage: KeyValueStore,
  task: PhotoTask,
  failure: string,
): void {
  const tasks = readPhotoTasks(storage).map(held =>
    isSame(held, task) ? { ...held, failure } : held,
  );
  writeTasks(storage, tasks);
}

/** The photos that a record will have once the tasks are done. */
export function photoIdsAfter(
  tasks: readonly PhotoTask[],
  record: RecordWithPhotos,
): string[] {
  const ids = new Set(record.photoIds);
  for (const task of tasks.filter(({ recordId }) => recordId === record.id)) {
    if (task.action === 'upload') {
      ids.add(task.photoId);
    } else {
      ids.delete(task.photoId);
    }
  }
  return [...ids];
}

/** An empty queue leaves no key, so a late reply adds nothing to a wiped account. */
function writeTasks(storage: KeyValueStore, tasks: PhotoTask[]): void {
  writeStored(storage, 'photos/tasks', tasks.length > 0 ? tasks : undefined);
}

function isSame(one: PhotoTask, other: PhotoTask): boolean {
  return one.photoId === other.photoId && one.action === other.action;
}
