const PAUSE_MS = 200;

/**
 * Makes a query wait for a pause in typing or dragging. react-query aborts the
 * signal when the query's key changes, and then no request is sent.
 */
export function afterPause(signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, PAUSE_MS);
    signal.addEventListener('abort', () => clearTimeout(timer));
  });
}
