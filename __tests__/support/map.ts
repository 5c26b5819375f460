import { collection, getDocs, query, where } from 'firebase/firestore/lite';
import { basename } from 'node:path';
import { seededRandom } from '../../dev/random';
import { boundsOfGeohash, geohashOf } from '../../domain/map/geohash';
import { centreOf, contains } from '../../domain/places/geometry';
import { backstage } from './backstage';

/** Each test file has its own run of valleys, the same every time. */
const random = seededRandom(
  [...basename(expect.getState().testPath)].reduce(
    (seed, letter) => (31 * seed + letter.charCodeAt(0)) % 1e9,
    1,
  ),
);

/** A point with no place of any other test within 50 km. */
export async function anEmptyValley() {
  const somewhere = {
    lat: -35 + 30 * random(),
    lng: -30 + 170 * random(),
  };
  const bounds = boundsOfGeohash(geohashOf(somewhere, 3));
  const { docs } = await getDocs(
    query(
      collection(backstage, 'places'),
      where('lng', '>=', bounds.west),
      where('lng', '<=', bounds.east),
    ),
  );
  const isTaken = docs.some(place => contains(bounds, place.data()));
  return isTaken ? anEmptyValley() : centreOf(bounds);
}

let loadedWriter;

/** The Admin SDK won't load among a phone test's modules, so Node itself loads it. */
function writer() {
  const nodeRequire = process
    .getBuiltinModule('module')
    .createRequire(__filename);
  loadedWriter ??= nodeRequire('tsx/cjs/api').require(
    './mapWriter.ts',
    __filename,
  );
  return loadedWriter;
}

/** Stores new places with their cells, which is faster than publishing each. */
export function putOnMap(...places) {
  return writer().addPlaces(places);
}

export function changeOnMap({ id }, fields) {
  return writer().changePlaces([id], fields);
}

export function hideFromMap(place) {
  return changeOnMap(place, { state: 'hidden' });
}

export function deleteFromMap(...places) {
  return writer().changePlaces(places.map(place => place.id));
}

/** What `data:upgrade` does for the map, to these places alone. */
export function upgradeOntoMap(...ids) {
  return writer().upgradePlaces(ids);
}
