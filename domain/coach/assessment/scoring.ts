import { sortBy, sumBy } from '../../lists';

export const AXES = [
  'strength',
  'finger',
  'core',
  'endurance',
  'recovery',
] as const;
export type Axis = (typeof AXES)[number];

export const AXIS_LABELS: Record<Axis, string> = {
  strength: 'Strength',
  finger: 'Finger endurance',
  core: 'Core',
  endurance: 'Endurance',
  recovery: 'Recovery',
};

/** A test that was never taken is absent. */
export interface TestResults {
  pullUps?: number;
  deadHangSec?: number;
  plankSec?: number;
  runM?: number;
  recoveryBpm?: number;
}
export type TestKey = keyof TestResults;

export const TEST_OF_AXIS: Record<Axis, TestKey> = {
  strength: 'pullUps',
  finger: 'deadHangSec',
  core: 'plankSec',
  endurance: 'runM',
  recovery: 'recoveryBpm',
};

/** From 0 to 100. An axis that was never tested is absent. */
export type AxisScores = Partial<Record<Axis, number>>;

export interface Scores {
  axisScores: AxisScores;
  level: number;
}

/** The results that score 0 and 100. A lower recovery pulse is better. */
const SCALES: Record<Axis, { zero: number; full: number }> = {
  strength: { zero: 0, full: 20 },
  finger: { zero: 0, full: 120 },
  core: { zero: 0, full: 240 },
  endurance: { zero: 0, full: 3200 },
  recovery: { zero: 180, full: 100 },
};
const POINTS_PER_LEVEL = 20;
export const TOP_LEVEL = 5;

export function scoreAssessment(results: TestResults): Scores {
  const axisScores: AxisScores = {};
  for (const axis of AXES) {
    const result = results[TEST_OF_AXIS[axis]];
    if (result !== undefined) {
      axisScores[axis] = scoreAxis(axis, result);
    }
  }
  return { axisScores, level: levelOf(axisScores) };
}

export function levelOf(axisScores: AxisScores): number {
  const scores = Object.values(axisScores);
  const mean = sumBy(scores, score => score) / Math.max(scores.length, 1);
  return Math.max(1, Math.ceil(mean / POINTS_PER_LEVEL));
}

/** The tested axes, weakest first. Ties keep the order of `AXES`. */
export function rankAxes(axisScores: AxisScores): Axis[] {
  const tested = AXES.filter(axis => axisScores[axis] !== undefined);
  return sortBy(tested, axis => axisScores[axis] ?? 0);
}

/** The two weakest axes, which a cycle trains. */
export function focusAxes(axisScores: AxisScores): Axis[] {
  return rankAxes(axisScores).slice(0, 2);
}

function scoreAxis(axis: Axis, result: number): number {
  const { zero, full } = SCALES[axis];
  // Multiplying first keeps a 69 s hang at 57.5, which rounds up.
  const score = Math.round(((result - zero) * 100) / (full - zero));
  return Math.min(100, Math.max(0, score));
}
