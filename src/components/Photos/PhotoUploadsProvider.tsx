import { useEffect, useMemo, type ReactNode } from 'react';
import { useAccount } from '../../hooks/account/useAccount';
import { useOnForeground } from '../../hooks/app/useOnForeground';
import { usePlaceCache } from '../../hooks/map/usePlaceCache';
import { usePhotoCache } from '../../hooks/photos/usePhotoCache';
import { PhotoQueueContext } from '../../hooks/photos/usePhotoQueue';
import { createPhotoQueue } from '../../stores/photos/photoQueue';

/** Works through the member's photo queue for as long as they are signed in. */
export function PhotoUploadsProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const account = useAccount();
  const cache = usePhotoCache();
  const { noteChanged } = usePlaceCache();
  const queue = useMemo(
    () => createPhotoQueue(account, cache, noteChanged),
    [account, cache, noteChanged],
  );
  useEffect(() => queue.watch(), [queue]);
  useOnForeground(queue.flush);

  return <PhotoQueueContext value={queue}>{children}</PhotoQueueContext>;
}
