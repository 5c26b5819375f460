import { at, main, working } from '../../../__tests__/support/runs';
import { catchUp } from './catchUp';
import { endSetEarly, skipStep } from './controls';
import { correctLastSet, setToCorrect, stepSeconds } from './corrections';
import { outcomeOf } from './outcome';
import { currentStep, endStep } from './run';

const pullUps = { ...main('weightedPullUp', 2, 6), addedKg: 5 };
const afterFirstSet = endStep(working(pullUps, main('squat', 3, 10)), at(20));
const withSecondSet = run => endStep(skipStep(run, at(60)), at(80));
const doneIn = run => outcomeOf(run).exercises[0].done;

it('finishes a set as planned with one tap', () => {
  expect(doneIn(afterFirstSet)).toEqual([{ reps: 6, addedKg: 5 }]);
});

it('keeps both the plan and the correction', () => {
  const run = correctLastSet(afterFirstSet, { reps: 4 });

  expect(outcomeOf(run).exercises[0]).toMatchObject({
    reps: 6,
    done: [{ reps: 4 }],
  });
});

it('carries a corrected load into the next set, but not the reps', () => {
  const run = withSecondSet(
    correctLastSet(afterFirstSet, { reps: 4, addedKg: 3 }),
  );

  expect(doneIn(run)[1]).toEqual({ reps: 6, addedKg: 3 });
});

it('lets an exercise’s last set be corrected before the next exercise', () => {
  expect(setToCorrect(withSecondSet(afterFirstSet))).toMatchObject({
    exercise: pullUps,
    set: 2,
  });
});

it('offers nothing to correct after a set that was skipped', () => {
  const rested = skipStep(
    endStep(working(main('squat', 3, 10)), at(20)),
    at(30),
  );

  expect(setToCorrect(skipStep(rested, at(40)))).toBeUndefined();
});

it('counts a hang that is ended early for its seconds', () => {
  expect(doneIn(endSetEarly(working(main('maxHang', 4, 10)), at(4)))).toEqual([
    { seconds: 4 },
  ]);
});

describe('repeaters that are ended in the third hang', () => {
  const inThirdHang = [7, 10, 17, 20].reduce(
    (run, seconds) => catchUp(run, at(seconds)),
    working(main('jugRepeaters', 2, 6)),
  );
  const run = endSetEarly(inThirdHang, at(22));

  it('count two hangs', () => {
    expect(doneIn(run)).toEqual([{ reps: 2 }]);
  });

  it('go on to the rest', () => {
    expect(currentStep(run)).toMatchObject({ kind: 'rest', set: 1 });
  });
});

it('reads a set that release 1.0.0 stored as done to plan', () => {
  const run = {
    ...working(main('jugRepeaters', 2, 6)),
    done: [{ exercise: 0, set: 1, endedAt: 0, seconds: 7 }],
  };

  expect(doneIn(run)).toEqual([{ reps: 6 }]);
});

it.each([
  [10, -1, 9],
  [60, 1, 65],
  [65, -1, 60],
  [1860, -1, 1800],
  [1, -1, 1],
])('steps %d s by %d to %d s', (seconds, direction, expected) => {
  expect(stepSeconds(seconds, direction)).toBe(expected);
});
