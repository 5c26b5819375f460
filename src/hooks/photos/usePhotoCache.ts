import { useQuery } from '@tanstack/react-query';
import type { PhotoSize } from '../../../domain/photos/photo';
import type { PhotoCache } from '../../stores/photos/photoCache';
import { useIsOnline } from '../app/useIsOnline';
import { useWorkspace } from '../app/useWorkspace';

export function usePhotoCache(): PhotoCache {
  return useWorkspace().photos;
}

/** The file to show. Until the wanted size is here, the other one serves. */
export function usePhotoFile(
  id: string,
  size: PhotoSize,
): { uri?: string; isLoading: boolean } {
  const cache = usePhotoCache();
  const isOnline = useIsOnline();
  const sharpEnough = cache.uriOf(id, size) ?? cache.uriOf(id, 'full');
  const { isFetching } = useQuery({
    queryKey: ['photo', id, size],
    queryFn: () => cache.obtain(id, size),
    enabled: !sharpEnough && isOnline,
  });
  return {
    uri: sharpEnough ?? cache.uriOf(id, 'thumb'),
    isLoading: isFetching,
  };
}
