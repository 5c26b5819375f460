import { DAYS_IN_WEEK } from '../domain/calendar/days';
import type {
  Objective,
  StartingPoint,
} from '../domain/coach/objective/objective';
import type { Athlete } from '../domain/coach/workouts/athlete';
import type { Sport } from '../domain/profile/profile';

export interface Sample extends Athlete {
  daysToTarget?: number;
  objective?: Objective;
  start?: Omit<StartingPoint, 'saidOn'>;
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

const RACE: Objective = {
  kind: 'run',
  distanceKm: 50,
  ascentM: 3000,
  packKg: 0,
  days: 1,
};

/** A target on the last day of that week. */
function inWeeks(weeks: number): number {
  return weeks * DAYS_IN_WEEK - 1;
}

/** Six more, who have said what they do now and what they train for. */
export const WITH_OBJECTIVES = {
  ultraRunner: {
    ...SAMPLES.trailRunner,
    start: { longestMin: 100, longestAscentM: 500, weeklyMin: 300 },
    objective: RACE,
    daysToTarget: inWeeks(16),
  },
  hurriedRunner: {
    ...SAMPLES.trailRunner,
    start: { longestMin: 50 },
    objective: RACE,
    daysToTarget: inWeeks(6),
  },
  summiteer: {
    ...SAMPLES.mountaineer,
    start: { longestMin: 180, longestAscentM: 600 },
    objective: {
      kind: 'walk',
      distanceKm: 16,
      ascentM: 1400,
      packKg: 8,
      days: 2,
    },
    daysToTarget: inWeeks(12),
  },
  carefulHiker: {
    ...SAMPLES.olderHiker,
    age: 58,
    start: { longestMin: 60 },
    objective: {
      kind: 'walk',
      distanceKm: 12,
      ascentM: 900,
      packKg: 0,
      days: 3,
    },
    daysToTarget: inWeeks(20),
  },
  wallClimber: {
    ...SAMPLES.climber,
    equipment: ['bar', 'edge', 'wall', 'weights'],
    objective: { kind: 'climb', grade: '7a', targetGrade: '7b' },
    daysToTarget: inWeeks(12),
  },
  newClimber: {
    ...adult('climbing'),
    results: {
      pullUps: 3,
      deadHangSec: 35,
      plankSec: 90,
      runM: 2200,
      recoveryBpm: 125,
    },
    equipment: ['bar'],
    objective: { kind: 'climb', grade: '5b' },
  },
} satisfies Record<string, Sample>;
