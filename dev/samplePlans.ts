import { addDays, startOfDay } from '../domain/calendar/days';
import { assess } from '../domain/coach/assessment/assessment';
import { generateCycle } from '../domain/coach/plan/generate';
import { readPlan, type Plan } from '../domain/coach/plan/plan';
import type { Athlete } from '../domain/coach/workouts/athlete';
import type { Sport } from '../domain/profile/profile';

/** A Monday. */
const SAMPLE_START = '2027-01-04';

export interface Sample extends Athlete {
  daysToTarget?: number;
}

function adult(sport: Sport): Omit<Sample, 'results'> {
  return {
    sports: [sport],
    goalSport: sport,
    equipment: ['bar', 'step'],
    age: 35,
    hasAdvisory: false,
  };
}

/** Five made-up people, for the tests and for reading whole plans. */
export const SAMPLES = {
  beginnerHiker: {
    ...adult('hiking'),
    results: {
      pullUps: 0,
      deadHangSec: 12,
      plankSec: 30,
      runM: 1400,
      recoveryBpm: 150,
    },
    equipment: [],
  },
  climber: {
    ...adult('climbing'),
    results: {
      pullUps: 18,
      deadHangSec: 130,
      plankSec: 150,
      runM: 2000,
      recoveryBpm: 135,
    },
    equipment: ['bar', 'edge'],
  },
  trailRunner: {
    ...adult('trailRunning'),
    results: {
      pullUps: 2,
      deadHangSec: 30,
      plankSec: 150,
      runM: 3000,
      recoveryBpm: 95,
    },
    daysToTarget: 69,
  },
  olderHiker: {
    ...adult('hiking'),
    results: {
      pullUps: 1,
      deadHangSec: 20,
      plankSec: 60,
      runM: 1700,
      recoveryBpm: 130,
    },
    age: 60,
    hasAdvisory: true,
  },
  mountaineer: {
    ...adult('mountaineering'),
    results: {
      pullUps: 9,
      deadHangSec: 55,
      plankSec: 180,
      runM: 2700,
      recoveryBpm: 110,
    },
    equipment: ['bar', 'step', 'pack'],
    daysToTarget: 140,
  },
} satisfies Record<string, Sample>;

/** The plan that someone gets on `SAMPLE_START`. */
export function samplePlan(sample: Sample): Plan {
  const { results, sports, goalSport, equipment, daysToTarget } = sample;
  const targetDate =
    daysToTarget === undefined
      ? undefined
      : addDays(SAMPLE_START, daysToTarget);
  const cycle = generateCycle({
    id: 'sample',
    now: startOfDay(SAMPLE_START),
    profile: { goal: 'A sample goal', sports, goalSport, targetDate },
    assessment: { id: 'sample', takenAt: 0, ...assess(results, undefined) },
    earlierCycles: [],
  });
  return readPlan({ ...cycle, equipment }, [], sample, SAMPLE_START);
}
