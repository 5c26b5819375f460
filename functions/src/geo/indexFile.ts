import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import type { LocationIndex } from '../../../domain/geo/locationIndex';
import { DATA_FOLDER } from '../dataFolder';

/** Written by `npm run geo:build`. */
export const INDEX_FILE = join(DATA_FOLDER, 'locations.json.br');

export function readLocationIndex(): LocationIndex {
  return JSON.parse(brotliDecompressSync(readFileSync(INDEX_FILE)).toString());
}
