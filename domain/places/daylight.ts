import { getTimes, type SunTimeName } from 'suncalc';
import type { Instant } from '../calendar/days';
import { formatTime } from '../calendar/format';
import { formatMinutes } from '../units/format';
import type { Position } from './place';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const EVENTS: [SunTimeName, string][] = [
  ['sunrise', 'Sunrise'],
  ['sunset', 'Sunset'],
  ['dusk', 'Dark'],
];

export interface Daylight {
  /** "Sunset at 17:04, in 2 h 10 min" */
  next: string;
  /** "Dark at 17:38. Sunrise at 08:12." */
  later: string;
}

export function describeDaylight(
  { lat, lng }: Position,
  now: Instant,
): Daylight {
  const timesOn = (day: number): ReturnType<typeof getTimes> =>
    getTimes(new Date(now + day * DAY_MS), lat, lng);
  const [next, ...later] = [-1, 0, 1, 2]
    .map(timesOn)
    .flatMap(times =>
      EVENTS.map(([name, label]) => ({
        label,
        at: times[name]?.getTime() ?? 0,
      })),
    )
    .filter(({ at }) => at > now && at <= now + DAY_MS)
    .map(({ label, at }) => ({ at, words: `${label} at ${formatTime(at)}` }));

  if (!next) {
    return timesOn(0).alwaysDown
      ? { next: 'Polar night', later: 'The sun doesn’t rise here today.' }
      : { next: 'Midnight sun', later: 'The sun doesn’t set here today.' };
  }
  const wait = formatMinutes(Math.ceil((next.at - now) / MINUTE_MS));
  return {
    next: `${next.words}, in ${wait}`,
    later: later.map(event => `${event.words}.`).join(' '),
  };
}
