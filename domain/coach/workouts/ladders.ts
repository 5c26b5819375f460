import { isAllowed, type Athlete } from './athlete';
import { EXERCISES, type ExerciseId } from './library';

/** Each family of exercises, easiest first. Anyone may do a first rung. */
export const LADDERS: Record<string, ExerciseId[]> = {
  // Rows come first, so that a pull without a bar steps down to a row.
  pull: [
    'proneRaise',
    'towelRow',
    'packRow',
    'oneArmPackRow',
    'scapularPull',
    'negativePullUp',
    'pullUp',
    'lockOffPullUp',
    'packPullUp',
  ],
  push: ['wallPushUp', 'inclinePushUp', 'pushUp', 'closeGripPushUp'],
  legs: ['assistedSquat', 'squat', 'splitSquat', 'raisedSplitSquat'],
  mountainLegs: ['lowStepUp', 'highStepUp', 'slowStepDown', 'packStepUp'],
  ankles: ['singleLegBalance', 'calfRaise'],
  fingers: [
    'towelWring',
    'bagCarry',
    'assistedHang',
    'barHang',
    'jugRepeaters',
    'edgeRepeaters',
  ],
  climbing: ['footworkDrill', 'easyTraverse', 'routeLaps'],
  core: ['deadBug', 'kneePlank', 'plank', 'sidePlank', 'hollowHold'],
  running: [
    'briskWalk',
    'runWalk',
    'easyRun',
    'trailRun',
    'hillRepeats',
    'longIntervals',
  ],
  walking: ['easyWalk', 'hillWalk', 'packUphill'],
};

export type Direction = 'easier' | 'harder';

/** The allowed rungs on one side of an exercise, nearest first. */
export function rungsFrom(
  id: ExerciseId,
  direction: Direction,
  athlete: Athlete,
): ExerciseId[] {
  const ladder = Object.values(LADDERS).find(rungs => rungs.includes(id)) ?? [];
  const place = ladder.indexOf(id);
  const rungs =
    direction === 'harder'
      ? ladder.slice(place + 1)
      : ladder.slice(0, place).reverse();
  return rungs.filter(rung => isAllowed(rung, athlete));
}

/** The exercise itself if it is allowed, or else the nearest easier one that is. */
export function allowedRung(id: ExerciseId, athlete: Athlete): ExerciseId {
  return isAllowed(id, athlete)
    ? id
    : (rungsFrom(id, 'easier', athlete)[0] ?? id);
}

/** The nearest easier rung with no load, no intervals and no hard finger work. */
export function easyRung(id: ExerciseId, athlete: Athlete): ExerciseId {
  const easy = rungsFrom(id, 'easier', athlete).find(
    rung => !EXERCISES[rung].demands && EXERCISES[rung].terrain !== 'hill',
  );
  return easy ?? id;
}
