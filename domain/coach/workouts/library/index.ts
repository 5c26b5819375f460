import { AEROBIC } from './aerobic';
import { CORE } from './core';
import type { Demand, Exercise } from './exercise';
import { GRIP } from './grip';
import { LEGS } from './legs';
import { MOBILITY } from './mobility';
import { UPPER_BODY } from './upperBody';

const LIBRARY = {
  ...UPPER_BODY,
  ...LEGS,
  ...GRIP,
  ...CORE,
  ...AEROBIC,
  ...MOBILITY,
};

/** Finished workouts store these keys, so none may be renamed or removed. */
export type ExerciseId = keyof typeof LIBRARY;

export const EXERCISES: Record<ExerciseId, Exercise> = LIBRARY;

export function demands(id: ExerciseId, demand: Demand): boolean {
  return EXERCISES[id].demands?.includes(demand) ?? false;
}

/** Walking or running, where the phone goes in a pocket. */
export function isAerobic(id: ExerciseId): boolean {
  return id in AEROBIC;
}

/** One unbroken walk or run. */
export function isSteady(id: ExerciseId): boolean {
  return isAerobic(id) && EXERCISES[id].sets === 1;
}

export function worksArms(id: ExerciseId): boolean {
  return id in UPPER_BODY || id in GRIP;
}

export function worksLegs(id: ExerciseId): boolean {
  return id in LEGS || id in AEROBIC;
}
