import { useCallback } from 'react';
import { alertsAhead } from '../../../domain/coach/player/announce';
import { catchUp } from '../../../domain/coach/player/catchUp';
import type { Run } from '../../../domain/coach/player/run';
import { useServices } from '../app/useServices';
import { useTicks } from '../app/useTicks';
import { useTimerWatch } from './useTimerWatch';

const CHECK_INTERVAL_MS = 100;

/** Moves a run on by the clock, so time that passed in a locked phone counts too. */
export function useRunClock(run: Run, onChange: (run: Run) => void): void {
  const { now } = useServices();
  const check = useCallback(() => {
    const caughtUp = catchUp(run, now());
    if (caughtUp !== run) {
      onChange(caughtUp);
    }
  }, [run, now, onChange]);

  useTimerWatch(() => alertsAhead(run));
  useTicks(check, CHECK_INTERVAL_MS);
}
