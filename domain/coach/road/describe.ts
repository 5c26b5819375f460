import { formatCount, formatMinutes } from '../../units/format';
import type { Units } from '../../units/quantities';
import { formatAscent, formatPack } from '../objective/describe';
import type { LongDay } from '../workouts/longDay';
import type { DaySize } from './limits';
import type { Readiness } from './readiness';

/** Walking at 4 km/h up a 15% incline. */
const TREADMILL_M_A_MINUTE = 10;
/** Ten floors, and a round figure in metres and in feet. */
const SMALL_HILL_M = 30.48;
/** A walk that climbs less than this is mostly flat. */
const UPHILL_M_A_MINUTE = 1;

/** "4 h 35 uphill, with 6 kg", or "1 h 48 on the trails" */
export function describeLongDay(
  { gait, minutes, ascentM, packKg }: LongDay,
  units: Units,
): string {
  const ways = {
    run: ascentM > 0 ? 'on the trails' : 'of easy running',
    walk: ascentM >= minutes * UPHILL_M_A_MINUTE ? 'uphill' : 'on your feet',
  };
  const pack = packKg > 0 ? `, with ${formatPack(packKg, units)}` : '';
  return `${formatMinutes(minutes)} ${ways[gait]}${pack}`;
}

/** ["4 h 35", "830 m", "6 kg"], without what is zero. */
export function measuresOf(
  { minutes, ascentM, packKg }: DaySize,
  units: Units,
): string[] {
  return [
    formatMinutes(Math.round(minutes)),
    ascentM > 0 ? formatAscent(ascentM, units) : '',
    packKg > 0 ? formatPack(packKg, units) : '',
  ].filter(Boolean);
}

export function ascentWithoutHills(ascentM: number, units: Units): string {
  const laps = formatCount(Math.ceil(ascentM / SMALL_HILL_M), 'lap');
  const time = formatMinutes(Math.ceil(ascentM / TREADMILL_M_A_MINUTE));
  return `Do ${laps} of a ${formatAscent(SMALL_HILL_M, units)} slope or a ten-floor stairwell, or walk ${time} on a treadmill at 15%. Part of it is fine. Spend the rest of the time on the flat.`;
}

/** What a plan that is not on course reaches, and what would get it there. */
export function describeShortfall(
  { reaches, weeksShort }: Readiness,
  units: Units,
): string {
  const reached = `The plan reaches ${measuresOf(reaches, units).join(', ')}`;
  return weeksShort > 0
    ? `${reached}, which is not enough. It will not hurry you: about ${formatCount(weeksShort, 'more week')} would do.`
    : `${reached}. A lowered intensity, or care for your health, holds back the rest.`;
}
