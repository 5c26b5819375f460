import { matchPlaces } from './matchPlaces';
import { placeTerms, queryTerms } from './placeTerms';

function aPlace(name, fields = {}) {
  return {
    name,
    tags: [],
    saves: 0,
    lat: 45,
    lng: 6,
    geohash: 'u0h',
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
    expect(Object.keys(placeTerms(place))).toEqual(
      expect.arrayContaining(queryTerms(text)),
    );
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
    aPlace('My wall', { tags: ['granite'], authorId: 'me' }),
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
