import { RUN_TEST_SEC } from '../assessment/fitnessTests';
import { DELOAD_SHARE } from '../plan/weeks';
import { addedLoadFor } from './addedLoad';
import { isVeteran, PULL_UPS_FOR_SETS, type Athlete } from './athlete';
import { gradesFor } from './climbingGrades';
import { EXERCISES, isClimbing, isSteady, type ExerciseId } from './library';
import {
  inWholeSets,
  oneStretch,
  splitIntoSets,
  totalOf,
  type Size,
} from './sets';
import type {
  Adjustment,
  WorkoutExercise,
  WorkoutPart,
} from './workoutExercise';

/** An exercise in a session's outline, before it has a dose. */
export interface Block {
  id: ExerciseId;
  /** Fewer sets than usual, where it only keeps an axis up. */
  sets?: number;
  /** The length of steady work, at 100%. */
  minutes?: number;
  /** What no week or intensity takes it past. */
  mostMinutes?: number;
  adjustment?: Adjustment;
}

export interface Load {
  /** The share of the usual dose: the week's volume, intensity and any easing. */
  share: number;
  /** A deload takes its share of the work that `share` gives. */
  isDeload: boolean;
}

const LARGEST_SHARE_OF_TEST = 0.8;
const VETERAN_EXTRA_REST_SEC = 15;
const PACE_STEP_SEC = 5;
const LEAST_SHARE_FOR_MORE_LOAD = 0.8;

/** `extraSec` lengthens a deload's steady work, or shortens it if negative. */
export function prescribe(
  block: Block,
  athlete: Athlete,
  load: Load,
  extraSec = 0,
): WorkoutExercise {
  const { id } = block;
  const standing = athlete.pastSets?.[id];
  const ownShare = standing?.share ?? 1;
  const cap = largestSet(id, athlete);
  const usual = usualSize(block, athlete, cap);

  const full = sizeOf(
    block,
    totalOf(usual) * load.share * ownShare,
    usual,
    cap,
  );
  const size = load.isDeload
    ? sizeOf(block, totalOf(full) * DELOAD_SHARE + extraSec, usual, cap)
    : full;

  const exercise = withSize(id, 'main', size);
  const restsLonger =
    isVeteran(athlete) && exercise.restSec > 0 && !isClimbing(id);
  const isFullWork = !load.isDeload && load.share >= LEAST_SHARE_FOR_MORE_LOAD;
  const { addedKg, adjustment } = addedLoadFor(id, athlete, isFullWork);
  // Each read of the plan comes here for every exercise, and a copy slows it by a quarter.
  return Object.assign(exercise, {
    restSec: exercise.restSec + (restsLonger ? VETERAN_EXTRA_REST_SEC : 0),
    paceSecPerKm: paceFor(id, athlete),
    grades: gradesFor(id, athlete.climbing),
    addedKg,
    edgeMm: standing?.lastSets.at(-1)?.edgeMm ?? EXERCISES[id].edgeMm,
    adjustment: block.adjustment ?? (ownShare < 1 ? 'lessWork' : adjustment),
  });
}

function sizeOf(
  { id, mostMinutes = Infinity }: Block,
  total: number,
  usual: Size,
  cap: number,
): Size {
  if (isSteady(id)) {
    return oneStretch(Math.min(total, mostMinutes * 60));
  }
  const { fewestSets } = EXERCISES[id];
  return fewestSets
    ? inWholeSets(total, usual, fewestSets)
    : splitIntoSets(total, usual, cap);
}

export function withSize(
  id: ExerciseId,
  part: WorkoutPart,
  { sets, amount }: Size,
): WorkoutExercise {
  const { name, unit, restSec } = EXERCISES[id];
  const perSet = unit === 'reps' ? { reps: amount } : { durationSec: amount };
  return { exerciseId: id, name, part, sets, ...perSet, restSec };
}

function usualSize(
  { id, sets, minutes }: Block,
  { results }: Athlete,
  cap: number,
): Size {
  const exercise = EXERCISES[id];
  if (isSteady(id)) {
    return { sets: 1, amount: minutes ? minutes * 60 : exercise.amount };
  }
  const { fromTest } = exercise;
  const result = fromTest && results[fromTest.test];
  const amount = result
    ? Math.min(result * fromTest.share, fromTest.atMost)
    : exercise.amount;
  return {
    sets: sets ?? exercise.sets,
    amount: Math.min(cap, Math.max(1, amount)),
  };
}

function largestSet(id: ExerciseId, { results }: Athlete): number {
  const test = EXERCISES[id].fromTest?.test;
  const result = test && results[test];
  if (result === undefined) {
    return Infinity;
  }
  const doesSingles = test === 'pullUps' && result < PULL_UPS_FOR_SETS;
  return doesSingles
    ? 1
    : Math.max(1, Math.floor(result * LARGEST_SHARE_OF_TEST));
}

export function paceFor(
  id: ExerciseId,
  { results }: Athlete,
): WorkoutExercise['paceSecPerKm'] {
  const { speed } = EXERCISES[id];
  if (!speed || !results.runM) {
    return undefined;
  }
  const testPace = RUN_TEST_SEC / (results.runM / 1000);
  const paceAt = (share: number): number =>
    Math.round(testPace / share / PACE_STEP_SEC) * PACE_STEP_SEC;
  return { fastest: paceAt(speed.most), slowest: paceAt(speed.least) };
}
