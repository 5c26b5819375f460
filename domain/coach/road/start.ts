import { addDays, type Day } from '../../calendar/days';
import { maxBy } from '../../lists';
import { formatMinutes } from '../../units/format';
import type { Units } from '../../units/quantities';
import { formatAscent } from '../objective/describe';
import {
  USUAL_WEEK,
  type Gait,
  type StartingPoint,
} from '../objective/objective';
import { loggedBetween, type History, type Logged } from '../plan/history';
import {
  buildsOn,
  dayOnFoot,
  largestOf,
  RECENT_DAYS,
  stillHolding,
} from './outings';
import { weeklyMinutes } from './usualWeek';

/** Where a member stands today, by their own word and by their logbook. */
export interface KnownStart extends Omit<StartingPoint, 'saidOn'> {
  /** The outing that gave the longest time, where the logbook did. */
  source?: Logged;
}

export function knownStart(
  said: StartingPoint | undefined,
  history: History,
  gait: Gait,
  today: Day,
): KnownStart {
  const {
    longestMin = 0,
    longestAscentM = 0,
    weeklyMin = 0,
  } = stillHolding(said, today) ?? {};
  const logged = loggedBetween(
    history,
    addDays(today, 1 - RECENT_DAYS),
    today,
  ).filter(({ session }) => buildsOn(gait, session));
  const most = largestOf(logged.map(dayOnFoot));
  const longest = maxBy(logged, entry => dayOnFoot(entry).minutes);
  const loggedWeekMin = Math.min(
    USUAL_WEEK.max,
    weeklyMinutes(logged, gait, addDays(today, 1)),
  );
  return {
    longestMin: Math.max(longestMin, most.minutes) || undefined,
    longestAscentM: Math.max(longestAscentM, most.ascentM) || undefined,
    weeklyMin: Math.max(weeklyMin, loggedWeekMin) || undefined,
    source: most.minutes >= longestMin ? longest : undefined,
  };
}

/** "Longest 3 h and 600 m · 5 h a week" */
export function describeStart(
  { longestMin, longestAscentM, weeklyMin }: KnownStart,
  units: Units,
): string {
  const longest = [
    longestMin && formatMinutes(longestMin),
    longestAscentM && formatAscent(longestAscentM, units),
  ]
    .filter(Boolean)
    .join(' and ');
  const parts = [
    longest && `Longest ${longest}`,
    weeklyMin && `${formatMinutes(weeklyMin)} a week`,
  ];
  return parts.filter(Boolean).join(' · ') || 'From your test results';
}
