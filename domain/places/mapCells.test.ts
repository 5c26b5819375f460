import { aPlace, placesAround, VALLEY } from '../../__tests__/support/aPlace';
import {
  cellDocumentsOf,
  mountainPlaces,
} from '../../dev/bench/mountainPlaces';
import { viewportOf } from '../../dev/standIns/map/viewport';
import { joinRanges } from './geohash';
import { contains, distanceKm, wrapBounds } from './geometry';
import { cellsIn, countKinds, totalOf } from './mapCells';
import { busiestRegion, byDistance, cellsNearest } from './nearest';
import { cellsInView } from './survey';

function aMapOf(places) {
  const documents = cellDocumentsOf(places);
  return async parents =>
    parents.flatMap(parent =>
      cellsIn(documents.get(parent) ?? { children: {} }),
    );
}

function outside(cells, places) {
  const ranges = joinRanges(cells.map(cell => cell.range));
  return places.filter(
    ({ geohash }) =>
      !ranges.some(([start, end]) => geohash >= start && geohash < end),
  );
}

const PLACES = mountainPlaces(8000, 7);
const SOME_PLACES = PLACES.slice(0, 20);
const readChildren = aMapOf(PLACES);

it.each([0, 3, 6, 9, 12, 15, 18])(
  'finds the cell of every place in a view at zoom %d',
  async zoom => {
    for (const centre of SOME_PLACES) {
      const bounds = wrapBounds(viewportOf({ centre, zoom }).bounds);

      const cells = await cellsInView(bounds, readChildren);

      expect(
        outside(
          cells,
          PLACES.filter(place => contains(bounds, place)),
        ),
      ).toEqual([]);
    }
  },
);

it('asks for no place beyond those that the cells count', async () => {
  const { bounds } = viewportOf({ centre: PLACES[0], zoom: 7 });

  const cells = await cellsInView(bounds, readChildren);

  expect(PLACES.length - outside(cells, PLACES).length).toBe(totalOf(cells));
});

it('counts only the layers that are on, at their own position', async () => {
  const bivouac = aPlace({ kind: 'bivouac', lat: 44.9 });
  const [cell] = await aMapOf([bivouac, aPlace(), aPlace()])(['']);

  expect(countKinds(cell, ['bivouac'])).toMatchObject({ count: 1, lat: 44.9 });
});

describe('the search for the nearest places', () => {
  const ORIGINS = [
    ...SOME_PLACES,
    { lat: 45, lng: 6.3 },
    { lat: 51.5, lng: 0 },
    { lat: -30, lng: -179.9 },
  ];

  it('misses none of the first thirty of forty, in a range or far from any', async () => {
    for (const origin of ORIGINS) {
      const cells = await cellsNearest(origin, 40, readChildren);

      expect(outside(cells, byDistance(PLACES, origin).slice(0, 30))).toEqual(
        [],
      );
    }
  });

  it('settles on few more places than it wants', async () => {
    for (const origin of ORIGINS) {
      const cells = await cellsNearest(origin, 40, readChildren);

      expect(totalOf(cells)).toBeLessThanOrEqual(60);
    }
  });

  it('finds nothing on an empty map', async () => {
    expect(await cellsNearest(VALLEY, 40, aMapOf([]))).toEqual([]);
  });
});

it('finds the region that has the most places', async () => {
  const places = [...placesAround(VALLEY, 5, 0.5), aPlace({ lat: 61, lng: 8 })];

  const region = await busiestRegion(aMapOf(places));

  expect(distanceKm(region, VALLEY)).toBeLessThan(5);
});
