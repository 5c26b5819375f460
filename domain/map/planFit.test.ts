import { aPlace } from '../../__tests__/support/aPlace';
import { describeNeed, fitOf } from './planFit';

const METRIC = { units: 'metric', gradeScale: 'french' };
const LONG_DAY = {
  when: 'Sunday',
  terrains: ['hill'],
  longDay: { gait: 'walk', minutes: 275, ascentM: 830 },
};
const CLIMBING_DAY = {
  when: 'today',
  terrains: ['crag'],
  grades: { easiest: '6a', hardest: '6b' },
};
const RIDGE = { walkInMin: 150, walkInAscentM: 820 };

const fit = (facts, need) =>
  fitOf(aPlace({ facts, tags: ['hill', 'crag'] }), need, METRIC);

it('says why a way there and back fits the long day', () => {
  expect(fit(RIDGE, LONG_DAY)).toEqual({
    title: 'Fits Sunday’s long day',
    offer: '4 h 20 there and back with 820 m of ascent',
  });
});

it.each([
  ['too short', { ...RIDGE, walkInMin: 100 }],
  ['too long', { ...RIDGE, walkInMin: 200 }],
  ['too flat', { ...RIDGE, walkInAscentM: 300 }],
  ['too steep', { ...RIDGE, walkInAscentM: 1200 }],
  ['of unknown ascent', { walkInMin: 150 }],
  ['unknown', undefined],
])('does not fit a long day to a way that is %s', (_name, facts) => {
  expect(fit(facts, LONG_DAY)).toBeUndefined();
});

it('takes a runner to be quicker than the walk-in says', () => {
  const longDay = { gait: 'run', minutes: 150, ascentM: 800 };

  expect(fit(RIDGE, { ...LONG_DAY, longDay }).offer).toMatch(
    /^2 h 35 there and back at a run/,
  );
});

it('finds a crag that has some of the climbing day’s grades', () => {
  expect(fit({ easiestGrade: '6b', hardestGrade: '8a' }, CLIMBING_DAY)).toEqual(
    {
      title: 'Has your grades for today',
    },
  );
});

it.each([
  ['all harder', { easiestGrade: '6b+', hardestGrade: '8a' }],
  ['all easier', { easiestGrade: '4a', hardestGrade: '5c' }],
  ['those of boulders', { easiestGrade: '5', hardestGrade: '7A' }],
  ['unknown', undefined],
])('passes over a crag whose grades are %s', (_name, facts) => {
  expect(fit(facts, CLIMBING_DAY)).toBeUndefined();
});

it.each([
  [LONG_DAY, '4 h 35 with 2,723 ft of ascent'],
  [CLIMBING_DAY, 'climbs of 5.10a to 5.10c'],
  [{ terrains: ['bar', 'hill'] }, 'a bar or a hill'],
])('says what is needed in the member’s own scales', (need, words) => {
  expect(
    describeNeed(need, { units: 'imperial', gradeScale: 'american' }),
  ).toBe(words);
});
