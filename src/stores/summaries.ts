import type { Period, Summary } from '../../domain/assistant/summary';
import { requestSummary } from '../api/assistant.api';
import { readStored } from '../storage/stored';
import type { Account } from './account';
import { storeUnlessClosed, pullNewItems, syncThenAsk } from './assistant';

export type SummariesById = Record<string, Summary>;

export async function generateSummary(
  account: Account,
  period: Period,
): Promise<void> {
  const { summary } = await syncThenAsk(account, 'summaries', () =>
    requestSummary(account.server, period),
  );
  keepSummaries(account, [summary]);
}

export function pullSummaries(account: Account): Promise<void> {
  return pullNewItems(account, 'summaries', keepSummaries);
}

function keepSummaries(account: Account, summaries: Summary[]): void {
  storeUnlessClosed(account, 'assistant/summaries', {
    ...readStored(account.storage, 'assistant/summaries'),
    ...Object.fromEntries(summaries.map(summary => [summary.id, summary])),
  });
}
