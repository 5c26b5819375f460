import { NAMES_AS_TYPED } from '../../__tests__/support/names';
import { buildIndex } from './buildIndex';
import { findLocations } from './findLocations';

/** In pieces so small that every search spans several. */
function indexOf(towns) {
  return [buildIndex(towns, 2)];
}

function inArea(region, ...shortNames) {
  return { area: { region, country: 'Somewhere', shortNames } };
}

function aTown(name, fields = {}) {
  return {
    name,
    otherNames: [],
    kind: 'town',
    population: 5000,
    lat: 48,
    lng: 0,
    ...inArea('Normandy'),
    ...fields,
  };
}

function namesFound(towns, text, near?) {
  return findLocations(indexOf(towns), text, near).map(({ name }) => name);
}

it.each(NAMES_AS_TYPED)('finds by %j the location %j', (typed, name) => {
  expect(namesFound([aTown('Laval'), aTown(name)], typed)).toEqual([name]);
});

it.each(['l’aigle', "L'AIGLE", 'l aigle', 'laig', 'aigle'])(
  'finds L\'Aigle by "%s"',
  text => {
    expect(namesFound([aTown('Laval'), aTown("L'Aigle")], text)).toEqual([
      "L'Aigle",
    ]);
  },
);

it('puts a whole name before a larger town that only begins so', () => {
  const towns = [aTown('Gapeau', { population: 50_000 }), aTown('Gap')];

  expect(namesFound(towns, 'gap')).toEqual(['Gap', 'Gapeau']);
});

it('puts the larger of two like matches first', () => {
  const towns = [aTown('Valbonne'), aTown('Valence', { population: 60_000 })];

  expect(namesFound(towns, 'val')).toEqual(['Valence', 'Valbonne']);
});

it('puts a village next door before a city far away', () => {
  const towns = [
    aTown('Valencia', { population: 800_000, lat: 39 }),
    aTown('Vallouise'),
  ];

  expect(namesFound(towns, 'val', { lat: 48.1, lng: 0 })).toEqual([
    'Vallouise',
    'Valencia',
  ]);
});

it('does not put an airport code before the beginning of a name', () => {
  const towns = [aTown('Teresina', { otherNames: ['THE'] }), aTown('Theys')];

  expect(namesFound(towns, 'the')).toEqual(['Theys', 'Teresina']);
});

it('lists a town once, however many of its names match', () => {
  const towns = [aTown('Genève', { otherNames: ['Geneva', 'Genf'] })];

  expect(namesFound(towns, 'gen')).toEqual(['Genève']);
});

it('reads words after the name as a region or a country', () => {
  const index = indexOf([
    aTown('Paris'),
    aTown('Paris', { lat: 33, ...inArea('Texas') }),
  ]);

  expect(findLocations(index, 'Paris, tex')).toMatchObject([
    { region: 'Texas' },
  ]);
});

it.each(['Snowdon, Gwynedd', 'Mount Snowdon', 'mt. snowdon, Eryri, Cymru'])(
  'leaves out of %j what the index does not know',
  text => {
    expect(namesFound([aTown('Snowdon')], text)).toEqual(['Snowdon']);
  },
);

it('keeps the best ten, wherever they lie in the index', () => {
  const towns = [...'abcdefghijkl'].map((letter, index) =>
    aTown(`Val${letter}`, { population: 1000 * 2 ** index }),
  );

  expect(namesFound(towns, 'val')).toEqual(
    [...'lkjihgfedc'].map(letter => `Val${letter}`),
  );
});

it('takes a region’s code before a region that only begins so', () => {
  const index = indexOf([
    aTown('Jackson', { population: 170_000, ...inArea('Mississippi', 'MS') }),
    aTown('Jackson', { lat: 42, ...inArea('Michigan', 'MI') }),
  ]);

  expect(findLocations(index, 'Jackson, MI')[0].region).toBe('Michigan');
});

it('finds the beginning of a name before a region', () => {
  expect(namesFound([aTown('Vallouise')], 'vallou normandy')).toEqual([
    'Vallouise',
  ]);
});

it('puts a well-known summit before a village of its name next door', () => {
  const locations = [
    aTown('Montblanc'),
    aTown('Mont Blanc', { kind: 'peak', isWellKnown: true, lat: 40 }),
  ];

  expect(namesFound(locations, 'mont blanc', { lat: 48, lng: 0 })).toEqual([
    'Mont Blanc',
    'Montblanc',
  ]);
});

it('counts a town across the 180th meridian as near', () => {
  const towns = [aTown('Vala', { lng: 170 }), aTown('Valb', { lng: -179.9 })];

  expect(namesFound(towns, 'val', { lat: 48, lng: 179.9 })[0]).toBe('Valb');
});

it('finds a peak by a part of its Japanese name', () => {
  const peak = aTown('Kitahotaka Dake', { otherNames: ['北穂高岳'] });

  expect(namesFound([peak], '穂高')).toEqual(['Kitahotaka Dake']);
});

it('loads only the pieces that can hold the name', () => {
  const [index] = indexOf(
    [...'abcdefgh'].map(letter => aTown(`${letter}ville`)),
  );
  const piece = jest.fn(index.piece);

  findLocations([{ ...index, piece }], 'dvil');

  expect(piece.mock.calls).toEqual([[1]]);
});
