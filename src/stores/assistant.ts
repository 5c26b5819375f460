import type { AllowanceKind, Usage } from '../../domain/allowance';
import type { Instant } from '../../domain/calendar/days';
import {
  fetchUsage,
  fetchItemsFrom,
  PAGE_SIZE,
  type AssistantCollection,
} from '../api/assistant.api';
import { ExplainedError, hasCode } from '../api/errors';
import type { StoredKey, StoredValues } from '../storage/schema';
import { readStored, writeStored } from '../storage/stored';
import type { Account } from './account';

export function usageKey(kind: AllowanceKind): `assistant/usage/${string}` {
  return `assistant/usage/${kind}`;
}

/** What arrives for an account that has been closed is dropped. */
export function storeUnlessClosed<Key extends StoredKey>(
  account: Account,
  key: Key,
  value: StoredValues[Key],
): void {
  if (!account.closed.aborted) {
    writeStored(account.storage, key, value);
  }
}

export async function refreshUsage(
  account: Account,
  kind: AllowanceKind,
): Promise<void> {
  const usage = await fetchUsage(account.server, account.uid, kind);
  storeUnlessClosed(account, usageKey(kind), usage);
}

/** The server reads the consent and the training data, so they go up first. */
export async function syncThenAsk<Result extends { usage: Usage }>(
  account: Account,
  kind: AllowanceKind,
  ask: () => Promise<Result>,
): Promise<Result> {
  await account.sync.run();
  const { failure } = account.sync.status.getState();
  // After a change of account, the request would go out in the new one's name.
  if (failure || account.closed.aborted) {
    throw new ExplainedError(failure ?? 'You have signed out.');
  }
  try {
    const result = await ask();
    storeUnlessClosed(account, usageKey(kind), result.usage);
    return result;
  } catch (error) {
    if (hasCode(error, 'functions/resource-exhausted')) {
      await refreshUsage(account, kind);
    }
    throw error;
  }
}

/** Hands over, page by page, what the server wrote since the last time. */
export async function pullNewItems<Item extends { createdAt: Instant }>(
  account: Account,
  name: AssistantCollection,
  onPage: (account: Account, page: Item[]) => void,
): Promise<void> {
  const { server, uid, storage, closed } = account;
  const bookmarkKey = `assistant/bookmark/${name}` as const;
  let mayHaveMore = true;
  while (mayHaveMore && !closed.aborted) {
    const from = readStored(storage, bookmarkKey) ?? 0;
    const page = await fetchItemsFrom<Item>(server, uid, name, from);
    onPage(account, page);
    storeUnlessClosed(account, bookmarkKey, page.at(-1)?.createdAt ?? from);
    mayHaveMore = page.length === PAGE_SIZE;
  }
}
