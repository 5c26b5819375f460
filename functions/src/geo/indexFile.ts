import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { withRanking, type RankedIndex } from '../../../domain/geo/ranking';
import { DATA_FOLDER } from '../dataFolder';

/** Written by `npm run geo:build`. */
export const INDEX_FILE = join(DATA_FOLDER, 'locations.json.br');

export function readLocationIndex(): RankedIndex {
  const json = brotliDecompressSync(readFileSync(INDEX_FILE)).toString();
  return withRanking(JSON.parse(json));
}
