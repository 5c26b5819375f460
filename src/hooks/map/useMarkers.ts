import { useMemo } from 'react';
import {
  indexMarkers,
  markersIn,
  type Marker,
} from '../../../domain/places/clusters';
import { countKinds } from '../../../domain/places/mapCells';
import { useMapState } from './useMapStores';
import { useFilteredPlaces } from './useNearbyPlaces';
import { useSurvey } from './useSurvey';

export function useMarkers(): Marker[] {
  const viewport = useMapState(state => state.viewport);
  const filters = useMapState(state => state.filters);
  const places = useFilteredPlaces(filters);
  const cells = useSurvey().survey?.counts;

  const index = useMemo(() => {
    const counts = cells
      ?.map(cell => countKinds(cell, filters.kinds))
      .filter(({ count }) => count > 0);
    return indexMarkers(counts ?? places);
  }, [cells, filters.kinds, places]);

  return useMemo(
    () => (viewport ? markersIn(index, viewport) : []),
    [index, viewport],
  );
}
