import { sortBy } from '../../../domain/lists';
import { PHOTO_SIZES, type PhotoSize } from '../../../domain/photos/photo';
import { ExplainedError } from '../../api/errors';
import { fetchPhoto } from '../../api/photos.api';
import type { Server } from '../../api/server';
import type { PhotoFolder } from '../../services/photos';

/** Files that are on the phone only because they were shown. */
export const MAX_RECENT_FILES = 300;

/** One user's photo files: those that wait to upload, and those downloaded. */
export interface PhotoCache {
  /** The file of this size or, failing that, a larger one. */
  uriOf(id: string, size: PhotoSize): string | undefined;
  /** The whole photo, from this phone or the server. It is not kept. */
  read(id: string): Promise<Uint8Array | undefined>;
  /** Keeps a photo that was just taken or chosen. */
  add(id: string, jpeg: Uint8Array): void;
  readBase64(id: string): Promise<string>;
  /** Downloads it unless it is here, and tells whether it now is. */
  obtain(id: string, size: PhotoSize): Promise<boolean>;
  forget(ids: readonly string[]): void;
  /** Drops the oldest files, other than those of these photos. */
  trim(neededIds: readonly string[]): void;
}

export function openPhotoCache(
  folder: PhotoFolder,
  server: Server,
  closed?: AbortSignal,
): PhotoCache {
  function uriOf(id: string, size: PhotoSize): string | undefined {
    const sharpEnough = PHOTO_SIZES.slice(PHOTO_SIZES.indexOf(size));
    return sharpEnough
      .map(held => folder.uriOf(fileName(id, held)))
      .find(Boolean);
  }

  return {
    uriOf,
    read: id =>
      uriOf(id, 'full')
        ? folder.read(fileName(id, 'full'))
        : fetchPhoto(server, id, 'full'),
    add: (id, jpeg) => folder.write(fileName(id, 'full'), jpeg),
    readBase64: id =>
      folder.readBase64(fileName(id, 'full')).catch(() => {
        throw new ExplainedError('The photo can’t be read on this phone.');
      }),
    async obtain(id, size) {
      if (uriOf(id, size)) {
        return true;
      }
      const jpeg = await fetchPhoto(server, id, size);
      if (!jpeg || closed?.aborted) {
        return false;
      }
      folder.write(fileName(id, size), jpeg);
      return true;
    },
    forget: ids => fileNames(ids).forEach(folder.remove),
    trim(neededIds) {
      const needed = new Set(fileNames(neededIds));
      const others = folder.list().filter(file => !needed.has(file.name));
      sortBy(others, file => -file.writtenAt)
        .slice(MAX_RECENT_FILES)
        .forEach(file => folder.remove(file.name));
    },
  };
}

function fileName(id: string, size: PhotoSize): string {
  return `${id}.${size}.jpg`;
}

function fileNames(ids: readonly string[]): string[] {
  return ids.flatMap(id => PHOTO_SIZES.map(size => fileName(id, size)));
}
