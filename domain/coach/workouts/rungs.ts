import {
  isAllowed,
  isVeteran,
  PULL_UPS_FOR_SETS,
  type Athlete,
} from './athlete';
import { allowedRung } from './ladders';
import type { ExerciseId } from './library';

// The user's own result picks each rung. An untested axis counts as the lowest.

const PULL_UPS_FOR_NEXT_RUNG = 15;
const SHORTEST_HOLD_SEC = 15;
const HANG_FOR_REPEATERS_SEC = 90;
const PLANK_FOR_NEXT_RUNG_SEC = 120;
const PLANK_FOR_INCLINE_SEC = 45;
const RUN_FOR_RUNNING_M = 1600;
export const RUN_OF_TRAINED_LEGS_M = 2400;
const PULSE_FOR_RUNNING_BPM = 110;

/** The main pull, then one that supports it. */
export function pullsFor(athlete: Athlete): [ExerciseId, ExerciseId] {
  const pullUps = athlete.results.pullUps ?? 0;
  if (!isAllowed('pullUp', athlete)) {
    const row = pullUps >= PULL_UPS_FOR_SETS ? 'weightRow' : 'towelRow';
    return [
      allowedRung(row, athlete),
      eitherOf('scapularPull', 'proneRaise', athlete),
    ];
  }
  if (pullUps < PULL_UPS_FOR_SETS) {
    return ['pullUp', 'negativePullUp'];
  }
  const main = pullUps >= PULL_UPS_FOR_NEXT_RUNG ? 'weightedPullUp' : 'pullUp';
  return [
    allowedRung(main, athlete),
    eitherOf('weightRow', allowedRung('packRow', athlete), athlete),
  ];
}

export function pushFor({ results }: Athlete): ExerciseId {
  const { pullUps = 0, plankSec = 0 } = results;
  if (plankSec < PLANK_FOR_INCLINE_SEC) {
    return 'wallPushUp';
  }
  if (pullUps < PULL_UPS_FOR_SETS) {
    return 'inclinePushUp';
  }
  return pullUps < PULL_UPS_FOR_NEXT_RUNG ? 'pushUp' : 'closeGripPushUp';
}

export function gripFor(athlete: Athlete): ExerciseId {
  const hangSec = athlete.results.deadHangSec ?? 0;
  if (hangSec < SHORTEST_HOLD_SEC) {
    return allowedRung('assistedHang', athlete);
  }
  if (isAllowed('maxHang', athlete)) {
    return 'maxHang';
  }
  const doesRepeaters =
    hangSec > HANG_FOR_REPEATERS_SEC && athlete.sports.includes('climbing');
  return allowedRung(doesRepeaters ? 'edgeRepeaters' : 'barHang', athlete);
}

/** The main hold, then a second exercise for a core day. */
export function coreFor({ results }: Athlete): [ExerciseId, ExerciseId] {
  const plankSec = results.plankSec ?? 0;
  if (plankSec < SHORTEST_HOLD_SEC) {
    return ['kneePlank', 'deadBug'];
  }
  return plankSec > PLANK_FOR_NEXT_RUNG_SEC
    ? ['sidePlank', 'hollowHold']
    : ['plank', 'deadBug'];
}

export function squatFor(athlete: Athlete): ExerciseId {
  if (hasTrainedLegs(athlete)) {
    return 'splitSquat';
  }
  return canRun(athlete)
    ? eitherOf('gobletSquat', 'squat', athlete)
    : 'assistedSquat';
}

export function stepUpFor(athlete: Athlete): ExerciseId {
  const goesHigh = canRun(athlete) && !athlete.hasAdvisory;
  return allowedRung(goesHigh ? 'highStepUp' : 'lowStepUp', athlete);
}

export function ankleWorkFor(athlete: Athlete): ExerciseId {
  return isVeteran(athlete) ? 'singleLegBalance' : 'calfRaise';
}

/** Easy aerobic work. People who only hike walk; others run once they can, knees allowing. */
export function easyAerobicFor(athlete: Athlete): ExerciseId {
  const onlyWalks = athlete.sports.every(
    sport => sport === 'hiking' || sport === 'bivouac',
  );
  if (
    athlete.goEasyOn?.includes('knees') &&
    athlete.goalSport !== 'trailRunning'
  ) {
    return 'briskWalk';
  }
  if (canRun(athlete)) {
    return onlyWalks && !hasTrainedLegs(athlete) ? 'briskWalk' : 'easyRun';
  }
  return athlete.sports.includes('trailRunning') ? 'runWalk' : 'briskWalk';
}

/** Where the run was never tested, a good step test shows legs that can run easily. */
export function canRun({ results, hasAdvisory }: Athlete): boolean {
  const { runM, recoveryBpm = Infinity } = results;
  return runM === undefined
    ? !hasAdvisory && recoveryBpm <= PULSE_FOR_RUNNING_BPM
    : runM >= RUN_FOR_RUNNING_M;
}

export function eitherOf(
  wanted: ExerciseId,
  otherwise: ExerciseId,
  athlete: Athlete,
): ExerciseId {
  return isAllowed(wanted, athlete) ? wanted : otherwise;
}

function hasTrainedLegs({ results }: Athlete): boolean {
  return (results.runM ?? 0) >= RUN_OF_TRAINED_LEGS_M;
}
