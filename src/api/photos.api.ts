import {
  isWholeJpeg,
  type Attachment,
  type PhotoSize,
} from '../../domain/photos/photo';
import { OfflineError } from './errors';
import type { Server } from './server';

/** Long enough for one photo over a weak signal. */
const TRANSFER_TIMEOUT_MS = 120_000;
const NOT_FOUND = 404;

export async function uploadPhoto(
  server: Server,
  { photoId, kind, recordId }: Attachment,
  base64: string,
): Promise<void> {
  await server.call(
    'uploadPhoto',
    { photoId, kind, recordId, base64 },
    TRANSFER_TIMEOUT_MS,
  );
}

export async function removePlacePhoto(
  server: Server,
  { photoId, recordId }: Attachment,
): Promise<void> {
  await server.call('removePlacePhoto', { photoId, recordId });
}

/** Gives nothing for a photo that is gone, or that this user may not see. */
export function fetchPhoto(
  server: Server,
  id: string,
  size: PhotoSize,
): Promise<Uint8Array | undefined> {
  return server.request(async () => {
    const token = await server.auth.currentUser?.getIdToken();
    const response = await fetch(
      `${server.functionsUrl}/photo/${encodeURIComponent(id)}/${size}`,
      { headers: token ? { Authorization: `Bearer ${token}` } : {} },
    ).catch(asOffline);

    if (response.status === NOT_FOUND) {
      return undefined;
    }
    if (!response.ok) {
      throw new Error(`A photo was refused with status ${response.status}.`);
    }
    const jpeg = new Uint8Array(await response.arrayBuffer().catch(asOffline));
    // On Android, a body that the network cut off arrives with no error.
    return isWholeJpeg(jpeg) ? jpeg : asOffline();
  }, TRANSFER_TIMEOUT_MS);
}

function asOffline(): never {
  throw new OfflineError();
}
