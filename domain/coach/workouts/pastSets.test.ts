import {
  aClimber,
  aHiker,
  exerciseIn,
  played,
  workoutFor,
} from '../../../__tests__/support/workouts';
import { withNewBests } from './bests';
import { describeDose, withLoad } from './describeDose';
import {
  describeAdjustment,
  describeLastTime,
  describeSets,
} from './describeSets';
import { pastSetsOf } from './pastSets';

/** Plays an exercise of the first workout once for each attempt, as it is then dosed. */
function after(athlete, id, ...attempts) {
  const workouts = [];
  const now = () => ({ ...athlete, pastSets: pastSetsOf(workouts, 'this') });
  for (const { rpe = 7, cycleId = 'this', ...set } of attempts) {
    const exercise = exerciseIn(workoutFor(now()), id);
    workouts.push({ cycleId, rpe, exercises: [played(exercise, set)] });
  }
  return now();
}

const hangAfter = (...attempts) =>
  exerciseIn(workoutFor(after(aClimber(), 'maxHang', ...attempts)), 'maxHang');
const workoutAfterPullUps = (...attempts) =>
  workoutFor(after(aHiker(), 'pullUp', ...attempts));
const pullUpsAfter = (...attempts) =>
  describeDose(exerciseIn(workoutAfterPullUps(...attempts), 'pullUp'));

describe('an added load', () => {
  it('gains 1 kg after all sets at effort 7', () => {
    expect(hangAfter({ addedKg: 6 }).addedKg).toBe(7);
  });

  it('says why it rose', () => {
    expect(describeAdjustment(hangAfter({ addedKg: 6 }), 'metric')).toMatch(
      /^1 kg more, because/,
    );
  });

  it('gains 2.5 lb for someone who reads pounds', () => {
    const climber = after(aClimber({ units: 'imperial' }), 'maxHang', {}, {});

    expect(
      withLoad('Hang', exerciseIn(workoutFor(climber), 'maxHang'), 'imperial'),
    ).toBe('Hang on 20 mm, +5 lb');
  });

  it('stays after effort 8', () => {
    expect(hangAfter({ addedKg: 6, rpe: 8 }).addedKg).toBe(6);
  });

  it('stays after sets that fell short', () => {
    expect(hangAfter({ addedKg: 6, seconds: 9 }).addedKg).toBe(6);
  });

  it('stays in a deload', () => {
    const deload = workoutFor(after(aClimber(), 'maxHang', { addedKg: 6 }), {
      load: { share: 1, isDeload: true },
    });

    expect(exerciseIn(deload, 'maxHang').addedKg).toBe(6);
  });

  it('falls after two workouts well short', () => {
    expect(hangAfter({ addedKg: 6, seconds: 6 }, { seconds: 6 })).toMatchObject(
      { addedKg: 4, sets: 4 },
    );
  });

  it('carries over into a new cycle, with its edge', () => {
    expect(
      hangAfter({ addedKg: 6, edgeMm: 18, cycleId: 'last' }),
    ).toMatchObject({ addedKg: 7, edgeMm: 18 });
  });
});

describe('a dose of 4 × 6', () => {
  it('stays after one workout well short', () => {
    expect(pullUpsAfter({ reps: 4 })).toBe('4 × 6 reps');
  });

  it('steps down to what was managed after two', () => {
    expect(pullUpsAfter({ reps: 4 }, { reps: 4 })).toBe('4 × 4 reps');
  });

  it('builds back by steps', () => {
    expect(pullUpsAfter({ reps: 4 }, { reps: 4 }, {})).toBe('4 × 5 reps');
  });

  it('gives way to an easier rung when under half was managed', () => {
    const workout = workoutAfterPullUps({ reps: 1 }, { reps: 1 });

    expect(exerciseIn(workout, 'negativePullUp').adjustment).toBe('easierRung');
  });

  it('starts afresh from a new cycle’s tests', () => {
    const short = { reps: 4, cycleId: 'last' };

    expect(pullUpsAfter(short, short)).toBe('4 × 6 reps');
  });
});

it('says what was done last time', () => {
  const climber = after(aClimber(), 'maxHang', { addedKg: 6 });

  expect(
    describeLastTime(
      exerciseIn(workoutFor(climber), 'maxHang'),
      climber.pastSets,
      'metric',
    ),
  ).toBe('Last time: 4 × 10 s on 20 mm, +6 kg');
});

it('lists sets that differed', () => {
  expect(
    describeSets('pullUp', [{ reps: 6 }, { reps: 6 }, { reps: 4 }], 'metric'),
  ).toBe('6, 6, 4 reps');
});

describe('a new best', () => {
  function bestAfter(climber, set) {
    const hang = played(exerciseIn(workoutFor(climber), 'maxHang'), set);
    return withNewBests([hang], climber.pastSets)[0].newBest;
  }
  const climber = after(aClimber(), 'maxHang', { addedKg: 6 });

  it('is a heavier hang of the same length', () => {
    expect(bestAfter(climber, { addedKg: 7 })).toMatchObject({ addedKg: 7 });
  });

  it('is not a heavier hang on a larger edge', () => {
    expect(bestAfter(climber, { addedKg: 7, edgeMm: 30 })).toBeUndefined();
  });

  it('is not a first try', () => {
    expect(bestAfter(aClimber(), {})).toBeUndefined();
  });
});
