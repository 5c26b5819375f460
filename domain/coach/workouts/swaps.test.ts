import {
  aHiker,
  aRunner,
  exerciseIn,
  FULL_LOAD,
  mainIds,
  workoutFor,
} from '../../../__tests__/support/workouts';
import { withSize } from './dose';
import { EXERCISES } from './library';
import { BODY_AREAS } from './preferences';
import { swapsFor } from './swaps';

function swapsOf(id, size = EXERCISES[id], athlete = aRunner()) {
  const exercise = withSize(id, 'main', size);
  return swapsFor(exercise, [exercise], athlete, FULL_LOAD);
}

const easierThan = (id, sets, amount) =>
  swapsOf(id, { sets, amount })[0].exercise;

it('gives no more sets than it replaces', () => {
  expect(easierThan('barHang', 2, 25)).toMatchObject({
    exerciseId: 'assistedHang',
    sets: 2,
  });
});

it('gives a steady run the time of the repeats that are left', () => {
  expect(easierThan('hillRepeats', 2, 60)).toMatchObject({
    exerciseId: 'trailRun',
    durationSec: 2 * (60 + 120),
  });
});

it('fits run-walk into the last minutes of a run', () => {
  expect(easierThan('easyRun', 1, 300)).toMatchObject({
    exerciseId: 'runWalk',
    sets: 2,
  });
});

it('has an easier or a different choice for every exercise, whoever asks', () => {
  const mostLimited = aRunner({
    results: {},
    equipment: [],
    age: 14,
    hasAdvisory: true,
    goEasyOn: BODY_AREAS,
  });

  const stuck = Object.keys(EXERCISES).filter(id =>
    swapsOf(id, undefined, mostLimited).every(
      ({ direction }) => direction === 'harder',
    ),
  );

  expect(stuck).toEqual([]);
});

describe('a swap from now on', () => {
  const hiker = aHiker({
    standingSwaps: [{ id: 'highStepUp', to: 'slowStepDown' }],
  });

  it('is made in every workout', () => {
    expect(exerciseIn(workoutFor(hiker), 'slowStepDown').insteadOf).toBe(
      'highStepUp',
    );
  });

  it('gives way to a swap for one workout', () => {
    const choices = { swaps: { highStepUp: 'highStepUp' } };

    expect(mainIds(workoutFor(hiker, { choices }))).toContain('highStepUp');
  });

  it('brings no hard work into a taper', () => {
    expect(mainIds(workoutFor(hiker, { phase: 'taper' }))).not.toContain(
      'slowStepDown',
    );
  });

  it('lapses while its exercise is not allowed', () => {
    const withoutWeights = aHiker({
      standingSwaps: [{ id: 'squat', to: 'gobletSquat' }],
    });

    expect(mainIds(workoutFor(withoutWeights))).toContain('squat');
  });
});
