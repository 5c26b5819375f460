import { millisecondsInHour } from 'date-fns/constants';
import { sumBy } from '../../lists';
import { wrapLng } from '../../places/geometry';
import {
  hasHeight,
  hasPosition,
  isRealTime,
  type Point,
  type Segment,
} from './points';

/** Smaller ups and downs are the noise of the receiver or the barometer. */
const LEAST_RISE_M = 5;
/** A faster step is a wrong fix, such as the place where the phone was last used. */
const FASTEST_KMH = 360;

/** The points that have a position, and how far along the way each one lies. */
export interface Way {
  points: Point[];
  alongKm: number[];
  lengthKm: number;
}

export function wayOf(segments: Segment[]): Way {
  const way: Way = { points: [], alongKm: [], lengthKm: 0 };
  for (const { points } of segments) {
    let last: Point | undefined;
    for (const point of points.filter(hasPosition)) {
      way.lengthKm += last ? travelledKm(last, point) : 0;
      way.points.push(point);
      way.alongKm.push(way.lengthKm);
      last = point;
    }
  }
  return way;
}

function travelledKm(from: Point, to: Point): number {
  const km = stepKm(from, to);
  const hours = (to.time - from.time) / millisecondsInHour;
  const isLeap = hours > 0 && km > hours * FASTEST_KMH && isRealTime(to.time);
  return isLeap ? 0 : km;
}

/** By the length of a degree on the WGS 84 ellipsoid, as watches measure. For short steps only. */
function stepKm(from: Point, to: Point): number {
  const lat = ((from.lat + to.lat) / 2) * (Math.PI / 180);
  const north = (to.lat - from.lat) * (111.133 - 0.56 * Math.cos(2 * lat));
  const east =
    wrapLng(to.lng - from.lng) *
    (111.413 * Math.cos(lat) - 0.0935 * Math.cos(3 * lat));
  return Math.sqrt(north ** 2 + east ** 2);
}

/** Undefined for a track without heights. */
export function ascentOf(segments: Segment[]): number | undefined {
  return segments.some(({ points }) => points.some(hasHeight))
    ? Math.round(
        sumBy(segments, ({ points }) => riseOf(points.filter(hasHeight))),
      )
    : undefined;
}

function riseOf(points: Point[]): number {
  let rise = 0;
  let level = points[0]?.heightM ?? 0;
  for (const { heightM } of points) {
    if (Math.abs(heightM - level) >= LEAST_RISE_M) {
      rise += Math.max(0, heightM - level);
      level = heightM;
    }
  }
  return rise;
}
