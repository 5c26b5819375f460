import { createStore, type StoreApi } from 'zustand/vanilla';
import { describeError } from '../api/errors';
import type { Unsubscribe } from '../services/core';
import type { Link } from './link';
import { hasPulled, isBetweenPulls, ProfileGoneError, pull } from './pull';
import { push } from './push';

const RETRY_AFTER_MS = 30_000;
const STALE_AFTER_MS = 2 * 60_000;

export interface SyncStatus {
  hasPulled: boolean;
  /** False in the middle of a long pull, when no rule should judge the records. */
  isWhole: boolean;
  /** Why the last round did not finish, in words for the user. */
  failure?: string;
  isProfileGone?: boolean;
}

export interface Sync {
  status: StoreApi<SyncStatus>;
  /**
   * Pulls, then pushes, and tells how many records are still only on this
   * phone. It never rejects: a failure goes into `status`, and is tried again.
   */
  run(): Promise<{ unsent: number }>;
  /** Starts a round unless the last pull is recent. */
  runIfStale(): void;
  /** Syncs now, after each write and on each reconnection. */
  watch(): Unsubscribe;
}

export function createSync(link: Link): Sync {
  const status = createStore<SyncStatus>(() => ({
    hasPulled: hasPulled(link.storage),
    isWhole: isBetweenPulls(link.storage),
  }));
  let latestRound: Promise<void> = Promise.resolve();
  let isRoundWaiting = false;
  let pulledAt = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function round(): Promise<void> {
    isRoundWaiting = false;
    clearTimeout(retry);
    if (link.closed.aborted) {
      return;
    }
    try {
      await pull(link, () =>
        status.setState({ isWhole: false, failure: undefined }),
      );
      pulledAt = link.now();
      status.setState({ hasPulled: true, isWhole: true, failure: undefined });
      await push(link);
    } catch (error) {
      if (!link.closed.aborted) {
        status.setState({
          failure: describeError(error),
          isProfileGone: error instanceof ProfileGoneError,
        });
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

  function runIfStale(): void {
    if (Math.abs(link.now() - pulledAt) > STALE_AFTER_MS) {
      queueRound();
    }
  }

  function watch(): Unsubscribe {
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
    queueRound();
    return () => {
      clearTimeout(retry);
      stopWatchingWrites();
      stopWatchingServer();
    };
  }

  return { status, run, runIfStale, watch };
}
