import { withSize } from '../dose';
import { alertsAhead, describeNext } from './announce';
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
} from './controls';
import { outcomeOf } from './outcome';
import { catchUp, currentStep, endStep, secondsLeft, startRun } from './run';
import { estimateMinutes, stepsOf } from './steps';

const at = seconds => seconds * 1000;
const main = (id, sets, amount) => withSize(id, 'main', { sets, amount });
const hangs = main('barHang', 4, 20);

/** Its first set starts at time 0. */
const working = (...exercises) => endStep(startRun(exercises, 0), 0);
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

  it('waits at the next hang, however long it stays locked', () => {
    const run = catchUp(resting, at(3600));

    expect(currentStep(run)).toMatchObject({ kind: 'work', set: 2 });
    expect(secondsLeft(run, at(3600))).toBe(20);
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
  const run = reopen(working(hangs), at(600));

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
      outcomeOf(skipExercise(startRun([hangs], 0), at(1))).exercises,
    ).toEqual([]);
  });

  it('leaves out a set of reps that was skipped', () => {
    expect(skipStep(working(main('squat', 3, 10)), at(30)).done).toEqual([]);
  });

  it('has the true length of a run that was cut short', () => {
    const run = endEarly(working(main('easyRun', 1, 2400)), at(1500));

    expect(outcomeOf(run)).toMatchObject({
      durationMin: 25,
      exercises: [{ durationSec: 1500 }],
    });
  });

  it('keeps the sets from before a swap', () => {
    const run = swapExercise(resting, main('assistedHang', 4, 20), at(30));

    expect(outcomeOf(run).exercises).toMatchObject([
      { name: 'Bar hang', sets: 1 },
    ]);
    expect(run.exercises[run.exercise]).toMatchObject({
      exerciseId: 'assistedHang',
      sets: 3,
    });
  });
});
