import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import type { Position } from '../../../domain/places/place';
import { DATA_FOLDER } from '../dataFolder';
import { fileCache } from './fileCache';

const TILES_FOLDER = join(DATA_FOLDER, 'elevation');
const TILE_PX = 256;
const CHANNELS = 3;
const MOST_TILES_HELD = 128;

const readTile = fileCache(MOST_TILES_HELD, path =>
  sharp(path)
    .resize(TILE_PX, TILE_PX, { kernel: 'nearest' })
    .removeAlpha()
    .raw()
    .toBuffer(),
);

interface Layer {
  folder: string;
  zoom: number;
}

/** The height by the finest of the folder's Web Mercator tiles that covers the position. */
export async function terrainAt(
  position: Position,
  folder = TILES_FOLDER,
): Promise<{ elevationM: number; zoom: number }> {
  const finestFirst = readdirSync(folder)
    .map(Number)
    .filter(Number.isInteger)
    .sort((one, other) => other - one);

  for (const zoom of finestFirst) {
    const height = await heightIn({ folder, zoom }, position);
    if (height !== undefined) {
      return { elevationM: Math.round(height), zoom };
    }
  }
  throw new Error(`The world’s terrain tiles are missing from ${folder}.`);
}

/** Read between the four nearest pixels, unless the layer lacks one of them. */
function heightIn(
  layer: Layer,
  { lat, lng }: Position,
): Promise<number | undefined> {
  const mercator = Math.asinh(Math.tan((lat * Math.PI) / 180));
  // Less half a pixel, because a pixel gives the height at its centre.
  const x = ((lng + 180) / 360) * widthOf(layer) - 0.5;
  const y = ((1 - mercator / Math.PI) / 2) * widthOf(layer) - 0.5;
  return blend(y, row => blend(x, column => pixel(layer, column, row)));
}

async function blend(
  at: number,
  valueAt: (whole: number) => Promise<number | undefined>,
): Promise<number | undefined> {
  const below = Math.floor(at);
  const [low, high] = [await valueAt(below), await valueAt(below + 1)];
  return low === undefined || high === undefined
    ? undefined
    : low + (high - low) * (at - below);
}

async function pixel(
  layer: Layer,
  column: number,
  row: number,
): Promise<number | undefined> {
  const x = (column + widthOf(layer)) % widthOf(layer);
  const y = Math.min(Math.max(row, 0), widthOf(layer) - 1);
  const [tileX, tileY] = [Math.floor(x / TILE_PX), Math.floor(y / TILE_PX)];
  const path = join(layer.folder, `${layer.zoom}/${tileX}/${tileY}.png`);
  if (!existsSync(path)) {
    return undefined;
  }
  const offset = ((y % TILE_PX) * TILE_PX + (x % TILE_PX)) * CHANNELS;
  // Terrarium's encoding: R × 256 + G + B ÷ 256 − 32768.
  return (await readTile(path)).readUIntBE(offset, CHANNELS) / 256 - 32_768;
}

function widthOf({ zoom }: Layer): number {
  return TILE_PX * 2 ** zoom;
}
