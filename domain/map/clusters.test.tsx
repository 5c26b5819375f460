import {
  aPlace,
  kmFrom,
  placesAround,
  VALLEY,
} from '../../__tests__/support/aPlace';
import { CLOSEST_ZOOM } from '../places/camera';
import { WORLD } from '../places/geometry';
import { totalOf } from '../places/mapCells';
import { indexMarkers, markersIn } from './clusters';

function markersOf(items, zoom, bounds = WORLD) {
  return markersIn(indexMarkers(items), { centre: VALLEY, zoom, bounds });
}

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

it('shows both sides of the 180th meridian, and not 0°', () => {
  const places = [179.5, -179.5, 0].map(lng => aPlace({ lat: 0, lng }));
  const view = { south: -1, west: 179, north: 1, east: -179 };

  expect(markersOf(places, 8, view).map(({ lng }) => lng)).toEqual([
    179.5, -179.5,
  ]);
});
