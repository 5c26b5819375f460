import {
  addDays,
  daysBetween,
  DAYS_IN_WEEK,
  type Day,
} from '../../calendar/days';
import type { Goal } from '../objective/goal';
import { onFoot } from '../objective/objective';

export type Target = Pick<Goal, 'targetDate' | 'objective'>;

const TEST_FREE_DAYS = 4;

/** An objective can take several days in a row. */
export function lastTargetDay({
  targetDate,
  objective,
}: Target): Day | undefined {
  return targetDate && addDays(targetDate, extraDays(objective));
}

/** Negative before the target, 0 on its own days, and positive after them. */
export function daysFromTarget(
  { targetDate, objective }: Target,
  day: Day,
): number {
  if (!targetDate) {
    return -Infinity;
  }
  const days = daysBetween(targetDate, day);
  return days < 0 ? days : Math.max(0, days - extraDays(objective));
}

export function isTargetDay(target: Target, day: Day): boolean {
  return daysFromTarget(target, day) === 0;
}

/** Whether the target is at most this many days ahead. */
export function isWithinDaysOfTarget(
  target: Target,
  day: Day,
  count: number,
): boolean {
  const days = daysFromTarget(target, day);
  return days <= 0 && days >= -count;
}

export function isJustAfterTarget(target: Target, day: Day): boolean {
  const days = daysFromTarget(target, day);
  return days > 0 && days <= DAYS_IN_WEEK;
}

/** Maximal tests would spoil a target, and mean little just after it. */
export function firstDayForTests(target: Target, from: Day): Day {
  const lastDay = lastTargetDay(target);
  return lastDay && Math.abs(daysFromTarget(target, from)) <= TEST_FREE_DAYS
    ? addDays(lastDay, TEST_FREE_DAYS + 1)
    : from;
}

function extraDays(objective: Target['objective']): number {
  return (onFoot(objective)?.days ?? 1) - 1;
}
