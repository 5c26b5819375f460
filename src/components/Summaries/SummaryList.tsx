import type { ReactNode } from 'react';
import { useSummaries } from '../../hooks/assistant/useSummaries';
import { SummariesSkeleton } from '../skeletons/SummariesSkeleton';
import { ErrorState, OfflineBanner } from '../ui';
import { PeriodList } from './PeriodList';

export function SummaryList(): ReactNode {
  const { summaries, refresh } = useSummaries();

  if (!summaries && refresh.isLoading) {
    return <SummariesSkeleton />;
  }
  if (!summaries && refresh.error) {
    return (
      <ErrorState
        title="Your summaries didn’t load"
        error={refresh.error}
        onRetry={refresh.refetch}
      />
    );
  }
  return (
    <>
      <OfflineBanner meaning="New summaries need a connection." />
      <PeriodList summaries={summaries ?? {}} />
    </>
  );
}
