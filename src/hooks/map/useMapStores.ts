import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { MapState, MapStores } from '../../stores/map/mapStores';

/** The start of the key of every query that fills the place cache. */
export const MAP_QUERIES = 'map';

export const MapStoresContext = createContext<MapStores | undefined>(undefined);

export function useMapStores(): MapStores {
  const stores = useContext(MapStoresContext);
  if (!stores) {
    throw new Error('useMapStores must be used inside PlacesProvider.');
  }
  return stores;
}

export function useMapState<Selected>(
  select: (state: MapState) => Selected,
): Selected {
  return useStore(useMapStores().state, select);
}
