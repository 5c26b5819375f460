import {
  aPlace,
  kmFrom,
  placesAround,
  VALLEY,
} from '../../__tests__/support/aPlace';
import { CLOSEST_ZOOM } from '../places/camera';
import { totalOf } from './cells';
import { markersOf } from './clusters';

it('has pins and clusters that add up to 12 at any zoom', () => {
  const places = placesAround(VALLEY, 12, 0.3);

  for (let zoom = 0; zoom <= CLOSEST_ZOOM; zoom += 0.5) {
    expect(totalOf(markersOf(places, zoom))).toBe(12);
  }
});

it('adds up the counts of cells that are close on the screen', () => {
  const counts = [
    { ...VALLEY, count: 700 },
    { ...kmFrom(VALLEY, 5), count: 42 },
  ];

  expect(markersOf(counts, 3)).toMatchObject([{ count: 742 }]);
});

it('gives a cluster the zoom at which it comes apart', () => {
  const places = placesAround(VALLEY, 2, 0.2);
  const [cluster] = markersOf(places, 8);

  expect(markersOf(places, cluster.zoomTo)).toHaveLength(2);
});

it('gives no such zoom to places that share a point', () => {
  expect(markersOf([aPlace(), aPlace()], 8)).toMatchObject([
    { count: 2, zoomTo: undefined },
  ]);
});

it('draws a cell of one place as a pin of its kind, not as a 1', () => {
  const lone = { ...VALLEY, geohash: 'sp', count: 1, kinds: ['bivouac'] };

  expect(markersOf([lone], 5)).toMatchObject([{ kind: 'bivouac' }]);
});

it('keeps markers in one order, however the places come', () => {
  const places = placesAround(VALLEY, 24, 1);
  const keysOf = some => markersOf(some, 13).map(marker => marker.key);

  expect(keysOf([...places].reverse())).toEqual(keysOf(places));
});

it.each([
  [11, false],
  [13, true],
])('at zoom %d, a pin shows its name: %s', (zoom, showsName) => {
  const [pin] = markersOf([aPlace()], zoom);

  expect(Boolean(pin.showsName)).toBe(showsName);
});

it('names only one of two pins whose names would overlap', () => {
  const pins = markersOf(placesAround(VALLEY, 2, 0.55), 13);

  expect(pins.map(pin => pin.showsName)).toEqual([true, false]);
});
