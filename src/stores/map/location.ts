import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Instant } from '../../../domain/calendar/days';
import { ExplainedError } from '../../api/errors';
import type { Fix, MapServices } from '../../services/map';

const FIX_LASTS_MS = 2 * 60_000;

export class LocationDeniedError extends ExplainedError {
  constructor() {
    super('Location is off for Ridgeward. You can allow it in Settings.');
  }
}

/** The phone's position. It is held in memory only. */
export interface Locator {
  state: StoreApi<{ fix?: Fix }>;
  /** For when the user asks. It throws with the reason if there is no position. */
  locate(): Promise<Fix>;
  /** For when a screen would like to know. It respects a refusal, and never throws. */
  refresh(): Promise<Fix | undefined>;
}

export function createLocator(
  findLocation: MapServices['findLocation'],
  now: () => Instant,
): Locator {
  const state = createStore<{ fix?: Fix }>(() => ({}));
  let finding: ReturnType<typeof findLocation> | undefined;
  let answeredAt = 0;
  let isDenied = false;

  async function locate(): Promise<Fix> {
    // Callers share one request, so that the user is asked once.
    finding ??= findLocation();
    const answer = await finding;
    finding = undefined;
    answeredAt = now();
    isDenied = answer === 'denied';
    if (answer === 'denied') {
      state.setState({ fix: undefined });
      throw new LocationDeniedError();
    }
    if (answer === 'unavailable') {
      throw new ExplainedError(
        'Your position can’t be found. Check that location is on, and try in the open.',
      );
    }
    state.setState({ fix: answer });
    return answer;
  }

  async function refresh(): Promise<Fix | undefined> {
    if (!isDenied && now() - answeredAt > FIX_LASTS_MS) {
      await Promise.allSettled([locate()]);
    }
    return state.getState().fix;
  }

  return { state, locate, refresh };
}
