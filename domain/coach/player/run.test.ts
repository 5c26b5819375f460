import { at, main, working } from '../../../__tests__/support/runs';
import { alertsAhead, describeNext } from './announce';
import { catchUp } from './catchUp';
import {
  adjustRest,
  backOneSet,
  endEarly,
  pause,
  reopen,
  resume,
  skipExercise,
  skipStep,
  swapExercise,
  workLeft,
} from './controls';
import { outcomeOf } from './outcome';
import { currentStep, secondsLeft, startRun } from './run';
import { estimateMinutes, stepsOf } from './steps';

const hangs = main('barHang', 4, 20);
/** The 90 s rest after the first hang starts at 20 s. */
const resting = catchUp(working(hangs), at(20));

describe('a locked phone', () => {
  it('has 30 s of a 90 s rest left after 60 s', () => {
    expect(secondsLeft(catchUp(resting, at(80)), at(80))).toBe(30);
  });

  it('gets an alert when the rest ends', () => {
    expect(alertsAhead(resting)).toEqual([
      { at: at(110), title: 'Go: Bar hang', body: 'Next: Set 2 of 4, 20 s' },
    ]);
  });

  it('waits, however long, and then counts 5 s into the next hang', () => {
    const resumed = resume(catchUp(resting, at(3600)), at(3600));

    const run = catchUp(resumed, at(3605));

    expect(currentStep(run)).toMatchObject({ kind: 'work', set: 2 });
    expect(secondsLeft(run, at(3605))).toBe(20);
  });

  it('carries on through running intervals', () => {
    const run = catchUp(working(main('longIntervals', 4, 240)), at(900));

    expect(currentStep(run)).toMatchObject({ kind: 'work', set: 3 });
  });

  it('gets an alert at each change of a running interval', () => {
    const alerts = alertsAhead(working(main('longIntervals', 2, 240)));

    expect(alerts.map(alert => alert.at)).toEqual([at(240), at(420), at(660)]);
  });
});

it('starts a hang again if the app was killed during it', () => {
  const resumed = resume(reopen(working(hangs), at(600)), at(695));

  const run = catchUp(resumed, at(700));

  expect([currentStep(run).set, secondsLeft(run, at(700)), run.done]).toEqual([
    1,
    20,
    [],
  ]);
});

it('does not count the time of a pause', () => {
  const resumed = resume(pause(resting, at(30)), at(500));

  expect(secondsLeft(resumed, at(500))).toBe(80);
});

it('lengthens a rest', () => {
  expect(secondsLeft(adjustRest(resting, 15, at(20)), at(20))).toBe(105);
});

it('ends a rest that is shortened past zero', () => {
  expect(currentStep(adjustRest(resting, -15, at(100)))).toMatchObject({
    kind: 'work',
    set: 2,
  });
});

it('goes back to the last set, which then no longer counts', () => {
  const run = backOneSet(resting, at(30));

  expect([currentStep(run).set, run.done]).toEqual([1, []]);
});

it('leaves 5 s to reach the bar when the rest before a hang is skipped', () => {
  const run = skipStep(resting, at(30));

  expect([currentStep(run).kind, secondsLeft(run, at(30))]).toEqual([
    'rest',
    5,
  ]);
});

it('gives no rest after an exercise that was never started', () => {
  const run = skipExercise(startRun([hangs, main('squat', 3, 10)], 0), at(2));

  expect(secondsLeft(run, at(2))).toBe(10);
});

describe('a swap', () => {
  const swapped = swapExercise(resting, main('assistedHang', 3, 20), at(30));

  it('keeps the sets from before it', () => {
    expect(outcomeOf(swapped).exercises).toMatchObject([
      { name: 'Bar hang', done: [{ seconds: 20 }] },
      { name: 'Feet-assisted hang', done: [] },
    ]);
  });

  it('lets the rest run on', () => {
    expect(secondsLeft(swapped, at(30))).toBe(80);
  });

  it('is followed back to the last set that was done', () => {
    const run = backOneSet(swapped, at(40));

    expect([run.exercise, currentStep(run).set, run.done]).toEqual([0, 1, []]);
  });

  it('has only the sets that are left to replace', () => {
    expect(workLeft(resting, hangs, at(30)).sets).toBe(3);
  });

  it('in mid-run keeps the minutes that were run', () => {
    const run = swapExercise(
      working(main('easyRun', 1, 2400)),
      main('briskWalk', 1, 600),
      at(1800),
    );

    expect(outcomeOf(run).exercises[0].done).toEqual([{ seconds: 1800 }]);
  });
});

it('says what comes next', () => {
  expect(describeNext(working(hangs))).toBe('Rest 1:30, then set 2');
});

it('times both sides of a one-sided hold', () => {
  const details = stepsOf([main('sidePlank', 1, 30)], 0).map(
    ({ detail }) => detail,
  );

  expect(details).toEqual([
    undefined,
    'Left side',
    'Change sides',
    'Right side',
  ]);
});

it('times repeaters as 7 s on and 3 s off', () => {
  const seconds = stepsOf([main('edgeRepeaters', 1, 3)], 0).map(
    step => step.seconds,
  );

  expect(seconds).toEqual([10, 7, 3, 7, 3, 7]);
});

it('estimates the length from the lead-in, the work and the rests', () => {
  expect(estimateMinutes([hangs])).toBe((10 + 4 * 20 + 3 * 90) / 60);
});

describe('what was done', () => {
  it('is nothing when every exercise was skipped', () => {
    expect(
      outcomeOf(skipExercise(startRun([hangs], 0), at(1))).exercises[0].done,
    ).toEqual([]);
  });

  it('leaves out a set of reps that was skipped', () => {
    expect(skipStep(working(main('squat', 3, 10)), at(30)).done).toEqual([]);
  });

  it('has the true length of a run that was cut short', () => {
    const run = endEarly(working(main('easyRun', 1, 2400)), at(1500));

    expect(outcomeOf(run)).toMatchObject({
      durationMin: 25,
      exercises: [{ durationSec: 2400, done: [{ seconds: 1500 }] }],
    });
  });

  it('is dated by the day on which it was picked up again', () => {
    const twoDaysOn = at(48 * 3600);
    const resumed = resume(pause(working(hangs), 0), twoDaysOn);

    const run = catchUp(resumed, twoDaysOn + at(20));

    expect(outcomeOf(run).startedAt).toBe(twoDaysOn);
  });
});
