import type { Axis } from '../assessment/scoring';
import { isAllowed, isVeteran, type Athlete } from './athlete';
import { withSize } from './dose';
import { allowedRung } from './ladders';
import {
  EXERCISES,
  isAerobic,
  worksArms,
  worksLegs,
  type ExerciseId,
} from './library';
import { isHardRun } from './playingOrder';
import type { WorkoutExercise } from './workoutExercise';

const OPENING_WALK_SEC = 240;
const GENTLE_START_EXTRA_SEC = 60;
const MOBILITY_ROUTINE: ExerciseId[] = [
  'calfStretch',
  'hipStretch',
  'gluteBridge',
  'catCow',
  'childsPose',
];
const CLOSING_JOG = { sets: 1, amount: 300 };
const WARM_UP_HANGS = { sets: 2, amount: 15 };

/** Raises the pulse, then readies the parts that the main work uses. */
export function warmUpFor(
  main: ExerciseId[],
  athlete: Athlete,
): WorkoutExercise[] {
  const startsOutdoors = main.slice(0, 1).every(isAerobic);
  const extraSec =
    athlete.hasAdvisory || isVeteran(athlete) ? GENTLE_START_EXTRA_SEC : 0;
  const opening = withSize(startsOutdoors ? 'easyWalk' : 'march', 'warmUp', {
    sets: 1,
    amount:
      (startsOutdoors ? OPENING_WALK_SEC : EXERCISES.march.amount) + extraSec,
  });

  const drills: ExerciseId[] = [];
  if (main.some(worksLegs)) {
    drills.push('legSwings');
  }
  if (main.some(worksArms)) {
    drills.push('armCircles', 'wristCircles');
  }
  const warmUp = [
    opening,
    ...drills.map(id => withSize(id, 'warmUp', EXERCISES[id])),
  ];

  const hasHardHangs = main.some(
    id => EXERCISES[id].interval ?? EXERCISES[id].edgeMm,
  );
  if (hasHardHangs && isAllowed('assistedHang', athlete)) {
    warmUp.push(withSize('assistedHang', 'warmUp', WARM_UP_HANGS));
  }
  return warmUp;
}

export function coolDownFor(
  main: ExerciseId[],
  athlete: Athlete,
  focus?: Axis,
): WorkoutExercise[] {
  const stretches: ExerciseId[] = [
    main.some(worksArms) ? 'forearmStretch' : 'hipStretch',
    main.some(worksLegs) ? 'calfStretch' : 'childsPose',
  ];
  const routine = focus === 'recovery' ? MOBILITY_ROUTINE : stretches;
  const allowed = new Set(routine.map(id => allowedRung(id, athlete)));
  const jog = main.slice(-1).some(isHardRun)
    ? [withSize('easyRun', 'coolDown', CLOSING_JOG)]
    : [];
  return [
    ...jog,
    ...[...allowed].map(id => withSize(id, 'coolDown', EXERCISES[id])),
  ];
}
