import { AEROBIC } from './aerobic';
import { CLIMBING } from './climbing';
import { CORE } from './core';
import type { Demand, Exercise } from './exercise';
import { GRIP } from './grip';
import { LEGS } from './legs';
import { MOBILITY } from './mobility';
import { PULLS } from './pulls';
import { PUSHES } from './pushes';

const LIBRARY = {
  ...PULLS,
  ...PUSHES,
  ...LEGS,
  ...GRIP,
  ...CLIMBING,
  ...CORE,
  ...AEROBIC,
  ...MOBILITY,
};

/** Finished workouts store these keys, so none may be renamed or removed. */
export type ExerciseId = keyof typeof LIBRARY;

export const EXERCISES: Record<ExerciseId, Exercise> = LIBRARY;

const RUNS: ExerciseId[] = [
  'runWalk',
  'easyRun',
  'longRun',
  'trailRun',
  'hillRepeats',
  'longIntervals',
];
const WALKS: ExerciseId[] = [
  'easyWalk',
  'briskWalk',
  'longWalk',
  'hillWalk',
  'packUphill',
];

export function demands(id: ExerciseId, demand: Demand): boolean {
  return EXERCISES[id].demands?.includes(demand) ?? false;
}

/** It has a load or intervals, is near the member's limit, or leaves them sore. */
export function isHard(id: ExerciseId): boolean {
  return EXERCISES[id].demands !== undefined;
}

export function isAerobic(id: ExerciseId): boolean {
  return id in AEROBIC;
}

export function isRunning(id: ExerciseId): boolean {
  return RUNS.includes(id);
}

export function isWalking(id: ExerciseId): boolean {
  return WALKS.includes(id);
}

export function isClimbing(id: ExerciseId): boolean {
  return id in CLIMBING;
}

export function isHang(id: ExerciseId): boolean {
  return id in GRIP && EXERCISES[id].equipment !== undefined;
}

/** The phone is in a pocket or on the ground, so nobody watches its timer. */
export function isOnTheMove(id: ExerciseId): boolean {
  return isAerobic(id) || isClimbing(id);
}

/** One unbroken stretch of walking, running or climbing. */
export function isSteady(id: ExerciseId): boolean {
  return isOnTheMove(id) && EXERCISES[id].sets === 1;
}

export function worksArms(id: ExerciseId): boolean {
  return id in PULLS || id in PUSHES || id in GRIP || id in CLIMBING;
}

export function worksLegs(id: ExerciseId): boolean {
  return id in LEGS || id in AEROBIC;
}
