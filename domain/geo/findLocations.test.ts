import { findLocations } from './findLocations';
import { buildLocationIndex } from './locationIndex';
import { withRanking } from './ranking';

function indexOf(towns) {
  return withRanking(buildLocationIndex(towns));
}

function aTown(name, fields = {}) {
  return {
    name,
    alternateNames: [],
    region: 'Normandy',
    country: 'France',
    population: 5000,
    lat: 48,
    lng: 0,
    ...fields,
  };
}

function namesFound(towns, text, near?) {
  return findLocations(indexOf(towns), text, near).map(({ name }) => name);
}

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
  const towns = [
    aTown('Teresina', { alternateNames: ['THE'] }),
    aTown('Theys'),
  ];

  expect(namesFound(towns, 'the')).toEqual(['Theys', 'Teresina']);
});

it('lists a town once, however many of its names match', () => {
  const towns = [aTown('Genève', { alternateNames: ['Geneva', 'Genf'] })];

  expect(namesFound(towns, 'gen')).toEqual(['Genève']);
});

it('reads words after the name as a region or a country', () => {
  const index = indexOf([aTown('Paris'), aTown('Paris', { region: 'Texas' })]);

  expect(findLocations(index, 'Paris, tex')).toMatchObject([
    { region: 'Texas' },
  ]);
});

it('keeps the best ten, wherever they lie in the index', () => {
  const towns = [...'abcdefghijkl'].map((letter, index) =>
    aTown(`Val${letter}`, { population: 1000 * 2 ** index }),
  );

  expect(namesFound(towns, 'val')).toEqual(
    [...'lkjihgfedc'].map(letter => `Val${letter}`),
  );
});
