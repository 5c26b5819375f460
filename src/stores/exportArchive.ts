import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { DataExport } from '../api/account.api';
import { ExplainedError } from '../api/errors';
import type { PhotoCache } from './photos/photoCache';

/** What the ZIP format can address. */
const MOST_BYTES = 4e9;
const TRIES_PER_PHOTO = 4;

/**
 * A ZIP of the export and its photos, given piece by piece. A photo that never left
 * another phone can't be had, and the export marks it as missing.
 */
export async function* exportArchive(
  data: DataExport,
  photos: PhotoCache,
  onProgress: (photosDone: number) => void,
): AsyncIterable<Uint8Array> {
  const pieces: Uint8Array[] = [];
  let size = 0;
  const zip = new Zip((error, piece) => {
    if (error) {
      throw error;
    }
    pieces.push(piece);
    size += piece.length;
  });

  function add(file: ZipDeflate | ZipPassThrough, bytes: Uint8Array): void {
    zip.add(file);
    file.push(bytes, true);
    if (size > MOST_BYTES) {
      throw new ExplainedError(
        'Your photos are over the 4 GB that one export can hold. Ask Ridgeward’s support for a copy.',
      );
    }
  }

  const listed: object[] = [];
  for (const photo of data.photos) {
    const jpeg = await readPatiently(photos, photo.id);
    const file = `photos/${photo.id}.jpg`;
    if (jpeg) {
      add(new ZipPassThrough(file), jpeg);
    }
    listed.push(jpeg ? { ...photo, file } : { ...photo, isMissing: true });
    onProgress(listed.length);
    yield* pieces.splice(0);
  }
  const json = JSON.stringify({ ...data, photos: listed }, null, 2);
  add(new ZipDeflate('ridgeward.json'), strToU8(json));
  zip.end();
  yield* pieces;
}

/** One lost request must not cost the whole export. */
function readPatiently(
  photos: PhotoCache,
  id: string,
  triesLeft = TRIES_PER_PHOTO,
): Promise<Uint8Array | undefined> {
  return photos
    .read(id)
    .catch(error =>
      triesLeft > 1
        ? readPatiently(photos, id, triesLeft - 1)
        : Promise.reject(error),
    );
}
