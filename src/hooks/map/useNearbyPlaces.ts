import { useCallback } from 'react';
import { NO_FILTERS, passesFilters } from '../../../domain/map/filters';
import type { PlaceSummary } from '../../../domain/map/summary';
import { NEARBY_KM } from '../../../domain/places/nearest';
import type { Position } from '../../../domain/places/place';
import { useNearestPlaces, type NearestPlaces } from './useNearestPlaces';

/** The first page keeps to what is nearby, unless nothing is. */
export function useNearbyPlaces(
  origin: Position | undefined,
  filters = NO_FILTERS,
): NearestPlaces {
  const matches = useCallback(
    (place: PlaceSummary) => passesFilters(place, filters),
    [filters],
  );
  return useNearestPlaces(origin, matches, {
    kinds: filters.kinds,
    enoughKm: NEARBY_KM,
  });
}
