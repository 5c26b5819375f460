import { usePhotoQueue } from '../photos/usePhotoQueue';
import { useAccount } from './useAccount';

/** Uploads the records, then their photos, and counts what could not be sent. */
export function useSendWaiting(): () => Promise<number> {
  const { sync } = useAccount();
  const photoQueue = usePhotoQueue();

  return async () => {
    const records = await sync.run();
    const photos = await photoQueue.flush();
    return records.unsent + photos.unsent;
  };
}
