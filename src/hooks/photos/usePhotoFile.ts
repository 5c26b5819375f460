import { useQuery } from '@tanstack/react-query';
import type { PhotoSize } from '../../../domain/photos/photo';
import { useIsOnline } from '../app/useIsOnline';
import { usePhotoCache } from './usePhotoCache';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 2 * 60_000;

/** The file to show. Until the wanted size is here, a smaller one serves. */
export function usePhotoFile(
  id: string,
  size: PhotoSize,
): { uri?: string; isLoading: boolean } {
  const cache = usePhotoCache();
  const isOnline = useIsOnline();
  const sharpEnough = cache.uriOf(id, size);
  const { isLoading } = useQuery({
    queryKey: ['photo', id, size],
    queryFn: () => cache.obtain(id, size),
    enabled: !sharpEnough && isOnline,
    // A session arrives before its photos, which the other phone may still be sending.
    refetchInterval: ({ state }) =>
      Math.min(
        FIRST_RETRY_MS * 2 ** (state.dataUpdateCount + state.errorUpdateCount),
        LONGEST_RETRY_MS,
      ),
    notifyOnChangeProps: ['isFetching'],
  });
  return {
    uri: sharpEnough ?? cache.uriOf(id, 'thumb') ?? cache.uriOf(id, 'row'),
    isLoading,
  };
}
