import { join } from 'node:path';
import sharp from 'sharp';
import type { Position } from '../../../domain/places/place';
import { DATA_FOLDER } from '../dataFolder';
import type { Elevation } from '../../../domain/geo/location';

const ZOOM = 4;
const TILE_PX = 256;
const WORLD_PX = TILE_PX * 2 ** ZOOM;
const CHANNELS = 3;

/** The whole world is 50 MB once decoded, so nothing needs dropping. */
const tiles = new Map<string, Promise<Buffer>>();

/** In metres, read between the four nearest pixels of the Web Mercator tiles. */
export async function elevationAt({ lat, lng }: Position): Promise<number> {
  const mercator = Math.asinh(Math.tan((lat * Math.PI) / 180));
  // Less half a pixel, because a pixel gives the height at its centre.
  const x = ((lng + 180) / 360) * WORLD_PX - 0.5;
  const y = ((1 - mercator / Math.PI) / 2) * WORLD_PX - 0.5;

  const height = await blend(y, row => blend(x, column => pixel(column, row)));
  return Math.round(height);
}

async function blend(
  at: number,
  valueAt: (whole: number) => Promise<number>,
): Promise<number> {
  const below = Math.floor(at);
  const share = at - below;
  return (
    (await valueAt(below)) * (1 - share) + (await valueAt(below + 1)) * share
  );
}

async function pixel(column: number, row: number): Promise<number> {
  const x = (column + WORLD_PX) % WORLD_PX;
  const y = Math.min(Math.max(row, 0), WORLD_PX - 1);
  const tile = await readTile(Math.floor(x / TILE_PX), Math.floor(y / TILE_PX));
  const offset = ((y % TILE_PX) * TILE_PX + (x % TILE_PX)) * CHANNELS;
  // Terrarium's encoding: R × 256 + G + B ÷ 256 − 32768.
  return tile.readUIntBE(offset, CHANNELS) / 256 - 32_768;
}

function readTile(x: number, y: number): Promise<Buffer> {
  const path = join(DATA_FOLDER, `elevation/${ZOOM}/${x}/${y}.png`);
  const tile = tiles.get(path) ?? sharp(path).removeAlpha().raw().toBuffer();
  tiles.set(path, tile);
  return tile;
}

export async function heightAt(position: Position): Promise<Elevation> {
  return { elevationM: await elevationAt(position), isEstimate: true };
}
