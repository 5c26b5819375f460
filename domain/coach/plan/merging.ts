import type { MergeRules } from '../../records/mergeRules';
import type { Workout } from '../workouts/workout';
import { isOpen, type Cycle } from './cycle';

export const CYCLE_MERGING: MergeRules<Cycle> = {
  together: [
    ['state', 'pausedOn', 'endedAt'],
    ['schedule', 'trainingDays', 'nextReassessment'],
  ],
  byId: ['changes'],
  // An ended cycle stays ended.
  settle(merged, one, other) {
    const ended = [merged, one, other].find(cycle => !isOpen(cycle));
    return ended
      ? { ...merged, state: ended.state, endedAt: ended.endedAt }
      : merged;
  },
};

export const WORKOUT_MERGING: MergeRules<Workout> = {
  together: [['state', 'exercises', 'sessionId', 'finishedAt']],
  // A skip never undoes a workout that another phone has finished.
  settle: (merged, one, other) =>
    merged.state === 'skipped'
      ? ([one, other].find(({ state }) => state === 'done') ?? merged)
      : merged,
};
