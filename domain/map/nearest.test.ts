import fc from 'fast-check';
import {
  aPlace,
  kmFrom,
  placesAround,
  VALLEY,
} from '../../__tests__/support/aPlace';
import {
  anyPlaces,
  anyPosition,
  walkOver,
} from '../../__tests__/support/cells';
import { distanceKm } from '../places/geometry';
import { byDistance } from '../places/nearest';
import { PLACE_KINDS } from '../places/place';
import { NO_FILTERS, passesFilters } from './filters';
import { CELLS_PER_PAGE, findNearest } from './nearest';
import { fitFor } from './ranking';

const anyFilter = fc
  .record({
    kinds: fc.subarray([...PLACE_KINDS]),
    difficulties: fc.subarray([1, 2, 5]),
    tags: fc.constantFrom([], ['hill'], ['pull-up bar']),
    isAllowed: fc.boolean(),
    mostWalkInMin: fc.constantFrom(undefined, 60),
  })
  .map(chosen => ({
    kinds: chosen.kinds,
    matches: place => passesFilters(place, { ...NO_FILTERS, ...chosen }),
  }));

const anyWorkout = fc
  .constantFrom(
    { terrains: ['bar'] },
    { terrains: ['hill'] },
    { terrains: [], longDay: { gait: 'walk', minutes: 275, ascentM: 830 } },
  )
  .map(need => ({
    matches: place => fitFor(place, { units: 'metric', need }) !== undefined,
  }));

function nearest(places, question) {
  return walkOver(places, held =>
    findNearest(held, {
      origin: VALLEY,
      pages: 1,
      matches: () => true,
      ...question,
    }),
  );
}

it.each([
  ['the list', anyFilter],
  ['Where to go', anyWorkout],
])(
  'gives %s what a scan of everything gives, as far as it says it looked',
  (_name, anyMatch) => {
    const anyReach = fc.record({
      origin: anyPosition,
      pages: fc.integer({ min: 1, max: 3 }),
      enoughKm: fc.constantFrom(undefined, 50),
    });

    fc.assert(
      fc.property(anyPlaces, anyMatch, anyReach, (places, match, reach) => {
        const { places: found, lookedKm = Infinity } = nearest(places, {
          ...match,
          ...reach,
        });

        const scan = byDistance(
          places.filter(match.matches),
          reach.origin,
        ).filter(place => distanceKm(reach.origin, place) < lookedKm);
        expect(found.map(({ id }) => id)).toEqual(scan.map(({ id }) => id));
      }),
      { seed: 15, numRuns: 60 },
    );
  },
);

describe('among 3,000 huts', () => {
  const huts = placesAround(VALLEY, 3000, 2, { difficulty: undefined });
  const easy = km => aPlace({ ...kmFrom(VALLEY, km), difficulty: 1 });
  const matches = place => place.difficulty === 1;

  it('finds the one easy place, 19 km away', () => {
    const place = easy(19);

    expect(nearest([...huts, place], { matches }).places).toEqual([place]);
  });

  it('reads one page of cells and no more when nothing matches', () => {
    expect(nearest(huts, { matches }).needs).toHaveLength(CELLS_PER_PAGE);
  });

  it('reaches a far match by looking further', () => {
    const place = easy(200);

    expect(nearest([...huts, place], { matches }).places).toEqual([]);
    expect(nearest([...huts, place], { matches, pages: 3 }).places).toEqual([
      place,
    ]);
  });

  it('lists a whole page', () => {
    expect(nearest(huts, {}).places).toHaveLength(40);
  });
});

it('lists a page where 300 places share one point', () => {
  expect(nearest(placesAround(VALLEY, 300, 0), {}).places).toHaveLength(40);
});

it('keeps to the distance that is enough when something matches within it', () => {
  const [near, far] = [10, 60].map(km => aPlace(kmFrom(VALLEY, km)));

  expect(nearest([near, far], { enoughKm: 50 }).places).toEqual([near]);
});

it('goes beyond that distance when nothing does', () => {
  const far = aPlace(kmFrom(VALLEY, 60));

  expect(nearest([far], { enoughKm: 50 }).places).toEqual([far]);
});

it('has looked everywhere on an empty map', () => {
  expect(nearest([], {})).toMatchObject({ places: [], lookedKm: undefined });
});
