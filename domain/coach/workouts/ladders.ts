import { isAllowed, type Athlete } from './athlete';
import { EXERCISES, isHard, isSteady, type ExerciseId } from './library';

interface Ladder {
  /** Easiest first. */
  rungs: ExerciseId[];
  /** Other work that can take a rung's place. Anyone may do the last. */
  others: ExerciseId[];
}

/** Each family of main exercises. One that is on two ladders belongs to the first. */
const LADDERS: Record<string, Ladder> = {
  pull: {
    // Rows come first, so that a pull without a bar steps down to a row.
    rungs: [
      'bladeSqueeze',
      'proneRaise',
      'towelRow',
      'packRow',
      'oneArmPackRow',
      'weightRow',
      'scapularPull',
      'negativePullUp',
      'pullUp',
      'lockOffPullUp',
      'packPullUp',
      'weightedPullUp',
    ],
    others: ['towelRow', 'bladeSqueeze', 'deadBug'],
  },
  push: {
    rungs: ['wallPushUp', 'inclinePushUp', 'pushUp', 'closeGripPushUp'],
    others: ['bladeSqueeze', 'deadBug'],
  },
  legs: {
    rungs: [
      'sideLegRaise',
      'assistedSquat',
      'squat',
      'gobletSquat',
      'splitSquat',
      'raisedSplitSquat',
    ],
    others: ['singleLegBridge', 'singleLegBalance', 'deadBug'],
  },
  mountainLegs: {
    rungs: [
      'singleLegBridge',
      'lowStepUp',
      'highStepUp',
      'slowStepDown',
      'packStepUp',
    ],
    others: ['sideLegRaise', 'singleLegBalance', 'deadBug'],
  },
  ankles: {
    rungs: ['singleLegBalance', 'calfRaise', 'footworkDrill'],
    others: ['sideLegRaise', 'deadBug'],
  },
  fingers: {
    rungs: [
      'fingerGlides',
      'towelWring',
      'bagCarry',
      'assistedHang',
      'barHang',
      'jugRepeaters',
      'edgeRepeaters',
    ],
    others: ['fingerGlides', 'bladeSqueeze'],
  },
  // Repeaters are no easier on the fingers than max hangs.
  fingerStrength: {
    rungs: ['fingerGlides', 'assistedHang', 'barHang', 'maxHang'],
    others: ['fingerGlides', 'bladeSqueeze'],
  },
  routes: {
    rungs: [
      'easyTraverse',
      'easyClimbing',
      'routeMileage',
      'routeLaps',
      'routeAttempts',
    ],
    others: ['boulderMileage', 'footworkDrill', 'singleLegBalance'],
  },
  boulders: {
    rungs: [
      'easyClimbing',
      'boulderMileage',
      'boulderCircuits',
      'limitBoulders',
      'boulderAttempts',
    ],
    others: ['routeMileage', 'footworkDrill', 'singleLegBalance'],
  },
  wallWarmUp: {
    rungs: ['easyTraverse', 'warmUpClimbs'],
    others: ['footworkDrill', 'singleLegBalance'],
  },
  core: {
    rungs: ['deadBug', 'kneePlank', 'plank', 'sidePlank', 'hollowHold'],
    others: ['singleLegBridge', 'sideLegRaise'],
  },
  running: {
    rungs: [
      'briskWalk',
      'runWalk',
      'easyRun',
      'trailRun',
      'hillRepeats',
      'longIntervals',
    ],
    others: ['easyRide'],
  },
  walking: {
    rungs: ['easyWalk', 'briskWalk', 'hillWalk', 'packUphill'],
    others: ['easyRide'],
  },
  // Apart, so that a walk of hours is never offered as a run.
  longWalk: { rungs: ['easyWalk', 'longWalk'], others: ['easyRide'] },
  longRun: { rungs: ['longWalk', 'longRun'], others: ['easyRide'] },
};

/** Warm-up drills and stretches are all easy, so they stand in for each other. */
const MOBILITY: Ladder = {
  rungs: [],
  others: ['gluteBridge', 'armCircles', 'calfStretch', 'wristCircles', 'march'],
};

export type Direction = 'easier' | 'different' | 'harder';

/** The allowed exercises in one direction from this one, nearest first. */
export function choicesFrom(
  id: ExerciseId,
  direction: Direction,
  athlete: Athlete,
): ExerciseId[] {
  const { rungs, others } = ladderOf(id);
  const place = rungs.indexOf(id);
  const choices = {
    easier: rungs.slice(0, place).reverse(),
    different: others,
    harder: rungs.slice(place + 1),
  };
  return choices[direction].filter(
    other => other !== id && isAllowed(other, athlete),
  );
}

/** The exercise itself if it is allowed, or else the nearest easier one that is. */
export function allowedRung(id: ExerciseId, athlete: Athlete): ExerciseId {
  if (isAllowed(id, athlete)) {
    return id;
  }
  return (
    choicesFrom(id, 'easier', athlete)[0] ??
    choicesFrom(id, 'different', athlete)[0] ??
    id
  );
}

/** The nearest easier rung that is neither hard nor hilly. Easy steady work stays. */
export function easyRung(id: ExerciseId, athlete: Athlete): ExerciseId {
  if (isSteady(id) && isGentle(id)) {
    return id;
  }
  return choicesFrom(id, 'easier', athlete).find(isGentle) ?? id;
}

function isGentle(id: ExerciseId): boolean {
  return !isHard(id) && EXERCISES[id].terrain !== 'hill';
}

function ladderOf(id: ExerciseId): Ladder {
  return (
    Object.values(LADDERS).find(({ rungs }) => rungs.includes(id)) ?? MOBILITY
  );
}
