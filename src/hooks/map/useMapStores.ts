import { useStore } from 'zustand';
import type { MapState, MapStores } from '../../stores/map/mapStores';
import { useWorkspace } from '../app/useWorkspace';

export function useMapStores(): MapStores {
  return useWorkspace().map;
}

export function useMapState<Selected>(
  select: (state: MapState) => Selected,
): Selected {
  return useStore(useMapStores().state, select);
}
