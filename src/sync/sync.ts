import { createStore, type StoreApi } from 'zustand/vanilla';
import { describeError } from '../api/errors';
import type { Link } from './link';
import { hasPulled, pull } from './pull';
import { push } from './push';

const RETRY_AFTER_MS = 30_000;

export interface SyncStatus {
  hasPulled: boolean;
  /** Why the last round did not finish, in words for the user. */
  failure?: string;
}

export interface Sync {
  status: StoreApi<SyncStatus>;
  /**
   * Pulls, then pushes, and tells how many records are still only on this
   * phone. It never rejects: a failure goes into `status`, and is tried again.
   */
  run(): Promise<{ unsent: number }>;
}

/** Syncs now, after each write and on each reconnection, until the link closes. */
export function startSync(link: Link): Sync {
  const status = createStore<SyncStatus>(() => ({
    hasPulled: hasPulled(link.storage),
  }));
  let latestRound: Promise<void> = Promise.resolve();
  let isRoundWaiting = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function round(): Promise<void> {
    isRoundWaiting = false;
    clearTimeout(retry);
    if (link.closed.aborted) {
      return;
    }
    try {
      await pull(link);
      status.setState({ hasPulled: true, failure: undefined });
      await push(link);
    } catch (error) {
      if (!link.closed.aborted) {
        status.setState({ failure: describeError(error) });
        retry = setTimeout(queueRound, RETRY_AFTER_MS);
      }
    }
  }

  // Rounds never overlap, and callers who arrive during one share the next.
  function queueRound(): void {
    if (!isRoundWaiting) {
      isRoundWaiting = true;
      latestRound = latestRound.then(round);
    }
  }

  async function run(): Promise<{ unsent: number }> {
    queueRound();
    await latestRound;
    return { unsent: link.ledger.unsent().length };
  }

  const stopWatchingWrites = link.ledger.onPut(entries => {
    const hasEdit = entries.some(
      entry => entry.syncState === 'local' && !entry.refusal,
    );
    if (hasEdit && link.server.status.getState().isOnline) {
      queueRound();
    }
  });
  const stopWatchingServer = link.server.status.subscribe(({ isOnline }) => {
    if (isOnline) {
      queueRound();
    }
  });
  link.closed.addEventListener('abort', () => {
    clearTimeout(retry);
    stopWatchingWrites();
    stopWatchingServer();
  });

  queueRound();
  return { status, run };
}
