import { millisecondsInDay } from 'date-fns/constants';
import { getTimes, type SunTimeName } from 'suncalc';
import type { Instant } from '../calendar/days';
import { formatTime } from '../calendar/format';
import type { Position } from './place';

const EVENTS: [SunTimeName, string][] = [
  ['sunrise', 'Sunrise'],
  ['sunset', 'Sunset'],
  ['dusk', 'Dark'],
];

/** The next 24 hours: "Sunset 17:04 · Dark 17:38 · Sunrise 08:12" */
export function describeDaylight(
  { lat, lng }: Position,
  now: Instant,
  isElsewhere = false,
): string {
  const timesOn = (day: number): ReturnType<typeof getTimes> =>
    getTimes(new Date(now + day * millisecondsInDay), lat, lng);
  const line = [-1, 0, 1, 2]
    .map(timesOn)
    .flatMap(times =>
      EVENTS.map(([name, label]) => ({
        label,
        at: times[name]?.getTime() ?? 0,
      })),
    )
    .filter(({ at }) => at > now && at <= now + millisecondsInDay)
    .map(({ label, at }) => `${label} ${formatTime(at)}`)
    .join(' · ');

  if (!line) {
    return timesOn(0).alwaysDown
      ? 'Polar night: the sun doesn’t rise here today'
      : 'Midnight sun: the sun doesn’t set here today';
  }
  return isElsewhere ? `${line}, in your phone’s time zone` : line;
}
