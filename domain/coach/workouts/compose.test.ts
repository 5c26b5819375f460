import {
  aClimber,
  aHiker,
  aRunner,
  exerciseIn,
  mainIds,
  workoutFor,
} from '../../../__tests__/support/workouts';
import { estimateMinutes } from '../player/steps';
import { aimedEffort } from './aim';
import { demands } from './library';
import { isLoggedAfterwards } from './longDay';
import { sessionTypeOf } from './sessionType';

const longDay = differences => ({
  day: 3,
  longDay: {
    gait: 'walk',
    minutes: 275,
    ascentM: 830,
    packKg: 6,
    ...differences,
  },
});
const minutesOfRun = workout => exerciseIn(workout, 'easyRun').durationSec / 60;

describe('the long day', () => {
  it('holds only the outing, with its ascent and pack', () => {
    expect(workoutFor(aHiker(), longDay()).exercises).toMatchObject([
      { durationSec: 275 * 60, ascentM: 830, addedKg: 6 },
    ]);
  });

  it('has no pack under a health advisory', () => {
    expect(
      mainIds(workoutFor(aHiker({ hasAdvisory: true }), longDay())),
    ).toEqual(['longWalk']);
  });

  it.each([
    [90, false],
    [91, true],
  ])('of %d minutes is logged afterwards: %s', (minutes, isLogged) => {
    expect(isLoggedAfterwards(workoutFor(aHiker(), longDay({ minutes })))).toBe(
      isLogged,
    );
  });

  it('leaves the upkeep of other axes to the first two workouts', () => {
    const runner = aRunner({ results: aClimber().results });

    const midweek = [1, 2].flatMap(day => mainIds(workoutFor(runner, { day })));

    expect(midweek).toEqual(
      expect.arrayContaining(['barHang', 'lockOffPullUp', 'sidePlank']),
    );
  });
});

describe('a midweek run', () => {
  const runner = aRunner({ midweekMin: 64 });

  it('starts from the usual week', () => {
    expect(minutesOfRun(workoutFor(runner, { day: 2 }))).toBe(64);
  });

  it('stops growing at 75 minutes', () => {
    expect(
      minutesOfRun(
        workoutFor(runner, { day: 2, load: { share: 1.56, isDeload: false } }),
      ),
    ).toBe(75);
  });

  it('joins a regular runner’s strength day, in a short form', () => {
    expect(minutesOfRun(workoutFor(runner))).toBe(26);
  });

  it('does not start from a mountaineer’s hours of walking', () => {
    const mountaineer = { ...runner, goalSport: 'mountaineering' };

    expect(minutesOfRun(workoutFor(mountaineer, { day: 2 }))).toBe(31);
  });

  it('is hard once a week at most', () => {
    const weakInBoth = aRunner({ results: { deadHangSec: 30, runM: 2200 } });

    const ids = [1, 2].flatMap(day =>
      mainIds(workoutFor(weakInBoth, { day, phase: 'specific' })),
    );

    expect(ids.filter(id => demands(id, 'intervals'))).toEqual(['hillRepeats']);
  });
});

it('still writes a second workout when only one test was taken', () => {
  const workout = workoutFor(aHiker({ results: { plankSec: 60 } }), { day: 2 });

  expect(workout).toMatchObject({
    title: 'Trail legs and back',
    focus: undefined,
  });
});

it('gives a sore knee hip work in place of squats and step-ups', () => {
  expect(mainIds(workoutFor(aHiker({ goEasyOn: ['knees'] })))).toEqual(
    expect.arrayContaining(['sideLegRaise', 'singleLegBridge']),
  );
});

describe('a shortened workout', () => {
  const shortened = workoutFor(aHiker(), { choices: { limitMin: 20 } });

  it('uses most of the time that there is', () => {
    expect(estimateMinutes(shortened.exercises)).toBeGreaterThanOrEqual(15);
  });

  it('drops the upkeep before the day’s own work', () => {
    expect(mainIds(shortened)).toEqual(['squat', 'pullUp', 'highStepUp']);
  });

  it('is named for what is left of it', () => {
    const workout = workoutFor(aRunner(), {
      day: 2,
      phase: 'build',
      choices: { limitMin: 20 },
    });

    expect(workout.title).toBe('Bar hang and easy run');
  });

  it('turns a route climber’s attempts into limit bouldering', () => {
    const workout = workoutFor(aClimber(), {
      day: 3,
      phase: 'specific',
      choices: { limitMin: 30 },
    });

    expect(mainIds(workout)).toContain('limitBoulders');
  });
});

it.each([
  [
    'an easy run',
    workoutFor(aRunner(), longDay({ gait: 'run', minutes: 50 })),
    [],
    3,
    4,
  ],
  ['a strength day', workoutFor(aHiker()), [], 6, 7],
  ['a deload’s strength day', workoutFor(aHiker()), ['deload'], 3, 5],
  [
    'limit bouldering',
    workoutFor(aClimber(), { day: 3, phase: 'build' }),
    [],
    7,
    8,
  ],
])(
  'gives %s its own aimed effort',
  (_name, { exercises }, easings, least, most) => {
    expect(aimedEffort({ exercises, easings })).toMatchObject({ least, most });
  },
);

it.each([
  ['run', workoutFor(aRunner(), { day: 2 })],
  ['hike', workoutFor(aHiker(), { day: 2 })],
  ['climb', workoutFor(aClimber(), { day: 3 })],
  ['training', workoutFor(aHiker())],
])('logs a workout of that kind as %s', (type, { exercises }) => {
  expect(sessionTypeOf(exercises)).toBe(type);
});
