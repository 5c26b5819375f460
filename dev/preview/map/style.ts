import type { MultiPolygon, Position } from 'geojson';
import { addProtocol, type StyleSpecification } from 'maplibre-gl';
import { merge } from 'topojson-client';
import { drawRelief, TILE_PX } from './relief';

const atlas = require('world-atlas/land-110m.json');

addProtocol('relief', async ({ url }) => {
  const [zoom = 0, column = 0, row = 0] = url.split('/').slice(2).map(Number);
  return { data: await createImageBitmap(drawRelief(zoom, column, row)) };
});

/** The atlas jumps from 180° to −180°, which a flat map would draw as a band. */
function withoutJumps(ring: Position[]): Position[] {
  let last = ring[0]?.[0] ?? 0;
  return ring.map(([lng = 0, lat = 0]) => {
    last = lng + 360 * Math.round((last - lng) / 360);
    return [last, lat];
  });
}

function land(): MultiPolygon {
  const { coordinates } = merge(atlas, atlas.objects.land.geometries);
  return {
    type: 'MultiPolygon',
    coordinates: coordinates.map(rings => rings.map(withoutJumps)),
  };
}

/** Real coasts from afar, and made-up relief from close by. */
export const PREVIEW_STYLE: StyleSpecification = {
  version: 8,
  sources: {
    land: { type: 'geojson', data: land() },
    relief: {
      type: 'raster',
      tiles: ['relief://{z}/{x}/{y}'],
      tileSize: TILE_PX,
    },
  },
  layers: [
    {
      id: 'sea',
      type: 'background',
      paint: {
        'background-color': ['step', ['zoom'], '#C5DDF0', 8, '#EAEFDD'],
      },
    },
    {
      id: 'land',
      type: 'fill',
      source: 'land',
      paint: { 'fill-color': '#EAEFDD' },
    },
    { id: 'relief', type: 'raster', source: 'relief', minzoom: 8 },
  ],
};
