import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { MOST_PLACES_IN_VIEW } from '../../domain/places/survey';
import type { Survey } from '../stores/map/explorer';
import { MAP_QUERIES, useMapState, useMapStores } from './useMapStores';
import { useIsOnline } from './useRuntime';

/** Loads what is in view. It gives nothing while the map shows just the cache. */
export function useSurvey(): Survey | undefined {
  const { explorer } = useMapStores();
  const bounds = useMapState(state => state.viewport?.bounds);
  const savedOnly = useMapState(state => state.filters.savedOnly);
  const isOnline = useIsOnline();
  const { data } = useQuery({
    queryKey: [MAP_QUERIES, 'view', bounds],
    queryFn: bounds
      ? () => explorer.survey(bounds, MOST_PLACES_IN_VIEW)
      : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  // Every saved place is in the cache, however wide the view.
  return isOnline && !savedOnly ? data : undefined;
}
