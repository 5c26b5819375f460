import { useMemo } from 'react';
import { markersOf, type Marker } from '../../../domain/map/clusters';
import { countFilters, passesFilters } from '../../../domain/map/filters';
import { eachOnce } from '../../../domain/map/summary';
import { countsOnly } from '../../../domain/map/survey';
import { isBlocked } from '../../../domain/places/blocks';
import { contains } from '../../../domain/places/geometry';
import { useBlockedAuthors } from '../places/useBlockedAuthors';
import { useCachedPlaces } from './useCachedPlaces';
import { useMapState } from './useMapStores';
import { useNearbyPlaces } from './useNearbyPlaces';
import { useOrigin } from './useOrigin';
import { useSurvey } from './useSurvey';

export function useMarkers(): Marker[] {
  const viewport = useMapState(state => state.viewport);
  const filters = useMapState(state => state.filters);
  const shownPlaceId = useMapState(state => state.shownPlaceId);
  const blocked = useBlockedAuthors();
  const opened = useCachedPlaces();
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
      const unwanted = opened.filter(place => isBlocked(place, blocked));
      const counts = survey.counts.filter(
        counted => !unwanted.some(place => countsOnly(counted, place)),
      );
      return markersOf([...places, ...counts], viewport.zoom);
    }
    // Counts know only layers, so the nearest matches stand in for them.
    const inView = nearest.filter(place => contains(viewport.bounds, place));
    return markersOf(eachOnce([...places, ...inView]), viewport.zoom);
  }, [viewport, filters, shownPlaceId, blocked, opened, survey, nearest]);
}
