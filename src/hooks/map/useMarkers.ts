import { useMemo } from 'react';
import { markersOf, type Marker } from '../../../domain/map/clusters';
import { countFilters, passesFilters } from '../../../domain/map/filters';
import { eachOnce } from '../../../domain/map/summary';
import { isBlocked } from '../../../domain/places/blocks';
import { contains } from '../../../domain/places/geometry';
import { useBlockedAuthors } from '../places/useBlockedAuthors';
import { useMapState } from './useMapStores';
import { useNearbyPlaces } from './useNearbyPlaces';
import { useOrigin } from './useOrigin';
import { useSurvey } from './useSurvey';

export function useMarkers(): Marker[] {
  const viewport = useMapState(state => state.viewport);
  const filters = useMapState(state => state.filters);
  const shownPlaceId = useMapState(state => state.shownPlaceId);
  const blocked = useBlockedAuthors();
  const survey = useSurvey().found;
  const nearest = useNearbyPlaces(useOrigin(), filters).places;

  return useMemo(() => {
    if (!viewport) {
      return [];
    }
    const places = survey.places.filter(
      place =>
        !isBlocked(place, blocked) &&
        (place.id === shownPlaceId || passesFilters(place, filters)),
    );
    if (countFilters(filters) === 0) {
      return markersOf([...places, ...survey.counts], viewport.zoom);
    }
    // Counts know only layers, so the nearest matches stand in for them.
    const inView = nearest.filter(place => contains(viewport.bounds, place));
    return markersOf(eachOnce([...places, ...inView]), viewport.zoom);
  }, [viewport, filters, shownPlaceId, blocked, survey, nearest]);
}
