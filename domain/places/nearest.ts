import { sortBy } from '../lists';
import { distanceKm } from './geometry';
import type { Position } from './place';

export const NEARBY_KM = 50;

export function byDistance<Point extends Position>(
  points: readonly Point[],
  origin: Position,
): Point[] {
  const measured = points.map(point => ({
    point,
    km: distanceKm(origin, point),
  }));
  return sortBy(measured, ({ km }) => km).map(({ point }) => point);
}

export function isNearby(origin: Position, place: Position): boolean {
  return distanceKm(origin, place) <= NEARBY_KM;
}
