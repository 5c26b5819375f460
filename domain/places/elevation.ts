import { formatNumber, formatQuantity } from '../units/format';
import { unitOf, type Units } from '../units/quantities';
import { distanceKm } from './geometry';
import type { Position } from './place';

const ESTIMATE_STEP = 100;
const GOOD_ACCURACY_M = 25;
const SAME_HEIGHT_WITHIN_KM = 0.1;

/** "2,140 m", or "about 2,100 m" for an estimate. */
export function formatElevation(
  elevationM: number,
  isEstimate: boolean | undefined,
  units: Units,
): string {
  if (!isEstimate) {
    return formatQuantity(elevationM, 'elevationM', units);
  }
  const { size, symbol } = unitOf('elevationM', units);
  // Adding 0 turns −0 into 0.
  const steps = Math.round(elevationM / size / ESTIMATE_STEP) + 0;
  return `about ${formatNumber(steps * ESTIMATE_STEP)} ${symbol}`;
}

interface Reading {
  accuracyM: number;
  altitudeM?: number;
  altitudeAccuracyM?: number;
}

/**
 * A GPS altitude that beats the terrain's. It is still an estimate, since Android
 * measures from the ellipsoid, 50 m out in the Alps. A phone without one may report 0.
 */
export function goodAltitudeM({
  accuracyM,
  altitudeM,
  altitudeAccuracyM,
}: Reading): number | undefined {
  // Where no vertical error is given, it is about twice the horizontal one.
  const errorM = altitudeAccuracyM ?? 2 * accuracyM;
  return altitudeM && errorM > 0 && errorM <= GOOD_ACCURACY_M
    ? Math.round(altitudeM)
    : undefined;
}

export function sharesHeight(one: Position, other: Position): boolean {
  return distanceKm(one, other) <= SAME_HEIGHT_WITHIN_KM;
}
