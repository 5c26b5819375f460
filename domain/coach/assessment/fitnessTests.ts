import { object, type ObjectSchema } from 'yup';
import { formatClock, formatCount, formatQuantity } from '../../units/format';
import { measureSchema, type Measure } from '../../units/measure';
import type { Units } from '../../units/quantities';
import type { Equipment } from '../plan/cycle';
import type { ExerciseId } from '../workouts/library';
import type { TestKey, TestResults } from './scoring';

export const RUN_TEST_SEC = 12 * 60;

/** One stretch of a test's countdown. */
export interface Stage {
  label: string;
  seconds: number;
  beatsPerMinute?: number;
}

export type Timing = 'stopwatch' | Stage[];

export interface FitnessTest {
  name: string;
  steps: string[];
  resultLabel: string;
  measure: Measure;
  /** The exercise whose figure shows the position. */
  figure: ExerciseId;
  equipment?: Equipment;
  timing?: Timing;
}

export const TESTS: Record<TestKey, FitnessTest> = {
  pullUps: {
    name: 'Max pull-ups',
    steps: [
      'Hang from straight arms, palms facing away.',
      'Count each pull that takes your chin over the bar, without kicking.',
      'Zero is a result too. Your plan starts from there.',
    ],
    resultLabel: 'Pull-ups',
    measure: { quantity: 'reps', min: 0, max: 100 },
    figure: 'pullUp',
    equipment: 'bar',
  },
  deadHangSec: {
    name: 'Dead hang',
    steps: [
      'Rest for three minutes after the pull-ups.',
      'Hang from the bar on straight arms for as long as you can.',
    ],
    resultLabel: 'Hang time',
    measure: { quantity: 'seconds', min: 0, max: 900 },
    figure: 'barHang',
    equipment: 'bar',
    timing: 'stopwatch',
  },
  plankSec: {
    name: 'Plank',
    steps: [
      'Rest on your forearms and toes, in one straight line.',
      'Stop as soon as your hips sag or rise.',
    ],
    resultLabel: 'Plank time',
    measure: { quantity: 'seconds', min: 0, max: 1800 },
    figure: 'plank',
    timing: 'stopwatch',
  },
  runM: {
    name: '12-minute run',
    steps: [
      'Find flat ground that you can measure, such as a track.',
      'Cover as much distance as you can. Walking is allowed.',
    ],
    resultLabel: 'Distance',
    measure: { quantity: 'distanceM', min: 100, max: 6000 },
    figure: 'easyRun',
    timing: [{ label: 'Run', seconds: RUN_TEST_SEC }],
  },
  recoveryBpm: {
    name: 'Step test',
    steps: [
      'Let your pulse settle first. After the run, that takes 20 minutes or more.',
      'On a step 30\u00a0cm (12\u00a0in) high, follow the beat for three minutes: up, up, down, down.',
      'Sit down at once, and count your pulse for a full minute.',
    ],
    resultLabel: 'Recovery heart rate',
    measure: { quantity: 'heartRate', min: 30, max: 220 },
    figure: 'highStepUp',
    equipment: 'step',
    timing: [
      { label: 'Step to the beat', seconds: 180, beatsPerMinute: 96 },
      { label: 'Sit and find your pulse', seconds: 5 },
      { label: 'Count your pulse', seconds: 60 },
    ],
  },
};

export const resultsSchema: ObjectSchema<TestResults> = object({
  pullUps: measureSchema(TESTS.pullUps.measure),
  deadHangSec: measureSchema(TESTS.deadHangSec.measure),
  plankSec: measureSchema(TESTS.plankSec.measure),
  runM: measureSchema(TESTS.runM.measure),
  recoveryBpm: measureSchema(TESTS.recoveryBpm.measure),
});

export interface Battery {
  name: string;
  detail: string;
  tests: TestKey[];
}

export const BATTERY_KEYS = ['full', 'indoors', 'noBar'] as const;
export type BatteryKey = (typeof BATTERY_KEYS)[number];

export const BATTERIES: Record<BatteryKey, Battery> = {
  full: {
    name: 'Full',
    detail: 'All five tests. You need a bar, a step and flat ground.',
    tests: ['pullUps', 'deadHangSec', 'plankSec', 'runM', 'recoveryBpm'],
  },
  indoors: {
    name: 'Indoors',
    detail: 'Four tests, without the run. You need a bar and a step.',
    tests: ['pullUps', 'deadHangSec', 'plankSec', 'recoveryBpm'],
  },
  noBar: {
    name: 'No bar',
    detail: 'The plank, the run and the step test.',
    tests: ['plankSec', 'runM', 'recoveryBpm'],
  },
};

/** "2,400 m in 12 minutes" */
export function describeResult(
  test: TestKey,
  result: number,
  units: Units,
): string {
  switch (test) {
    case 'pullUps':
      return formatCount(result, 'pull-up');
    case 'deadHangSec':
      return `${result} s dead hang`;
    case 'plankSec':
      return `${formatClock(result)} plank`;
    case 'runM':
      return `${formatQuantity(result, 'distanceM', units)} in 12 minutes`;
    case 'recoveryBpm':
      return `${result} bpm after the step test`;
  }
}
