import { useEffect } from 'react';
import { useOnForeground } from './useOnForeground';

/** Ticks at each interval, if there is one, and whenever the user comes back to the app. */
export function useTicks(
  tick: () => void,
  intervalMs: number | undefined,
): void {
  useOnForeground(tick);
  useEffect(() => {
    if (intervalMs !== undefined) {
      const timer = setInterval(tick, intervalMs);
      return () => clearInterval(timer);
    }
  }, [tick, intervalMs]);
}
