import type {
  Period,
  Summary,
  SummaryRemoval,
} from '../../domain/assistant/summary';
import { requestSummary, requestSummaryRemoval } from '../api/assistant.api';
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

export async function removeSummary(
  account: Account,
  id: string,
): Promise<void> {
  keepSummaries(account, [await requestSummaryRemoval(account.server, id)]);
}

export function pullSummaries(account: Account): Promise<void> {
  return pullNewItems(account, 'summaries', keepSummaries);
}

function keepSummaries(
  account: Account,
  news: (Summary | SummaryRemoval)[],
): void {
  const summaries = { ...readStored(account.storage, 'assistant/summaries') };
  for (const item of news) {
    if ('isRemoved' in item) {
      delete summaries[item.id];
    } else {
      summaries[item.id] = item;
    }
  }
  storeUnlessClosed(account, 'assistant/summaries', summaries);
}
