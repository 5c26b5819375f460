import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Place } from '../../../domain/places/place';
import { MAP_QUERIES } from '../../stores/map/mapStores';
import { readPlace } from '../../stores/map/recheck';
import { useServer } from '../app/useServer';
import { useKnownPlaces } from '../map/useKnownPlaces';
import { useMapStores } from '../map/useMapStores';

interface PlaceReading {
  place?: Place;
  /** It was deleted, or is hidden from this user. */
  isGone: boolean;
  /** The server has answered, or failed to, since this screen opened. */
  wasChecked: boolean;
  error: Error | null;
  refetch(): Promise<unknown>;
}

/** The cached copy at once, then the server's. */
export function usePlace(id: string | undefined): PlaceReading {
  const server = useServer();
  const { cache } = useMapStores();
  const cached = useStore(cache.state, ({ places }) =>
    places.find(place => place.id === id),
  );
  const { data, error, refetch, isFetchedAfterMount } = useQuery({
    queryKey: [MAP_QUERIES, 'place', id],
    queryFn: id
      ? async () => (await readPlace(server, cache, id)) ?? null
      : skipToken,
    gcTime: 0,
  });

  const place = cached ?? data ?? undefined;
  return {
    place,
    isGone: !place && data === null,
    wasChecked: isFetchedAfterMount,
    error,
    refetch,
  };
}

/** As much of a place as its pin knows, for when the rest can't be read. */
export function usePlaceOfPin(id: string): Place | undefined {
  const summary = useKnownPlaces().find(place => place.id === id);
  return useMemo(
    () => summary && { description: '', state: 'visible', ...summary },
    [summary],
  );
}
