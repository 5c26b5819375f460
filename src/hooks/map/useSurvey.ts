import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { MOST_PLACES_IN_VIEW } from '../../../domain/places/survey';
import type { Survey } from '../../stores/map/explorer';
import { MAP_QUERIES } from '../../stores/map/mapStores';
import { useIsOnline } from '../app/useIsOnline';
import { useMapState, useMapStores } from './useMapStores';

interface SurveyReading {
  /** Absent while the map shows just the cache. */
  survey?: Survey;
  /** For another reason than being offline. */
  hasFailed: boolean;
  refetch(): void;
}

/** Loads what is in view. */
export function useSurvey(): SurveyReading {
  const { explorer } = useMapStores();
  const bounds = useMapState(state => state.viewport?.bounds);
  const savedOnly = useMapState(state => state.filters.savedOnly);
  const isOnline = useIsOnline();
  const { data, isError, refetch } = useQuery({
    queryKey: [MAP_QUERIES, 'view', bounds],
    queryFn: bounds
      ? () => explorer.survey(bounds, MOST_PLACES_IN_VIEW)
      : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  // Every saved place is in the cache, however wide the view.
  const survey = isOnline && !savedOnly ? data : undefined;
  return { survey, hasFailed: isOnline && isError, refetch };
}
