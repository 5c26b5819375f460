import type { Feature, GeoJSON } from 'geojson';
import type { Place } from '../../domain/places/place';
import { centreOfShape } from './geometry';
import { propertiesOf, readFacts, readHeight, readTags } from './properties';

export interface PlacePoint extends Pick<
  Place,
  'name' | 'lat' | 'lng' | 'elevationM' | 'facts'
> {
  tags?: string[];
  /** What the operator should know, although the place can be imported. */
  note?: string;
}

/** One feature of the file, or why it cannot be a place. */
export type Point = PlacePoint | { name: string; problem: string };

/** Files from before GeoJSON's standard may name their coordinate system. */
interface Projection {
  crs?:
    | string
    | { properties?: { name?: string; code?: number; href?: string } }
    | null;
}

/** WGS 84, and the European and American systems that are within a metre or two of it. */
const IN_DEGREES = /(?:CRS|WGS):? ?84h?$|\b(?:4326|4979|4258|4171|4269)\b/i;
const HOW_TO_CONVERT =
  'Convert it to longitude and latitude (EPSG:4326), for example with "ogr2ogr -t_srs EPSG:4326".';

export function readPoints(bytes: Uint8Array): Point[] {
  const content = parse(bytes);
  const system = systemOf(content ?? {});
  if (system && !IN_DEGREES.test(system)) {
    throw new Error(`The file’s crs is ${system}. ${HOW_TO_CONVERT}`);
  }
  const points = featuresOf(content).map(toPoint);
  const placed = points.filter(point => 'lat' in point);
  if (placed.length > 0 && placed.every(({ lat }) => Math.abs(lat) > 180)) {
    throw new Error(
      `The file’s coordinates are not degrees. ${HOW_TO_CONVERT}`,
    );
  }
  return points;
}

function parse(bytes: Uint8Array): (GeoJSON & Projection) | null {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new Error(`The file is not JSON in UTF-8. ${error}`);
  }
}

function systemOf({ crs }: Projection): string | undefined {
  if (typeof crs === 'string') {
    return crs;
  }
  const { name, code, href } = crs?.properties ?? {};
  return code ? `EPSG:${code}` : (name ?? href);
}

function featuresOf(content: GeoJSON | null): (Feature | null)[] {
  if (content?.type === 'Feature') {
    return [content];
  }
  if (
    content?.type !== 'FeatureCollection' ||
    !Array.isArray(content.features)
  ) {
    throw new Error('The file is not a GeoJSON FeatureCollection.');
  }
  return content.features;
}

function toPoint(feature: Feature | null): Point {
  const properties = propertiesOf(feature?.properties);
  const name = String(properties('name')[0] ?? '');
  const centre = centreOfShape(feature?.geometry);
  if ('problem' in centre) {
    return { name, ...centre };
  }

  const [height = centre.heightM] = properties('ele', 'elevation', 'altitude');
  const elevationM = height === undefined ? undefined : readHeight(height);
  const isUnclear = height !== undefined && elevationM === undefined;
  return {
    name,
    lat: centre.lat,
    lng: centre.lng,
    elevationM,
    facts: readFacts(properties),
    tags: readTags(properties),
    note: isUnclear
      ? `Its height, ${JSON.stringify(height)}, is unclear, so it gets an estimate.`
      : undefined,
  };
}
