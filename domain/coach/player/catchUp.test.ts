import { at, main, working } from '../../../__tests__/support/runs';
import { confirmUnseen, reopen, withdrawUnseen } from './controls';
import { correctLastSet } from './corrections';
import { outcomeOf } from './outcome';
import { currentStep, endStep, startRun } from './run';

const NEXT_DAY = at(24 * 3600);
const exercises = [main('easyRun', 1, 2400), main('plank', 2, 30)];
const getReady = startRun(exercises, 0);

describe('a run that was closed at "Get ready"', () => {
  const reopened = reopen(getReady, NEXT_DAY);

  it('is asked about the next day', () => {
    expect(reopened.lastSeen).toBeDefined();
  });

  it('is asked about as soon as its time is up', () => {
    expect(reopen(getReady, at(2500)).lastSeen).toBeDefined();
  });

  it('is still asked about after another restart', () => {
    expect(reopen(reopened, NEXT_DAY + at(600))).toEqual(reopened);
  });

  it('waits at "Get ready", with nothing done, if they did not run', () => {
    const run = withdrawUnseen(reopened, NEXT_DAY);

    expect([currentStep(run).kind, run.done, run.spentMs]).toEqual([
      'ready',
      [],
      0,
    ]);
  });

  it('is logged on its own day if they did', () => {
    expect(outcomeOf(confirmUnseen(reopened, NEXT_DAY))).toMatchObject({
      type: 'run',
      startedAt: 0,
      durationMin: 40,
    });
  });

  it('is logged for as long as they say', () => {
    const run = confirmUnseen(
      correctLastSet(reopened, { seconds: 1200 }),
      NEXT_DAY,
    );

    expect(outcomeOf(run).durationMin).toBe(20);
  });
});

describe('a run that was seen to start', () => {
  it('counts without a question when the phone comes out after it', () => {
    expect(reopen(working(...exercises), at(2500)).lastSeen).toBeUndefined();
  });

  it('is asked about if the app stays closed until the next day', () => {
    expect(reopen(working(...exercises), NEXT_DAY).lastSeen).toBeDefined();
  });
});

it('asks about intervals that ran on into their closing jog', () => {
  const jog = { ...main('easyRun', 1, 300), part: 'coolDown' };
  const run = startRun([main('hillRepeats', 4, 60), jog], 0);

  expect(reopen(run, NEXT_DAY).lastSeen).toBeDefined();
});

it('keeps a run on its own day when its stretch is finished the next', () => {
  const stretch = { ...main('plank', 1, 30), part: 'coolDown' };
  const ran = endStep(working(main('easyRun', 1, 7200), stretch), at(7200));

  const finished = endStep(endStep(ran, NEXT_DAY), NEXT_DAY + at(30));

  expect(outcomeOf(finished).startedAt).toBe(0);
});
