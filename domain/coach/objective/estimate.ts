import { RUN_TEST_SEC } from '../assessment/fitnessTests';
import type { TestResults } from '../assessment/scoring';
import type { FootObjective } from './objective';

const WALK_KM_AN_HOUR = 4;
const UP_M_AN_HOUR = 300;
const DOWN_M_AN_HOUR = 500;
const ASCENT_M_FOR_A_KM = 100;
const EASY_SHARE_OF_TEST_SPEED = 0.7;
/** Stands in for a run test that was not taken. */
const UNTESTED_RUN_M = 2000;
/** Below this, the test was walked, and says nothing of a running pace. */
const SLOWEST_RUN_M = 1600;
const STEP_MIN = 5;

/** The time of the objective's biggest day: the member's own figure, or the estimate. */
export function objectiveMinutes(
  objective: FootObjective,
  results: TestResults,
): number {
  return objective.minutes ?? estimatedMinutes(objective, results);
}

export function estimatedMinutes(
  {
    kind,
    distanceKm,
    ascentM,
  }: Pick<FootObjective, 'kind' | 'distanceKm' | 'ascentM'>,
  { runM = UNTESTED_RUN_M }: TestResults,
): number {
  const hours =
    kind === 'walk'
      ? walkingHours(distanceKm, ascentM)
      : runningHours(distanceKm, ascentM, runM);
  return Math.max(STEP_MIN, Math.round((hours * 60) / STEP_MIN) * STEP_MIN);
}

function walkingHours(distanceKm: number, ascentM: number): number {
  const flat = distanceKm / WALK_KM_AN_HOUR;
  const vertical = ascentM / UP_M_AN_HOUR + ascentM / DOWN_M_AN_HOUR;
  return Math.max(flat, vertical) + Math.min(flat, vertical) / 2;
}

function runningHours(
  distanceKm: number,
  ascentM: number,
  runM: number,
): number {
  const testKmAnHour = (Math.max(runM, SLOWEST_RUN_M) / RUN_TEST_SEC) * 3.6;
  return (
    (distanceKm + ascentM / ASCENT_M_FOR_A_KM) /
    (testKmAnHour * EASY_SHARE_OF_TEST_SPEED)
  );
}
