import { NAMES_AS_TYPED } from '../../__tests__/support/names';
import { matcherFor, searchable } from './matching';

const finds = (typed, name) => matcherFor(typed)(searchable(name));

it.each([
  ...NAMES_AS_TYPED,
  ['summit black rock', 'Blackrock Summit'],
  ['bourg-', 'Bourg-Saint-Maurice'],
  ['6a+', '6a+/6b'],
  ['6a', '6a-7a'],
  ['PD−', 'pd-'],
  ['5.10', '5.10a'],
  ['⛺', 'Camp ⛺️'],
])('finds by %j the name %j', (typed, name) => {
  expect(finds(typed, name)).toBe(true);
});

it.each([
  ['6a+', '6a'],
  ['6a', '6a+'],
  ['pd-', 'pd+'],
  ['zs-', 'ZS+'],
  ['5.10', '5.10+'],
  ['5.9', 'Route 509'],
  ['⛺', '💧'],
  ['lac', 'La Combe'],
  ['saint', 'Stone hut'],
  ['blue', 'Bluff'],
  ['穂岳', '北穂高岳'],
  ['.*', 'Lake Ridge'],
])('does not find by %j the name %j', (typed, name) => {
  expect(finds(typed, name)).toBe(false);
});

it('does not run one text into the next', () => {
  expect(
    matcherFor('blackrock')(searchable('black') + searchable('rock')),
  ).toBe(false);
});
