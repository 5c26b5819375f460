import { DAYS_IN_WEEK, daysBetween, type Day } from '../../calendar/days';
import type { Cycle } from './cycle';

export const WORKOUTS_IN_WEEK = 3;
export const DELOAD_SHARE = 0.7;

const USUAL_WEEKS = 6;
const FEWEST_WEEKS = 4;
const MOST_WEEKS = 12;
const WEEKS_IN_BLOCK = 4;
const VOLUME_PERCENT = [
  [90, 95, 100, 70],
  [100, 105, 110, 77],
  [110, 115, 120, 84],
];
const MOST_BASE_WEEKS = 4;
const MOST_SPECIFIC_WEEKS = 8;

/** A cycle moves from general work to work that is like the goal. */
export type Phase = 'base' | 'build' | 'specific' | 'taper';

export function cycleWeeks(
  startDate: Day,
  targetDate: Day | undefined,
): number {
  if (!targetDate || targetDate < startDate) {
    return USUAL_WEEKS;
  }
  return allowedWeeks(weeksUntil(startDate, targetDate));
}

export function allowedWeeks(wanted: number): number {
  return Math.min(MOST_WEEKS, Math.max(FEWEST_WEEKS, wanted));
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

/**
 * 1 is the usual dose. A cycle that carries on toward a target takes up the
 * volumes at the block that was reached, and stays on the last one.
 */
export function volumeOf(week: number, weeksBefore = 0): number {
  const blocksBefore =
    Math.floor(weeksBefore / WEEKS_IN_BLOCK) +
    Math.floor((week - 1) / WEEKS_IN_BLOCK);
  const block = VOLUME_PERCENT[blocksBefore] ?? VOLUME_PERCENT.at(-1);
  return (block?.[(week - 1) % WEEKS_IN_BLOCK] ?? 100) / 100;
}

/** The weeks that hold this many weeks of growth, with the deloads and reassessments between them. */
export function weeksToHold(growingWeeks: number): number {
  const weeks = growingWeeks + Math.ceil(growingWeeks / (WEEKS_IN_BLOCK - 1));
  return weeks + Math.ceil(weeks / MOST_WEEKS);
}

/** The week whose exercises this one takes: a deload repeats the week before. */
export function modelWeek(week: number): number {
  return isDeload(week) ? week - 1 : week;
}

/**
 * Thirds of the whole road to the target, across cycles. A shift or a pause brings
 * the target to an earlier week. On a long road, the middle phase takes the time.
 */
export function phaseOf(week: number, cycle: Cycle): Phase {
  const { weeksBefore = 0 } = cycle;
  const roadWeeks = Math.max(FEWEST_WEEKS, weeksBefore + weeksToTarget(cycle));
  const roadWeek = weeksBefore + modelWeek(week);
  if (roadWeek <= Math.min(roadWeeks / 3, MOST_BASE_WEEKS)) {
    return 'base';
  }
  const weeksLeft = roadWeeks - roadWeek;
  return weeksLeft < Math.min(roadWeeks / 3, MOST_SPECIFIC_WEEKS)
    ? 'specific'
    : 'build';
}

/** Whether the phase has intervals, loads and work that leaves legs sore. */
export function isHardPhase(phase: Phase): boolean {
  return phase === 'build' || phase === 'specific';
}

function weeksToTarget({
  schedule,
  targetDate,
  nextReassessment,
}: Cycle): number {
  const before = schedule.filter(day => !targetDate || day < targetDate);
  const afterCycle = targetDate ? weeksUntil(nextReassessment, targetDate) : 0;
  return Math.ceil(before.length / WORKOUTS_IN_WEEK) + Math.max(0, afterCycle);
}
