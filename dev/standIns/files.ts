import type { FileServices } from '../../src/services/files';

type FilesByName = Record<string, Uint8Array>;

export interface FileStandIns extends FileServices {
  /** What the file picker gives the next time that it is opened. */
  willPickFiles(files: FilesByName): void;
  countPickedFiles(): number;
}

export function fileStandIns(): FileStandIns {
  let next: FilesByName = {};
  let held: FilesByName = {};

  return {
    willPickFiles(files) {
      next = files;
    },
    countPickedFiles: () => Object.keys(held).length,
    async pickFiles() {
      [held, next] = [next, {}];
      return Object.entries(held).map(([name, bytes]) => ({
        name,
        uri: name,
        size: bytes.length,
      }));
    },
    readFilePiece(uri, offset, length) {
      const bytes = held[uri];
      if (!bytes) {
        throw new Error(`${uri} does not exist.`);
      }
      return bytes.slice(offset, offset + length);
    },
    forgetPickedFiles() {
      held = {};
    },
  };
}
