import { createHash } from 'node:crypto';
import { relative } from 'node:path';
import { seededRandom } from '../../dev/random';

// Each file draws the same numbers on every run, and other numbers than any other file.
const file = relative(process.cwd(), expect.getState().testPath);
Math.random = seededRandom(
  createHash('sha256').update(file).digest().readUInt32BE(),
);
