import { CYCLE_MERGING, WORKOUT_MERGING } from '../coach/plan/merging';
import type { Collection, Fields, Records } from './records';

/** How a kind of record departs from "each field takes its latest edit". */
export interface MergeRules<Kind = Fields> {
  /** Fields that make sense only as a set. An edit of one is an edit of all. */
  together?: (keyof Kind & string)[][];
  /** Lists of ids, or of items with an `id`. Each item takes its own latest edit. */
  byId?: (keyof Kind & string)[];
  /** Has the last word, whatever the clocks say. It must treat both sides alike. */
  settle?(merged: Kind, one: Kind, other: Kind): Kind;
}

const RULES: { [Name in Collection]?: MergeRules<Records[Name]> } = {
  profile: {
    together: [['sports', 'goalSport']],
    byId: ['goEasyOn', 'standingSwaps'],
  },
  assessments: { together: [['results', 'tested', 'axisScores', 'level']] },
  cycles: CYCLE_MERGING,
  workouts: WORKOUT_MERGING,
  sessions: {
    together: [
      ['type', 'sportName'],
      ['startedAt', 'utcOffsetMin'],
      ['durationMin', 'durationSec'],
      ['placeId', 'placeName'],
      ['workoutId', 'workoutTitle'],
    ],
    byId: ['photoIds'],
  },
  visits: {
    together: [['day', 'water', 'snow', 'access']],
    // What the community needs is the later visit.
    settle: (merged, one, other) =>
      [one, other].find(({ day }) => day > merged.day) ?? merged,
  },
};

export function mergeRulesOf(collection: Collection): MergeRules {
  const rules: object = RULES[collection] ?? {};
  return rules;
}
