import { aPlace, kmFrom, VALLEY } from '../../__tests__/support/aPlace';
import { rankPlaces } from './ranking';

const HILL_DAY = { terrains: ['hill'], when: 'Saturday' };

function rank(fieldsOfEach, seeker = {}) {
  const places = fieldsOfEach.map(fields =>
    aPlace({ ...kmFrom(VALLEY, 5), ...fields }),
  );
  return rankPlaces(places, VALLEY, {
    sports: ['climbing'],
    level: 3,
    ...seeker,
  });
}

it.each([
  ['is nearer', kmFrom(VALLEY, 1)],
  ['has more saves', { saves: 4 }],
  ['has a photo', { photoIds: ['photo'] }],
  ['suits the user’s sport', { tags: ['Boulders'] }],
  ['is at the user’s level', { difficulty: 3 }],
])('prefers a place that %s', (_name, fields) => {
  const [first] = rank([{}, { ...fields, id: 'better' }]);

  expect(first.place.id).toBe('better');
});

it('puts a place for the next workout before a nearer, better loved one', () => {
  const [first] = rank(
    [
      { saves: 90, photoIds: ['photo'], tags: ['crag'] },
      { ...kmFrom(VALLEY, 20), tags: ['Uphill'] },
    ],
    { need: HILL_DAY },
  );

  expect(first.reason).toBe('Has a hill for Saturday’s workout');
});

it.each([1, 2, undefined])('never leads level %s to a difficulty 5', level => {
  const tempting = { difficulty: 5, saves: 500, tags: ['hill'] };

  expect(rank([tempting], { level, need: HILL_DAY })).toEqual([]);
});

it('does not say that a place without a rating suits a beginner', () => {
  const [unrated] = rank([{ difficulty: undefined }], { level: undefined });

  expect(unrated.reason).toBe('Nearby');
});

it('calls the place with the most saves the most saved', () => {
  const [first] = rank([{ saves: 3 }, { saves: 9 }]);

  expect(first.reason).toBe('Most saved nearby');
});

it('does not pass that title on when its holder is too hard', () => {
  const [first] = rank([{ saves: 3 }, { saves: 9, difficulty: 5 }], {
    level: 1,
  });

  expect(first.reason).toBe('Saved by 3 members');
});

it('does not call a far place nearby', () => {
  const [far] = rank([kmFrom(VALLEY, 900)]);

  expect(far.reason).toBe('Among the nearest');
});

it('never suggests a bivouac that is not allowed', () => {
  const forbidden = {
    kind: 'bivouac',
    tags: ['hill'],
    facts: { rule: 'notAllowed' },
  };

  expect(rank([forbidden], { need: HILL_DAY })).toEqual([]);
});

it.each([
  [{ rule: 'allowed', water: 'allYear' }, 'Allowed overnight, with water'],
  [{ rule: 'duskToDawn' }, 'Allowed overnight'],
  [undefined, 'Nearby'],
])('says of a bivouac with the facts %j: %s', (facts, reason) => {
  const [first] = rank([{ kind: 'bivouac', facts }], { sports: ['bivouac'] });

  expect(first.reason).toBe(reason);
});
