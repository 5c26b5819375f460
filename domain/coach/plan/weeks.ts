import { DAYS_IN_WEEK, daysBetween, type Day } from '../../calendar/days';
import type { Cycle } from './cycle';

export const WORKOUTS_IN_WEEK = 3;
export const DELOAD_SHARE = 0.7;

const USUAL_WEEKS = 6;
const FEWEST_WEEKS = 4;
const MOST_WEEKS = 12;
const WEEKS_IN_BLOCK = 4;
const VOLUME_PERCENT = [90, 95, 100, 70, 100, 105, 110, 77, 110, 115, 120, 84];

/** A cycle moves from general work to work that is like the goal. */
export type Phase = 'base' | 'build' | 'specific' | 'taper';

export function cycleWeeks(
  startDate: Day,
  targetDate: Day | undefined,
): number {
  if (!targetDate || targetDate < startDate) {
    return USUAL_WEEKS;
  }
  return Math.min(
    MOST_WEEKS,
    Math.max(FEWEST_WEEKS, weeksUntil(startDate, targetDate)),
  );
}

export function weeksUntil(startDate: Day, targetDate: Day): number {
  return Math.ceil(daysBetween(startDate, targetDate) / DAYS_IN_WEEK);
}

export function cyclesUntil(startDate: Day, targetDate: Day): number {
  return Math.ceil(weeksUntil(startDate, targetDate) / MOST_WEEKS);
}

export function isDeload(week: number): boolean {
  return week % WEEKS_IN_BLOCK === 0;
}

/** 1 is the usual dose. */
export function volumeOf(week: number): number {
  return (VOLUME_PERCENT[week - 1] ?? 100) / 100;
}

/** The week whose exercises this one takes: a deload repeats the week before. */
export function modelWeek(week: number): number {
  return isDeload(week) ? week - 1 : week;
}

/** Counted up to the target, which a shift or a pause brings to an earlier week. */
export function phaseOf(week: number, { schedule, targetDate }: Cycle): Phase {
  const beforeTarget = schedule.filter(day => !targetDate || day < targetDate);
  const weeks = Math.max(
    FEWEST_WEEKS,
    Math.ceil(beforeTarget.length / WORKOUTS_IN_WEEK),
  );
  const thirds = (modelWeek(week) * 3) / weeks;
  if (thirds <= 1) {
    return 'base';
  }
  return thirds <= 2 ? 'build' : 'specific';
}

/** Whether the phase has intervals, loads and work that leaves legs sore. */
export function isHardPhase(phase: Phase): boolean {
  return phase === 'build' || phase === 'specific';
}
