import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Place } from '../../../domain/places/place';
import {
  fetchQueuePage,
  type QueuedPlace,
  type QueueList,
  type QueuePage,
} from '../../api/moderation.api';
import { fetchPlacesBy } from '../../api/places.api';
import { useAccount } from '../account/useAccount';
import { usePlaceCache } from '../map/usePlaceCache';

/** Begins the key of each query that a change to a place makes stale. */
export const PLACE_LISTS = 'placeLists';

export function useMyPlaces(): UseQueryResult<Place[]> {
  const { server, uid } = useAccount();
  return useQuery({
    queryKey: [PLACE_LISTS, 'mine'],
    queryFn: () => fetchPlacesBy(server, uid),
  });
}

export function useModerationQueue(
  list: QueueList,
): UseInfiniteQueryResult<QueuedPlace[]> {
  const { server } = useAccount();
  return useInfiniteQuery({
    queryKey: [PLACE_LISTS, list],
    queryFn: ({ pageParam }: { pageParam: QueuePage['next'] }) =>
      fetchQueuePage(server, list, pageParam),
    initialPageParam: undefined,
    getNextPageParam: page => page.next,
    select: ({ pages }) => pages.flatMap(page => page.places),
  });
}

/** Brings the map, search and the lists above up to date with a change to one place. */
export function useRefreshPlace(): (placeId: string) => Promise<void> {
  const client = useQueryClient();
  const cache = usePlaceCache();
  return async placeId => {
    await Promise.all([
      cache.noteChanged(placeId),
      client.invalidateQueries({ queryKey: [PLACE_LISTS] }),
    ]);
  };
}
