import { sumBy } from '../lists';
import {
  SESSION_TYPE_LABELS,
  SESSION_TYPES,
  type Session,
} from '../logbook/session';
import { formatCount, formatMinutes, formatQuantity } from '../units/format';
import { roundTo, type Units } from '../units/quantities';

/** Ready to read, in the user's units, so that the model never calculates. */
export interface Amounts {
  time: string;
  distance?: string;
  ascent?: string;
}

export interface Figures extends Amounts {
  sessions: string;
  kinds: string[];
  averageEffort: string;
}

export function amountsOf(sessions: readonly Session[], units: Units): Amounts {
  const km = sumBy(sessions, session => session.distanceKm ?? 0);
  const metres = sumBy(sessions, session => session.elevationGainM ?? 0);
  return {
    time: formatMinutes(sumBy(sessions, session => session.durationMin)),
    distance: km > 0 ? formatQuantity(km, 'distanceKm', units) : undefined,
    ascent:
      metres > 0 ? formatQuantity(metres, 'elevationM', units) : undefined,
  };
}

/** A period without a session has no figures. */
export function figuresOf(
  sessions: readonly Session[],
  units: Units,
): Figures | undefined {
  if (sessions.length === 0) {
    return undefined;
  }
  const effort = sumBy(sessions, session => session.rpe) / sessions.length;
  return {
    sessions: formatCount(sessions.length, 'session'),
    ...amountsOf(sessions, units),
    kinds: SESSION_TYPES.flatMap(type => {
      const count = sessions.filter(session => session.type === type).length;
      return count > 0 ? `${SESSION_TYPE_LABELS[type]}: ${count}` : [];
    }),
    averageEffort: `${roundTo(effort, 1)} of 10`,
  };
}
