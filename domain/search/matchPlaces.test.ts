import { NAMES_AS_TYPED } from '../../__tests__/support/names';
import { authorKeyOf } from '../places/authorKey';
import { matchPlaces } from './matchPlaces';
import { placeTerms, queryTerms } from './terms';

function aPlace(name, fields = {}) {
  return {
    name,
    tags: [],
    saves: 0,
    lat: 45,
    lng: 6,
    kind: 'spot',
    ...fields,
  };
}

function namesFound(places, text, searcher?) {
  return matchPlaces(places, text, searcher).map(({ name }) => name);
}

describe.each([
  'refuge',
  'AIG',
  'l’aigle',
  'laigle',
  'aigle ref',
  'crete',
  'granite aigle',
  'tents',
  'refugedelaiglecretesud',
])('"%s"', text => {
  const place = aPlace("Refuge de l'Aigle, crête sud", {
    tags: ['granite', 'room for tents'],
  });

  it('finds the place on the phone', () => {
    expect(matchPlaces([place], text)).toEqual([place]);
  });

  it('asks the server only for terms that the place has', () => {
    expect(placeTerms(place)).toEqual(expect.arrayContaining(queryTerms(text)));
  });
});

it.each(['lake hut', 'idge', '', '…'])(
  'does not find Lake Ridge by "%s"',
  text => {
    expect(namesFound([aPlace('Lake Ridge')], text)).toEqual([]);
  },
);

it('ranks a whole name, then a word of a name, then a tag', () => {
  const places = [
    aPlace('North wall', { tags: ['granite'], saves: 9 }),
    aPlace('Granite slab', { saves: 5 }),
    aPlace('Granite'),
  ];

  expect(namesFound(places, 'granite')).toEqual([
    'Granite',
    'Granite slab',
    'North wall',
  ]);
});

it('puts the user’s own place before those of others', () => {
  const places = [
    aPlace('Granite slab'),
    aPlace('My wall', { tags: ['granite'], authorKey: authorKeyOf('me') }),
  ];

  expect(namesFound(places, 'granite', { uid: 'me' })).toEqual([
    'My wall',
    'Granite slab',
  ]);
});

describe('among like matches', () => {
  const places = [aPlace('Low hut'), aPlace('High hut', { lat: 46, saves: 3 })];

  it('puts the nearest first', () => {
    expect(namesFound(places, 'hut', { near: { lat: 45, lng: 6 } })).toEqual([
      'Low hut',
      'High hut',
    ]);
  });

  it('puts the most saved first when there is no position', () => {
    expect(namesFound(places, 'hut')).toEqual(['High hut', 'Low hut']);
  });
});

it.each(NAMES_AS_TYPED)('finds by %j the place %j', (typed, name) => {
  expect(namesFound([aPlace('Lake Ridge'), aPlace(name)], typed)).toEqual([
    name,
  ]);
});

it.each(['6a+', '6a', 'pd-', 'pd+', '⛺', '💧'])(
  'finds by %s only that tag',
  text => {
    const places = ['6a+', '6a', 'pd-', 'pd+', '⛺', '💧'].map(tag =>
      aPlace('Wall', { tags: [tag] }),
    );

    expect(matchPlaces(places, text)).toMatchObject([{ tags: [text] }]);
  },
);

it.each([
  ['bivouac water', ['Spring', 'Tagged']],
  ['bivouacs with water', ['Spring', 'Tagged']],
  ['no water', ['Dry', 'Tagged dry']],
  ['allowed', ['Spring']],
  ['hut', ['Dry']],
  ['hiking', ['Fountain']],
])('reads "%s" as kinds and facts', (text, names) => {
  const bivouac = (name, fields) =>
    aPlace(name, { kind: 'bivouac', ...fields });
  const places = [
    bivouac('Spring', { facts: { water: 'inSeason', rule: 'duskToDawn' } }),
    bivouac('Dry', {
      facts: { water: 'none', rule: 'notAllowed', shelter: 'hut' },
      tags: ['water'],
    }),
    bivouac('Tagged', { tags: ['water'] }),
    bivouac('Tagged dry', { tags: ['no water'] }),
    aPlace('Fountain', { tags: ['water', 'hike'] }),
  ];

  expect(namesFound(places, text)).toEqual(names);
});

it('keeps the nearest in sight, however many far places have the whole name', () => {
  const far = Array.from({ length: 10 }, () => aPlace('Refuge', { lat: 10 }));

  const names = namesFound([...far, aPlace('Refuge du Lac')], 'refuge', {
    near: { lat: 45, lng: 6 },
  });

  expect(names.indexOf('Refuge du Lac')).toBe(3);
});

it.each([
  ['6b+', ['Slab']],
  ['5.10c', ['Slab']],
  ['7a', []],
  ['5.6', []],
])('finds by the grade %s the crags %j', (text, names) => {
  const facts = { easiestGrade: '6a', hardestGrade: '6c' };

  expect(namesFound([aPlace('Slab', { facts })], text)).toEqual(names);
});

it.each([
  ['hike', 'hiking'],
  ['running', 'trail run'],
  ['crags', 'crag'],
])('finds by %j the tag %j', (text, tag) => {
  expect(namesFound([aPlace('Col', { tags: [tag] })], text)).toEqual(['Col']);
});
