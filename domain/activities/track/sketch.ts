import { OUTLINE_SIZE, type Recording } from '../../logbook/session';
import { wrapLng } from '../../places/geometry';
import type { Way } from './measure';
import { hasHeight, type Point } from './points';

// Together these take about 1 KB.
const OUTLINE_POINTS = 110;
const PROFILE_POINTS = 60;

/** A shorter way is a receiver that stood still. */
const SHORTEST_WAY_KM = 0.05;

/** All that is kept of a track: its shape and its heights. */
export function sketchOf(way: Way): Pick<Recording, 'outline' | 'heightsM'> {
  return way.lengthKm < SHORTEST_WAY_KM
    ? {}
    : { outline: outlineOf(way), heightsM: profileOf(way) };
}

function outlineOf(way: Way): string {
  const { lat = 0, lng = 0 } = way.points[0] ?? {};
  const narrowing = Math.cos((lat * Math.PI) / 180);
  const xs = resample(
    way,
    OUTLINE_POINTS,
    point => wrapLng(point.lng - lng) * narrowing,
  );
  const ys = resample(way, OUTLINE_POINTS, point => lat - point.lat);
  const extent = Math.max(rangeOf(xs), rangeOf(ys)) || 1;
  const rows = centred(ys, extent);
  return centred(xs, extent)
    .map((column, index) => `${column},${rows[index]}`)
    .join(' ');
}

function profileOf(way: Way): number[] | undefined {
  const isKnown = way.points.map(hasHeight);
  const points = way.points.filter((_, index) => isKnown[index]);
  const alongKm = way.alongKm.filter((_, index) => isKnown[index]);
  return points.length < 2
    ? undefined
    : resample(
        { ...way, points, alongKm },
        PROFILE_POINTS,
        point => point.heightM,
      ).map(Math.round);
}

/** `count` values at even steps of distance. */
function resample(
  { points, alongKm }: Way,
  count: number,
  valueOf: (point: Point) => number,
): number[] {
  const first = alongKm[0] ?? 0;
  const length = (alongKm.at(-1) ?? 0) - first;
  let next = 1;
  return Array.from({ length: count }, (_, step) => {
    const km = first + (length * step) / (count - 1);
    while (next < points.length - 1 && (alongKm[next] ?? km) <= km) {
      next += 1;
    }
    const [fromKm = km, toKm = km] = alongKm.slice(next - 1, next + 1);
    const [from = 0, to = from] = points.slice(next - 1, next + 1).map(valueOf);
    return toKm > fromKm
      ? from + ((to - from) * (km - fromKm)) / (toKm - fromKm)
      : from;
  });
}

function centred(values: number[], extent: number): number[] {
  const middle = Math.min(...values) + rangeOf(values) / 2;
  return values.map(value =>
    Math.round(((value - middle) / extent + 0.5) * OUTLINE_SIZE),
  );
}

function rangeOf(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}
