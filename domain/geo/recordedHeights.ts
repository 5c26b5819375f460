import { geohashQueryBounds } from 'geofire-common';
import { maxBy } from '../lists';
import { distanceKm } from '../places/geometry';
import type { Position } from '../places/place';
import {
  cell,
  positionKey,
  rowsBetween,
  type LocationIndex,
  type Rows,
} from './locationIndex';

interface RecordedHeight {
  elevationM: number;
  distanceM: number;
}

/** That of the nearest landmark which has one, if any lies within reach. */
export function nearestRecordedHeight(
  indexes: LocationIndex[],
  position: Position,
  reachM: number,
): RecordedHeight | undefined {
  const inReach = geohashQueryBounds([position.lat, position.lng], reachM)
    .flatMap(([first, limit]) =>
      indexes.flatMap(index =>
        rowsBetween(index, positionKey(first), positionKey(limit)),
      ),
    )
    .flatMap(rows => heightsIn(rows, position))
    .filter(({ distanceM }) => distanceM <= reachM);
  return maxBy(inReach, ({ distanceM }) => -distanceM);
}

function heightsIn(
  { piece, start, end }: Rows,
  from: Position,
): RecordedHeight[] {
  return piece.recordedM.slice(start, end).flatMap((elevationM, later) => {
    const row = start + later;
    const at = { lat: cell(piece.lats, row), lng: cell(piece.lngs, row) };
    return elevationM === null
      ? []
      : { elevationM, distanceM: distanceKm(from, at) * 1000 };
  });
}
