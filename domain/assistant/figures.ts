import type { Totals } from '../logbook/totals';
import { formatCount, formatMinutes, formatQuantity } from '../units/format';
import { roundTo, type Units } from '../units/quantities';
import type { Tally } from './tally';

/** Ready to read, in the user's units, so that the model never calculates. */
export interface Amounts {
  time: string;
  distance?: string;
  ascent?: string;
}

export interface Figures extends Amounts {
  sessions: string;
  kinds: string[];
  averageEffort?: string;
}

export function amountsOf(
  { minutes, distanceKm, elevationM }: Totals,
  units: Units,
): Amounts {
  return {
    time: formatMinutes(minutes),
    distance:
      distanceKm > 0
        ? formatQuantity(distanceKm, 'distanceKm', units)
        : undefined,
    ascent:
      elevationM > 0
        ? formatQuantity(elevationM, 'elevationM', units)
        : undefined,
  };
}

export function figuresOf(tally: Tally, units: Units): Figures {
  const { sessions, kinds, averageEffort } = tally;
  return {
    sessions: formatCount(sessions, 'session'),
    ...amountsOf(tally, units),
    kinds,
    averageEffort: averageEffort
      ? `${roundTo(averageEffort, 1)} of 10`
      : undefined,
  };
}
