import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';
import type {
  Contents,
  LocationIndex,
  Piece,
} from '../../../domain/geo/locationIndex';
import { DATA_FOLDER } from '../dataFolder';
import { fileCache } from './fileCache';

/** Towns and the best-known landmarks. */
export const BUILT_IN_FOLDER = join(DATA_FOLDER, 'locations');
/** The landmarks of the GeoNames files that the operator chose, if any. */
export const ADDED_FOLDER = join(DATA_FOLDER, 'landmarks');

const CONTENTS = 'contents';
const MOST_PIECES_HELD = 256;
/** The highest quality takes ten times as long. */
const COMPRESSION = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

const readPiece = fileCache(MOST_PIECES_HELD, path => read(path) as Piece);

let deployed: LocationIndex[] | undefined;

/** They are opened at the first call, so that no other function pays for it. */
export function deployedIndexes(): LocationIndex[] {
  deployed ??= [BUILT_IN_FOLDER, ADDED_FOLDER]
    .filter(existsSync)
    .map(openIndex);
  return deployed;
}

export function openIndex(folder: string): LocationIndex {
  return {
    ...(read(pathOf(folder, CONTENTS)) as Contents),
    piece: number => readPiece(pathOf(folder, number)),
  };
}

/** The folder is replaced only once the new index is whole. */
export function writeIndex(
  folder: string,
  { piece, ...contents }: LocationIndex,
): void {
  const unfinished = `${folder}.local`;
  rmSync(unfinished, { recursive: true, force: true });
  mkdirSync(unfinished);
  write(pathOf(unfinished, CONTENTS), contents);
  contents.firstKeys.forEach((_, number) =>
    write(pathOf(unfinished, number), piece(number)),
  );
  rmSync(folder, { recursive: true, force: true });
  renameSync(unfinished, folder);
}

function pathOf(folder: string, name: string | number): string {
  return `${folder}/${name}.json.br`;
}

function read(path: string): unknown {
  return JSON.parse(brotliDecompressSync(readFileSync(path)).toString());
}

function write(path: string, content: Contents | Piece): void {
  writeFileSync(path, brotliCompressSync(JSON.stringify(content), COMPRESSION));
}
