import type { Instant } from '../../calendar/days';
import type { Alert } from '../player/announce';
import type { Stage, Timing } from './fitnessTests';

const LEAD_IN: Stage = { label: 'Get ready', seconds: 5 };

export interface ClockFace {
  state: 'countdown' | 'stopwatch' | 'over';
  label: string;
  /** Left in a countdown, or gone on the stopwatch. */
  seconds: number;
  /** The number of the current beat, in a stage that has one. */
  beat?: number;
}

export function readTestClock(timing: Timing, elapsedMs: number): ClockFace {
  let seconds = elapsedMs / 1000;
  for (const { label, seconds: length, beatsPerMinute } of stagesOf(timing)) {
    if (seconds < length) {
      const beat =
        beatsPerMinute && Math.floor((seconds * beatsPerMinute) / 60);
      return {
        state: 'countdown',
        label,
        seconds: Math.ceil(length - seconds),
        beat,
      };
    }
    seconds -= length;
  }
  return timing === 'stopwatch'
    ? { state: 'stopwatch', label: 'Hold on', seconds: Math.floor(seconds) }
    : { state: 'over', label: 'Time’s up', seconds: 0 };
}

export function testAlerts(timing: Timing, startedAt: Instant): Alert[] {
  let elapsedMs = 0;
  return stagesOf(timing).map(stage => {
    elapsedMs += stage.seconds * 1000;
    const { label } = readTestClock(timing, elapsedMs);
    return {
      at: startedAt + elapsedMs,
      title: label,
      body: 'Your assessment is under way.',
    };
  });
}

function stagesOf(timing: Timing): Stage[] {
  return timing === 'stopwatch' ? [LEAD_IN] : [LEAD_IN, ...timing];
}
