import { formatMinutes } from '../../units/format';
import { dayThatPrepares } from '../road/limits';
import {
  objectiveAnswersSchema,
  objectiveFrom,
  readHours,
  startFrom,
  withSuggested,
} from './answers';
import { describeObjective } from './describe';
import { objectiveMinutes } from './estimate';
import { presetLike, PRESETS } from './presets';

const summit = {
  kind: 'walk',
  distanceKm: 16,
  ascentM: 1400,
  packKg: 8,
  days: 2,
};

describe('the time of an objective', () => {
  it('walking, is the larger of the flat and vertical times plus half the smaller', () => {
    expect(formatMinutes(objectiveMinutes(summit, {}))).toBe('9 h 30');
  });

  it('running, counts 100 m of ascent as a kilometre at the easy pace', () => {
    const race = { kind: 'run', distanceKm: 50, ascentM: 3000 };

    expect(formatMinutes(objectiveMinutes(race, { runM: 3000 }))).toBe(
      '7 h 35',
    );
  });

  it('is the member’s own where they gave one', () => {
    expect(objectiveMinutes({ ...summit, minutes: 480 }, {})).toBe(480);
  });
});

it('is prepared for a short race by all of its time', () => {
  const race = { kind: 'run', ascentM: 0, minutes: 100 };

  expect(dayThatPrepares(race, { results: {} }).minutes).toBe(100);
});

it.each(PRESETS)('knows the preset $label again from its figures', preset => {
  expect(presetLike(preset.objective)).toBe(preset);
});

it('describes an objective in the member’s units', () => {
  expect(describeObjective(summit, 'imperial', 'american')).toBe(
    '9.94 mi, 4,593 ft of ascent, 18 lb, 2 days in a row',
  );
});

it.each([
  ['3', 180],
  ['2,5', 150],
  ['1:40', 100],
  ['3h15', 195],
  ['100 min', 100],
  ['soon', NaN],
])('reads the hours %s as %d minutes', (text, minutes) => {
  expect(readHours(text)).toBe(minutes);
});

describe('the form', () => {
  const read = answers =>
    objectiveFrom(objectiveAnswersSchema.validateSync(answers));

  it('needs nothing at all', () => {
    expect(read({})).toBeUndefined();
  });

  it('needs only the distance of a day on foot', () => {
    expect(read({ kind: 'run', distanceKm: 10, ascentM: null })).toEqual({
      kind: 'run',
      distanceKm: 10,
      ascentM: 0,
      packKg: 0,
      days: 1,
    });
  });

  it('refuses a target below the present grade', () => {
    expect(() =>
      read({ kind: 'climb', grade: '7a', targetGrade: '6a' }),
    ).toThrow('Choose your present grade or a harder one.');
  });

  it('refuses a next goal with no name', () => {
    expect(() => read({ goal: ' ' })).toThrow('Say what you are training for.');
  });

  it('does not take figures from the logbook for the member’s own word', () => {
    expect(
      startFrom({ longestMin: 180 }, { longestMin: 180 }, '2027-01-04'),
    ).toBeUndefined();
  });

  it('keeps the pack when a route gives the distance', () => {
    expect(withSuggested(summit, { distanceKm: 21 }, 'hiking')).toEqual({
      kind: 'walk',
      packKg: 8,
      distanceKm: 21,
    });
  });
});
