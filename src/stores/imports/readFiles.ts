import { sourceOf } from '../../../domain/activities/files/source';
import {
  scanFile,
  type FileOutcome,
} from '../../../domain/activities/scanFile';
import type { FileServices, PickedFile } from '../../services/files';

/** Reading shares its thread with the screen, which gets a turn this often. */
const TURN_MS = 40;

export interface Reading {
  files: PickedFile[];
  readFilePiece: FileServices['readFilePiece'];
  isStopped(): boolean;
  /** From 0 to 1. */
  onProgress?(share: number): void;
}

export async function readFiles(
  { files, readFilePiece, isStopped, onProgress }: Reading,
  onOutcome: (outcome: FileOutcome) => void,
): Promise<void> {
  let share = 0;
  let turnEnds = 0;
  for (const [index, file] of files.entries()) {
    const source = sourceOf(file, (offset, length) =>
      readFilePiece(file.uri, offset, length),
    );
    const steps = scanFile(source, ofFile => {
      share = (index + ofFile) / files.length;
    });
    for (const outcome of steps) {
      if (performance.now() > turnEnds) {
        onProgress?.(share);
        await new Promise(resolve => setTimeout(resolve, 0));
        turnEnds = performance.now() + TURN_MS;
      }
      if (isStopped()) {
        return;
      }
      if (outcome) {
        onOutcome(outcome);
      }
    }
  }
}
