import fc from 'fast-check';
import { NAMES_AS_TYPED } from '../../__tests__/support/names';
import { cellsOf } from '../map/cells';
import { findNearest } from '../map/nearest';
import { distanceKm } from '../places/geometry';
import { matchPlaces, placeMatcher } from './matchPlaces';
import { PLACES_PER_QUERY, withNearest } from './results';
import { placeTerms, queryTerms } from './terms';

const SEED = 15;
const WORDS = [
  ...NAMES_AS_TYPED.flat(),
  'Refuge',
  '6a',
  '6a+',
  '⛺',
  'water',
  'no water',
];

const aWord = fc.constantFrom(...WORDS);
const aName = fc
  .array(aWord, { minLength: 1, maxLength: 3 })
  .map(words => words.join(' '));
/** Whole or still being typed. */
const aText = fc
  .tuple(
    fc.oneof(aName, aWord, fc.constant('bivouac')),
    fc.integer({ min: 1, max: 30 }),
  )
  .map(([text, length]) => text.slice(0, length));

function degrees(from, to) {
  return fc
    .noBias(fc.integer({ min: from * 1e5, max: to * 1e5 }))
    .map(steps => steps / 1e5);
}
const aPosition = fc.oneof(
  fc.record({ lat: degrees(44, 47), lng: degrees(5, 9) }),
  fc.record({ lat: degrees(-80, 80), lng: degrees(-180, 180) }),
);
const aPlace = fc.record({
  name: aName,
  kind: fc.constantFrom('spot', 'bivouac'),
  tags: fc.array(aWord, { maxLength: 2 }),
  facts: fc.constantFrom(undefined, { water: 'allYear' }, { water: 'none' }),
});
const PLACES = fc
  .sample(fc.tuple(aPlace, aPosition), { seed: SEED, numRuns: 700 })
  .map(([place, position], id) => ({ ...place, ...position, id: `${id}` }));

function forAnySearch(check) {
  fc.assert(fc.property(aText, aPosition, check), { seed: SEED, numRuns: 60 });
}

const cells = new Map(cellsOf(PLACES).map(cell => [cell.geohash, cell]));
const terms = new Map(PLACES.map(place => [place, new Set(placeTerms(place))]));

function filedUnder(text) {
  const wanted = queryTerms(text);
  return PLACES.filter(place =>
    wanted.every(term => terms.get(place).has(term)),
  );
}

function search(text, near, pages) {
  const sample = filedUnder(text).slice(0, PLACES_PER_QUERY);
  const { places, lookedKm = Infinity } = findNearest(cells, {
    origin: near,
    matches: placeMatcher(text),
    pages,
  });
  return { found: withNearest(sample, places, text, { near }), lookedKm };
}

it('files every match under all the terms of its search', () => {
  forAnySearch(text => {
    expect(matchPlaces(filedUnder(text), text)).toEqual(
      matchPlaces(PLACES, text),
    );
  });
});

it('lists what a scan of everything finds, as far as it says that it looked', () => {
  forAnySearch((text, near) => {
    const { found, lookedKm } = search(text, near, 1);
    const idsInReach = places =>
      places
        .filter(place => distanceKm(near, place) < lookedKm)
        .map(({ id }) => id)
        .sort();

    expect(idsInReach(found)).toEqual(idsInReach(matchPlaces(PLACES, text)));
  });
});

it('equals that scan, in its order, once it has looked far enough', () => {
  forAnySearch((text, near) => {
    expect(search(text, near, 100).found).toEqual(
      matchPlaces(PLACES, text, { near }),
    );
  });
});
