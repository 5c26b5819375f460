import { degreesToRadians, distanceBetween } from 'geofire-common';
import { formatNumber, formatQuantity } from '../units/format';
import { roundTo, unitOf, type Units } from '../units/quantities';
import type { Position } from './place';

/** Across the 180th meridian, `west` is greater than `east`. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const WORLD: Bounds = { south: -90, west: -180, north: 90, east: 180 };

export function distanceKm(from: Position, to: Position): number {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]);
}

/** Degrees clockwise from north, from 0 up to 360. */
export function bearingDeg(from: Position, to: Position): number {
  const fromLat = degreesToRadians(from.lat);
  const toLat = degreesToRadians(to.lat);
  const across = degreesToRadians(to.lng - from.lng);
  const east = Math.sin(across) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(across);
  return withinOneTurn((Math.atan2(east, north) * 180) / Math.PI);
}

export interface CompassPoint {
  letters: string;
  words: string;
}

const NORTH: CompassPoint = { letters: 'N', words: 'North' };
const COMPASS: CompassPoint[] = [
  NORTH,
  { letters: 'NE', words: 'North-east' },
  { letters: 'E', words: 'East' },
  { letters: 'SE', words: 'South-east' },
  { letters: 'S', words: 'South' },
  { letters: 'SW', words: 'South-west' },
  { letters: 'W', words: 'West' },
  { letters: 'NW', words: 'North-west' },
];

export function compassPoint(bearing: number): CompassPoint {
  return COMPASS[Math.round(bearing / 45)] ?? NORTH;
}

/** "350 m", "4.8 km" or "1,240 km", or the same in feet and miles. */
export function formatDistance(km: number, units: Units): string {
  const { size, symbol } = unitOf('distanceKm', units);
  if (km < 0.95) {
    return formatQuantity(roundTo(km, 2) * 1000, 'elevationM', units);
  }
  const shown = km / size;
  return `${formatNumber(roundTo(shown, shown < 10 ? 1 : 0))} ${symbol}`;
}

/** Closer than this, a phone's position cannot tell a direction. */
export const RIGHT_HERE_KM = 0.02;

/** "4.8 km NE" */
export function formatWay(from: Position, to: Position, units: Units): string {
  const km = distanceKm(from, to);
  return km < RIGHT_HERE_KM
    ? 'right here'
    : `${formatDistance(km, units)} ${compassPoint(bearingDeg(from, to)).letters}`;
}

/** "44.9500° N, 6.3500° E" */
export function formatPosition({ lat, lng }: Position): string {
  const northing = `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}`;
  return `${northing}, ${Math.abs(lng).toFixed(4)}° ${lng < 0 ? 'W' : 'E'}`;
}

function withinOneTurn(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** A map that was dragged round the globe reports longitudes such as 190°. */
export function wrapLng(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : withinOneTurn(lng + 180) - 180;
}

export function wrapBounds({ south, west, north, east }: Bounds): Bounds {
  return east - west >= 360
    ? { ...WORLD, south, north }
    : { south, north, west: wrapLng(west), east: wrapLng(east) };
}

function spansLng({ west, east }: Bounds, lng: number): boolean {
  return west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
}

export function contains(bounds: Bounds, { lat, lng }: Position): boolean {
  return lat >= bounds.south && lat <= bounds.north && spansLng(bounds, lng);
}

export function overlaps(one: Bounds, other: Bounds): boolean {
  return (
    one.south <= other.north &&
    other.south <= one.north &&
    (spansLng(one, other.west) || spansLng(other, one.west))
  );
}

/** A share of the width or the height. */
const SLIVER = 0.02;

/** Whether all of `inner` lies in `outer`, but for a sliver that nobody could see. */
export function encloses(outer: Bounds, inner: Bounds): boolean {
  const spareLat = SLIVER * (outer.north - outer.south);
  const spareLng = SLIVER * widthDeg(outer);
  const fromWest = wrapLng(inner.west - outer.west);
  return (
    inner.south >= outer.south - spareLat &&
    inner.north <= outer.north + spareLat &&
    fromWest >= -spareLng &&
    fromWest + widthDeg(inner) <= widthDeg(outer) + spareLng
  );
}

export function widthDeg({ west, east }: Bounds): number {
  return west <= east ? east - west : east - west + 360;
}

export function centreOf(bounds: Bounds): Position {
  return {
    lat: (bounds.south + bounds.north) / 2,
    lng: wrapLng(bounds.west + widthDeg(bounds) / 2),
  };
}

export function diagonalKm({ south, west, north, east }: Bounds): number {
  // By way of the centre, since the corners of a whole-world view meet.
  const centre = centreOf({ south, west, north, east });
  return 2 * distanceKm(centre, { lat: north, lng: east });
}

/** To the nearest edge, or 0 from inside. */
export function distanceToBoundsKm(from: Position, bounds: Bounds): number {
  const { south, west, north, east } = bounds;
  const kmTo = (lat: number, lng: number): number =>
    distanceKm(from, { lat: Math.min(north, Math.max(south, lat)), lng });

  if (spansLng(bounds, from.lng)) {
    return kmTo(from.lat, from.lng);
  }
  return Math.min(
    ...[west, east].flatMap(lng =>
      [south, north, closestLatitude(from, lng)].map(lat => kmTo(lat, lng)),
    ),
  );
}

/** A meridian comes closest not due east or west, but nearer to the pole. */
function closestLatitude(from: Position, lng: number): number {
  const lat = degreesToRadians(from.lat);
  const across = degreesToRadians(lng - from.lng);
  const closest = Math.atan2(Math.sin(lat), Math.cos(lat) * Math.cos(across));
  return (closest * 180) / Math.PI;
}
