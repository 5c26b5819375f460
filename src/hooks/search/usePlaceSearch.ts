import { useMemo } from 'react';
import type { Origin } from '../../../domain/map/format';
import type { PlaceSummary } from '../../../domain/map/summary';
import { isBlocked } from '../../../domain/places/blocks';
import { matchPlaces, placeMatcher } from '../../../domain/search/matchPlaces';
import { withNearest } from '../../../domain/search/results';
import { searchPlaces } from '../../api/search.api';
import { useOptionalAccount } from '../account/useAccount';
import { useKnownPlaces } from '../map/useKnownPlaces';
import { useNearestPlaces } from '../map/useNearestPlaces';
import { useBlockedAuthors } from '../places/useBlockedAuthors';
import { PLACE_LISTS } from '../places/useRefreshPlace';
import { useServerSearch, type Progress } from './useServerSearch';

/** Every match within this distance is listed. */
export interface Reach {
  km: number;
  origin: Origin;
  extend: () => void;
}

interface PlaceSearch extends Progress {
  found: PlaceSummary[];
  /** Absent if every match is listed. */
  reach?: Reach;
}

/**
 * The server gives every match unless there are many; then the map's cells give
 * the nearest. Until it answers, and if it never does, the places on the phone serve.
 */
export function usePlaceSearch(text: string, near?: Origin): PlaceSearch {
  const uid = useOptionalAccount()?.uid;
  const blocked = useBlockedAuthors();
  const known = useKnownPlaces();
  const { answer, ...progress } = useServerSearch(
    PLACE_LISTS,
    searchPlaces,
    text,
  );
  const anywhere = answer?.places.filter(place => !isBlocked(place, blocked));
  const found = matchPlaces(anywhere ?? known, text, { near, uid });

  // With no position, the walk sets out from the best match.
  const origin = answer?.isComplete === false ? (near ?? found[0]) : undefined;
  const matches = useMemo(() => placeMatcher(text), [text]);
  const nearest = useNearestPlaces(origin, matches);
  if (!origin) {
    return { ...progress, found };
  }

  const { places, lookedKm: km = 0, lookFurther: extend } = nearest;
  return {
    found: withNearest(found, places, text, { near, uid }),
    reach: extend && { km, origin, extend },
    isLoading: nearest.isLoading,
    error: nearest.error,
    retry: nearest.refetch,
  };
}
