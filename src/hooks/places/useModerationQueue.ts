import {
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type {
  QueuedPlace,
  QueueList,
  QueuePage,
  SuspendedMember,
} from '../../../domain/places/queue';
import { fetchQueuePage, fetchSuspended } from '../../api/moderation.api';
import { useAccount } from '../account/useAccount';
import { PLACE_LISTS } from './useRefreshPlace';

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

export function useSuspendedMembers(): UseQueryResult<SuspendedMember[]> {
  const { server } = useAccount();
  return useQuery({
    queryKey: [PLACE_LISTS, 'suspended'],
    queryFn: () => fetchSuspended(server),
  });
}
