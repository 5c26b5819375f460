import { kmFrom, VALLEY } from '../../__tests__/support/aPlace';
import {
  centreOf,
  contains,
  formatDistance,
  formatWay,
  wrapBounds,
} from './geometry';

describe('a view from 179° to −179°', () => {
  const view = { south: -1, west: 179, north: 1, east: -179 };

  it.each([179.5, -179.5])('holds %d°', lng => {
    expect(contains(view, { lat: 0, lng })).toBe(true);
  });

  it('does not hold 0°', () => {
    expect(contains(view, { lat: 0, lng: 0 })).toBe(false);
  });

  it('has its centre at 180°', () => {
    expect(centreOf(view)).toEqual({ lat: 0, lng: 180 });
  });

  it('is what a map means by 179° to 181°', () => {
    expect(wrapBounds({ ...view, east: 181 })).toEqual(view);
  });
});

it('takes a view that is wider than the globe for the whole of it', () => {
  const view = wrapBounds({ south: -80, west: -200, north: 80, east: 190 });

  expect(view).toMatchObject({ west: -180, east: 180 });
});

it.each([
  [0.347, 'metric', '350 m'],
  [4.83, 'metric', '4.8 km'],
  [1240.4, 'metric', '1,240 km'],
  [4.83, 'imperial', '3 mi'],
])('writes %d km in %s units as %s', (km, units, words) => {
  expect(formatDistance(km, units)).toBe(words);
});

it.each([
  [3, 4, '5 km NE'],
  [5, -0.2, '5 km N'],
  [0, -2, '2 km W'],
  [0.005, 0, 'right here'],
])('says that %d km north and %d km east is %s', (north, east, words) => {
  expect(formatWay(VALLEY, kmFrom(VALLEY, north, east), 'metric')).toBe(words);
});
