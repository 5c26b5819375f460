import { useEffect, useMemo, type ReactNode } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useOnForeground } from '../../hooks/useOnForeground';
import { usePhotoCache } from '../../hooks/usePhotoCache';
import { PhotoQueueContext } from '../../hooks/usePhotoQueue';
import { usePlaceCache } from '../../hooks/usePlaceCache';
import { createPhotoQueue } from '../../stores/photoQueue';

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
