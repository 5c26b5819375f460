import {
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { summaryIdOf, type Period } from '../../../domain/assistant/summary';
import { refreshUsage } from '../../stores/assistant';
import {
  generateSummary,
  pullSummaries,
  type SummariesById,
} from '../../stores/summaries';
import { useAccount } from '../account/useAccount';
import { useFeedback } from '../app/useFeedback';
import { useIsOnline } from '../app/useIsOnline';
import { useStoredValue } from '../app/useStoredValue';

/** `summaries` is absent until this phone has fetched them once. */
export function useSummaries(): {
  summaries?: SummariesById;
  refresh: UseQueryResult;
} {
  const account = useAccount();
  const [summaries] = useStoredValue(account.storage, 'assistant/summaries');
  const refresh = useQuery({
    queryKey: ['summariesRefresh'],
    queryFn: () =>
      Promise.all([pullSummaries(account), refreshUsage(account, 'summaries')]),
    enabled: useIsOnline(),
  });
  return { summaries, refresh };
}

/** The state is kept by period, so that it outlives a card that scrolls away. */
export function useSummaryWriter(period: Period): {
  write: () => void;
  isWriting: boolean;
} {
  const account = useAccount();
  const feedback = useFeedback();
  const client = useQueryClient();
  const mutationKey = ['writeSummary', summaryIdOf(period)];
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: () => generateSummary(account, period),
    onSuccess: () => feedback.succeeded('Summary written'),
    onError: feedback.failed,
  });

  function write(): void {
    if (client.isMutating({ mutationKey }) === 0) {
      mutate();
    }
  }

  return { write, isWriting: useIsMutating({ mutationKey }) > 0 };
}
