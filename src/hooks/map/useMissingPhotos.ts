import { useStore } from 'zustand';
import { photoIdsOf } from '../../stores/map/downloadArea';
import { useWorkspace } from '../app/useWorkspace';
import { useCachedPlaces } from './useCachedPlaces';

/** The ids of these kept places' photos that are not on the phone yet. */
export function useMissingPhotos(placeIds: Iterable<string>): string[] {
  const missing = useStore(useWorkspace().offlinePhotos.missing);
  return photoIdsOf(useCachedPlaces(), placeIds).filter(id => missing.has(id));
}
