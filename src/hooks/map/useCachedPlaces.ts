import { useStore } from 'zustand';
import type { Place } from '../../../domain/places/place';
import { useMapStores } from './useMapStores';

export function useCachedPlaces(): Place[] {
  return useStore(useMapStores().cache.state, state => state.places);
}
