import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  applyFilters,
  NO_FILTERS,
  type Filters,
} from '../../../domain/places/filters';
import {
  byDistance,
  nearbyOrAll,
  PLACES_PER_PAGE,
} from '../../../domain/places/nearest';
import type { Place, Position } from '../../../domain/places/place';
import { MAP_QUERIES } from '../../stores/map/mapStores';
import { useIsOnline } from '../app/useIsOnline';
import { useCachedPlaces } from './useCachedPlaces';
import { useMapStores } from './useMapStores';
import { useSavedIds } from './useSavedPlaces';

export function useFilteredPlaces(filters: Filters): Place[] {
  const places = useCachedPlaces();
  const savedIds = useSavedIds();
  return useMemo(
    () => applyFilters(places, filters, savedIds),
    [places, filters, savedIds],
  );
}

export interface NearbyPlaces {
  /** Nearest first. Offline, they are those of the cache. */
  places: Place[];
  /** Whether one more page could add any. */
  hasMore: boolean;
  isLoading: boolean;
  error: Error | null;
  refetch(): Promise<unknown>;
}

/** The first page keeps to what is nearby, unless nothing is. */
export function useNearbyPlaces(
  origin: Position | undefined,
  filters = NO_FILTERS,
  pages = 1,
): NearbyPlaces {
  const { explorer } = useMapStores();
  const isOnline = useIsOnline();
  const cachedCount = useCachedPlaces().length;
  const matching = useFilteredPlaces(filters);
  const wanted = pages * PLACES_PER_PAGE;
  const reachesFar = pages > 1 || filters.savedOnly;

  const {
    data: total = 0,
    isLoading,
    error,
    refetch,
  } = useQuery({
    queryKey: [MAP_QUERIES, 'nearest', origin?.lat, origin?.lng, wanted],
    queryFn: origin ? () => explorer.loadNearest(origin, wanted) : skipToken,
    gcTime: 0,
  });

  const places = useMemo(() => {
    if (!origin) {
      return [];
    }
    const nearest = byDistance(matching, origin).slice(0, wanted);
    return reachesFar ? nearest : nearbyOrAll(nearest, origin);
  }, [matching, origin, wanted, reachesFar]);

  return {
    places,
    hasMore: places.length < matching.length || cachedCount < total,
    isLoading: isLoading && isOnline,
    error,
    refetch,
  };
}
