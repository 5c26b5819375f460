import isEqual from 'fast-deep-equal';
import type { MergeRules } from '../../records/mergeRules';
import type { Workout } from '../workouts/workout';
import { isOpen, type Cycle } from './cycle';
import { layOutAgain } from './schedule';
import { scheduledDay, slotsOf } from './slots';
import { lastTargetDay } from './target';

export const CYCLE_MERGING: MergeRules<Cycle> = {
  together: [
    ['state', 'pausedOn', 'isIll', 'endedAt'],
    ['schedule', 'weeks', 'laidOutOn', 'nextReassessment'],
    ['trainingDays', 'longDay'],
    ['goal', 'goalSport', 'sports', 'targetDate', 'objective', 'start'],
    ['results', 'level', 'assessmentId'],
  ],
  byId: ['changes', 'choices'],
  settle: (merged, one, other) =>
    withEnding(withFittingSchedule(merged, [one, other]), [one, other]),
};

export const WORKOUT_MERGING: MergeRules<Workout> = {
  // In release 1.0.0, a skip and a play of one workout had the same id.
  settle: (merged, one, other) =>
    merged.state === 'skipped'
      ? ([one, other].find(({ state }) => state === 'done') ?? merged)
      : merged,
};

/** An ended cycle stays ended, and one that a phone completed stays completed. */
function withEnding(merged: Cycle, sides: Cycle[]): Cycle {
  const endings = [merged, ...sides].filter(cycle => !isOpen(cycle));
  const ended =
    endings.find(({ state }) => state === 'completed') ?? endings[0];
  return ended
    ? { ...merged, state: ended.state, endedAt: ended.endedAt }
    : merged;
}

/** One phone's shift is laid out again on the days, or for the target, that another chose. */
function withFittingSchedule(merged: Cycle, sides: Cycle[]): Cycle {
  const from = merged.laidOutOn;
  if (
    !from ||
    sides.some(side => isEqual(calendarOf(side), calendarOf(merged)))
  ) {
    return merged;
  }
  const ahead = slotsOf(merged.weeks).filter(
    slot => scheduledDay(merged, slot) >= from,
  );
  return layOutAgain(merged, ahead, from);
}

function calendarOf(cycle: Cycle): unknown[] {
  const { schedule, trainingDays, longDay, targetDate } = cycle;
  return [schedule, trainingDays, longDay, targetDate, lastTargetDay(cycle)];
}
