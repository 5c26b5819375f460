import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterThisTest } from './cleanUp';

export async function fileOf(points, crs?) {
  const folder = await mkdtemp(join(tmpdir(), 'ridgeward-'));
  afterThisTest(() => rm(folder, { recursive: true }));
  const features = points.map(({ name, lat, lng, ele }) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lng, lat] },
    properties: { name, ele },
  }));
  const path = join(folder, 'places.geojson');
  await writeFile(
    path,
    JSON.stringify({ type: 'FeatureCollection', crs, features }),
  );
  return path;
}
