import { RUN_TEST_SEC } from '../assessment/fitnessTests';
import { DELOAD_SHARE } from '../plan/weeks';
import { isVeteran, PULL_UPS_FOR_SETS, type Athlete } from './athlete';
import { EXERCISES, isSteady, type ExerciseId } from './library';
import { oneStretch, splitIntoSets, totalOf, type Size } from './sets';
import type { WorkoutExercise, WorkoutPart } from './workoutExercise';

/** An exercise in a session's outline, before it has a dose. */
export interface Block {
  id: ExerciseId;
  /** Fewer sets than usual, where it only keeps an axis up. */
  sets?: number;
  /** The length of a steady walk or run, at 100%. */
  minutes?: number;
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

export function prescribe(
  block: Block,
  athlete: Athlete,
  load: Load,
): WorkoutExercise {
  const cap = largestSet(block.id, athlete);
  const usual = usualSize(block, athlete, cap);
  const sizeOf = (total: number): Size =>
    isSteady(block.id) ? oneStretch(total) : splitIntoSets(total, usual, cap);

  const full = sizeOf(totalOf(usual) * load.share);
  const size = load.isDeload ? sizeOf(totalOf(full) * DELOAD_SHARE) : full;

  const exercise = withSize(block.id, 'main', size);
  const restsLonger = isVeteran(athlete) && exercise.restSec > 0;
  return {
    ...exercise,
    restSec: exercise.restSec + (restsLonger ? VETERAN_EXTRA_REST_SEC : 0),
    paceSecPerKm: paceFor(block.id, athlete),
  };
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

function paceFor(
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
