import {
  aClimber,
  exerciseIn,
  mainIds,
  workoutFor,
} from '../../../__tests__/support/workouts';
import { isAllowed } from './athlete';
import { describeDose, describeTarget } from './describeDose';
import { isClimbing } from './library';

const climbingDay = (phase, climber = aClimber()) =>
  workoutFor(climber, { day: 3, phase });
const gradesIn = (workout, id, scale = 'french') =>
  describeTarget(exerciseIn(workout, id), 'metric', scale);
const boulderer = aClimber({ climbing: { present: '7A', target: '7A+' } });

describe('the climbing day', () => {
  it('starts with volume below the member’s grade', () => {
    expect(gradesIn(climbingDay('base'), 'routeMileage')).toBe('6b to 6c');
  });

  it('goes on to limit bouldering, at the boulder grade of a 7a climber', () => {
    expect(gradesIn(climbingDay('build'), 'limitBoulders')).toBe('6B+ to 6C');
  });

  it('ends with attempts at the target', () => {
    expect(gradesIn(climbingDay('specific'), 'routeAttempts')).toBe('7b');
  });

  it('adds laps for a route target, if no other day has them', () => {
    const fit = aClimber({ results: { pullUps: 5, plankSec: 60, runM: 3000 } });

    expect(mainIds(climbingDay('specific', fit)).at(-1)).toBe('routeLaps');
  });

  it('gives a boulderer’s grades in their own scale', () => {
    expect(
      gradesIn(
        climbingDay('specific', boulderer),
        'boulderAttempts',
        'american',
      ),
    ).toBe('V7');
  });

  it('approaches a far target through the grades on the way', () => {
    const dreamer = aClimber({ climbing: { present: '6a', target: '8a' } });

    expect(gradesIn(climbingDay('specific', dreamer), 'routeAttempts')).toBe(
      '6b+',
    );
  });

  it('is mileage when the fingers need rest', () => {
    expect(
      workoutFor(aClimber(), { day: 3, phase: 'build', restsFingers: true })
        .title,
    ).toBe('Climbing mileage');
  });

  it('is mileage to the end under a health advisory', () => {
    expect(climbingDay('specific', aClimber({ hasAdvisory: true })).title).toBe(
      'Climbing mileage',
    );
  });

  it('needs no wall for someone who has none', () => {
    const workout = climbingDay('specific', aClimber({ equipment: ['bar'] }));

    expect(mainIds(workout).filter(isClimbing)).toEqual([]);
  });
});

it('trains a route climber’s endurance with laps', () => {
  expect(mainIds(workoutFor(aClimber()))).toContain('routeLaps');
});

it('trains a boulderer’s endurance with 4 × 4 boulders', () => {
  expect(
    describeDose(exerciseIn(workoutFor(boulderer), 'boulderCircuits')),
  ).toBe('4 × 4 boulders');
});

it('trains recovery with easy continuous climbing', () => {
  expect(mainIds(workoutFor(aClimber(), { day: 2 }))).toContain('easyClimbing');
});

describe('max hangs', () => {
  it('are named in the title of the workout that they open', () => {
    expect(workoutFor(aClimber()).title).toBe('Hangs and climbing endurance');
  });

  it.each([
    [0.63, 3],
    [1, 4],
    [1.56, 5],
  ])(
    'at %d of the usual work are %d hangs of 10 s, 3 minutes apart',
    (share, sets) => {
      const workout = workoutFor(aClimber(), {
        load: { share, isDeload: false },
      });

      expect(exerciseIn(workout, 'maxHang')).toMatchObject({
        sets,
        durationSec: 10,
        restSec: 180,
      });
    },
  );

  it.each(['6b+', '6B'])('are allowed from %s', present => {
    expect(isAllowed('maxHang', aClimber({ climbing: { present } }))).toBe(
      true,
    );
  });

  it.each([
    ['climbs 6b', { climbing: { present: '6b' } }],
    ['boulders 6A+', { climbing: { present: '6A+' } }],
    ['gave no grade', { climbing: undefined }],
    ['may be under 18', { age: 18 }],
    ['has an advisory', { hasAdvisory: true }],
    ['has no edge', { equipment: ['bar', 'wall'] }],
    ['hangs 59 s', { results: { deadHangSec: 59 } }],
  ])('are not for someone who %s', (_who, differences) => {
    expect(isAllowed('maxHang', aClimber(differences))).toBe(false);
  });
});
