import { doc, getDoc } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Network, Unsubscribe } from '../services/core';
import type { Callables } from './callables';
import { gotNoAnswer, OfflineError } from './errors';
import type { FirebaseConnection } from './firebase';

const REQUEST_TIMEOUT_MS = 15_000;
const CALL_TIMEOUT_MS = 30_000;
const PROBE_INTERVAL_MS = 5_000;

/** Firebase, with a time limit on each request and a record of its reach. */
export interface Server extends FirebaseConnection {
  /** Online means that there is a signal and the server answers. */
  status: StoreApi<{ isOnline: boolean }>;
  /** Runs a request. With no answer in time it throws `OfflineError`. */
  request<Result>(
    send: () => Promise<Result>,
    timeoutMs?: number,
  ): Promise<Result>;
  /** Calls one of our functions, as a `request`. */
  call<Name extends keyof Callables>(
    name: Name,
    input: object,
    timeoutMs?: number,
  ): Promise<Callables[Name]>;
  /** Follows the signal, and looks for the server while it is out of reach. */
  watch(): Unsubscribe;
}

export function createServer(
  firebase: FirebaseConnection,
  network: Network,
): Server {
  const status = createStore<{ isOnline: boolean }>(() => ({ isOnline: true }));
  let hasSignal = true;

  function setOnline(isOnline: boolean): void {
    if (isOnline !== status.getState().isOnline) {
      status.setState({ isOnline });
    }
  }

  async function request<Result>(
    send: () => Promise<Result>,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<Result> {
    if (!hasSignal) {
      throw new OfflineError();
    }
    try {
      return await withTimeLimit(send(), timeoutMs);
    } catch (error) {
      if (!gotNoAnswer(error)) {
        throw error;
      }
      setOnline(false);
      throw new OfflineError();
    }
  }

  async function call<Name extends keyof Callables>(
    name: Name,
    input: object,
    timeoutMs = CALL_TIMEOUT_MS,
  ): Promise<Callables[Name]> {
    // The SDK's own limit comes later, so that ours decides.
    const callable = httpsCallable<object, Callables[Name]>(
      firebase.functions,
      name,
      {
        timeout: 2 * timeoutMs,
      },
    );
    const reply = await request(() => callable(input), timeoutMs);
    return reply.data;
  }

  // Only this or a new signal ends being offline. If any answer did, one request
  // that keeps failing would set all the others off again without a pause.
  async function probe(): Promise<void> {
    if (hasSignal && !status.getState().isOnline) {
      const wasAnswered = await request(() =>
        getDoc(doc(firebase.db, 'mapCells/world')),
      ).then(
        () => true,
        error => !gotNoAnswer(error),
      );
      setOnline(hasSignal && wasAnswered);
    }
  }

  function watch(): Unsubscribe {
    const timer = setInterval(probe, PROBE_INTERVAL_MS);
    const stopWatching = network.watch(isConnected => {
      hasSignal = isConnected;
      setOnline(isConnected);
    });
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }

  return { ...firebase, status, request, call, watch };
}

function withTimeLimit<Result>(
  work: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new OfflineError()), timeoutMs);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
