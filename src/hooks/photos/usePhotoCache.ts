import type { PhotoCache } from '../../stores/photos/photoCache';
import { useWorkspace } from '../app/useWorkspace';

export function usePhotoCache(): PhotoCache {
  return useWorkspace().photos;
}
