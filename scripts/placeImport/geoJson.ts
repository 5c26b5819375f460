import type { Feature, GeoJSON } from 'geojson';
import { ELEVATION } from '../../domain/places/details';
import type { Position } from '../../domain/places/place';
import { readNumber } from '../../domain/units/readNumber';

/** One feature of the file, or why it cannot be a place. */
export type Point = { name: string } & (
  (Position & { elevationM?: number }) | { problem: string }
);

export function readPoints(bytes: Uint8Array): Point[] {
  const content = parse(bytes);
  if (content?.type === 'Feature') {
    return [toPoint(content)];
  }
  if (
    content?.type !== 'FeatureCollection' ||
    !Array.isArray(content.features)
  ) {
    throw new Error('The file is not a GeoJSON FeatureCollection.');
  }
  return content.features.map(toPoint);
}

function parse(bytes: Uint8Array): GeoJSON | null {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new Error(`The file is not JSON in UTF-8. ${error}`);
  }
}

function toPoint(feature: Feature | null): Point {
  const given = property(feature, 'name');
  const name = typeof given === 'object' ? '' : String(given ?? '');
  if (feature?.geometry?.type !== 'Point') {
    return { name, problem: 'It is not a point.' };
  }
  const [lng, lat, height] = [feature.geometry.coordinates]
    .flat()
    .map(toNumber);
  if (lng === undefined || lat === undefined) {
    return { name, problem: 'Its coordinates are not two numbers.' };
  }

  const ele = property(feature, 'ele') ?? '';
  if (String(ele).trim() === '') {
    // Tools write a height of 0 where they have none.
    return { name, lat, lng, elevationM: height || undefined };
  }
  const [elevationM, alsoPossible] = possibleHeights(ele);
  return elevationM === undefined || alsoPossible !== undefined
    ? {
        name,
        problem: `Its ele, ${JSON.stringify(ele)}, is unclear. Write it in metres, such as 2140.`,
      }
    : { name, lat, lng, elevationM };
}

/** Converted KML has "Name", and a converted shapefile "NAME". */
function property(feature: Feature | null, wanted: string): unknown {
  const entries = Object.entries(feature?.properties ?? {});
  return entries.find(([key]) => key.trim().toLowerCase() === wanted)?.[1];
}

/** "2,140 m" has one meaning, and "2.140" two. */
function possibleHeights(ele: unknown): number[] {
  if (typeof ele === 'number') {
    return [ele];
  }
  const typed = readNumber(String(ele), ELEVATION, 'metric');
  const meanings = [toNumber(ele), 'value' in typed ? typed.value : undefined];
  return [...new Set(meanings)].filter(meaning => meaning !== undefined);
}

function toNumber(value: unknown): number | undefined {
  const text = String(value).trim();
  return text !== '' && Number.isFinite(Number(text))
    ? Number(text)
    : undefined;
}
