import type { Geometry } from 'geojson';
import { wrapLng } from '../../domain/places/geometry';
import type { Position } from '../../domain/places/place';
import { roundTo } from '../../domain/units/quantities';

interface Corner extends Position {
  heightM?: number;
}

/** About a centimetre. */
const DECIMALS = 7;

/** A point as it is, and the middle of anything else that marks one place. */
export function centreOfShape(
  shape?: Geometry | null,
): Corner | { problem: string } {
  const corners = cornersOf(shape).map(toCorner);
  const [first] = corners;
  if (!first) {
    return { problem: 'It is not a point or an area.' };
  }
  if (corners.some(({ lat, lng }) => !Number.isFinite(lat + lng))) {
    return { problem: 'Its coordinates are not two numbers.' };
  }
  if (corners.length === 1) {
    return first;
  }
  // From the first corner, so that a shape may cross the 180th meridian.
  const eastward = middleOf(corners.map(({ lng }) => wrapLng(lng - first.lng)));
  return {
    lat: roundTo(middleOf(corners.map(({ lat }) => lat)), DECIMALS),
    lng: roundTo(wrapLng(first.lng + eastward), DECIMALS),
  };
}

function middleOf(degrees: number[]): number {
  const least = degrees.reduce((one, other) => Math.min(one, other));
  const most = degrees.reduce((one, other) => Math.max(one, other));
  return (least + most) / 2;
}

function cornersOf(shape?: Geometry | null): unknown[] {
  switch (shape?.type) {
    case 'Point':
      return [shape.coordinates];
    case 'MultiPoint':
      return [shape.coordinates].flat(1);
    case 'Polygon':
      return [shape.coordinates].flat(2);
    case 'MultiPolygon':
      return [shape.coordinates].flat(3);
    case 'LineString':
      return ifClosed([shape.coordinates].flat(1));
    case 'GeometryCollection':
      return [shape.geometries].flat().flatMap(cornersOf);
    default:
      return [];
  }
}

/** Some tools write a building's outline as a line that ends where it began. */
function ifClosed(line: unknown[]): unknown[] {
  return String(line[0]) === String(line.at(-1)) ? line : [];
}

function toCorner(coordinates: unknown): Corner {
  const [lng = NaN, lat = NaN, height] = [coordinates].flat().map(toNumber);
  // Tools write a height of 0 where they have none.
  return { lat, lng, heightM: height || undefined };
}

function toNumber(value: unknown): number {
  if (typeof value === 'string' && value.trim() !== '') {
    return Number(value.replace(',', '.'));
  }
  return typeof value === 'number' ? value : NaN;
}
