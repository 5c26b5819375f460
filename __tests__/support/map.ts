import { doc, getDoc, increment, writeBatch } from 'firebase/firestore/lite';
import { geohashForLocation } from 'geofire-common';
import { cellDocumentsOf } from '../../dev/bench/mountainPlaces';
import { boundsOfGeohash } from '../../domain/places/geohash';
import { centreOf } from '../../domain/places/geometry';
import { cellDocumentId } from '../../domain/places/mapCells';
import { backstage } from './backstage';

/** A point with no place of any other test within 50 km. */
export async function anEmptyValley() {
  const cell = geohashForLocation(
    [-35 + 30 * Math.random(), -30 + 170 * Math.random()],
    3,
  );
  const isTaken = (await getDoc(doc(backstage, 'mapCells', cell))).exists();
  return isTaken ? anEmptyValley() : centreOf(boundsOfGeohash(cell));
}

/** Stores and counts places in one write, which is faster than publishing each. */
export function putOnMap(...places) {
  return store(places, 1);
}

export function hideFromMap(place) {
  return store([{ ...place, state: 'hidden' }], -1);
}

function store(places, sign) {
  const batch = writeBatch(backstage);
  for (const place of places) {
    batch.set(doc(backstage, 'places', place.id), place);
  }
  for (const [geohash, cell] of cellDocumentsOf(places)) {
    const cellDocument = doc(backstage, 'mapCells', cellDocumentId(geohash));
    batch.set(cellDocument, asIncrements(cell, sign), { merge: true });
  }
  return batch.commit();
}

function asIncrements(value, sign) {
  if (typeof value === 'number') {
    return increment(sign * value);
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, inner]) => [
      key,
      asIncrements(inner, sign),
    ]),
  );
}
