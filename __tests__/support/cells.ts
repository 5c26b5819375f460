import fc from 'fast-check';
import { seededRandom } from '../../dev/random';
import { cellsOf, emptyCell } from '../../domain/map/cells';
import { wrapLng } from '../../domain/places/geometry';
import { PLACE_KINDS } from '../../domain/places/place';

/** Runs a walk as a phone does: it holds only the cells that the walk has asked for. */
export function walkOver(places, walk) {
  const cells = new Map(cellsOf(places).map(cell => [cell.geohash, cell]));
  const held = new Map();
  let found = walk(held);
  while (found.needs.some(geohash => !held.has(geohash))) {
    for (const geohash of found.needs) {
      held.set(geohash, cells.get(geohash) ?? emptyCell(geohash));
    }
    found = walk(held);
  }
  return found;
}

/** Anywhere, and often by a pole, the 180th meridian or a corner of the largest cells. */
export const anyPosition = fc.oneof(
  fc.record({
    lat: fc.integer({ min: -8900, max: 8900 }).map(lat => lat / 100),
    lng: fc.integer({ min: -18000, max: 18000 }).map(lng => lng / 100),
  }),
  fc.constantFrom(
    { lat: 45, lng: 0 },
    { lat: 45.9, lng: 6.9 },
    { lat: -17, lng: 180 },
    { lat: 88, lng: -40 },
  ),
);

/** Up to four crowds of places, from a boulder field to a continent wide. */
export const anyPlaces = fc
  .array(
    fc.record({
      centre: anyPosition,
      count: fc.integer({ min: 0, max: 700 }),
      spreadDeg: fc.constantFrom(0.001, 0.2, 3, 30),
      seed: fc.integer({ min: 1, max: 1e9 }),
    }),
    { maxLength: 4 },
  )
  .map(crowds => crowds.flatMap(aCrowd));

function aCrowd({ centre, count, spreadDeg, seed }, crowd) {
  const random = seededRandom(seed + crowd * 7919);
  const oneOf = choices => choices[Math.floor(random() * choices.length)];
  const shift = () => spreadDeg * (random() - random());

  return Array.from({ length: count }, (_, index) => ({
    id: `${crowd}-${index}`,
    name: `Place ${index}`,
    lat:
      (Math.asin(Math.sin(((centre.lat + shift()) * Math.PI) / 180)) * 180) /
      Math.PI,
    lng: wrapLng(centre.lng + shift()),
    kind: oneOf(PLACE_KINDS),
    difficulty: oneOf([1, 2, 3, 4, 5, undefined]),
    tags: random() < 0.01 ? ['pull-up bar'] : [oneOf(['hill', 'lake'])],
    facts: {
      walkInMin: oneOf([20, 90, 150, undefined]),
      walkInAscentM: oneOf([100, 800, undefined]),
      rule: oneOf(['allowed', 'notAllowed', undefined]),
    },
    saves: 0,
    photoIds: [],
  }));
}
