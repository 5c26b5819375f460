import type { FileContents } from './activity';
import { fileReader } from './files/reader';
import type { Source } from './files/source';
import { isZip, listZip, zipEntrySource } from './files/zip';
import { FileProblem, PROBLEMS } from './problems';

const MOST_NESTED_ARCHIVES = 3;
const WORTH_OPENING = /\.((gpx|tcx|fit)(\.gz)?|zip)$/i;
/** A Mac adds one of these to an archive for each real file. */
const MAC_SHADOW = /(^|\/)\._/;

/** What one file gave. Without an activity, it says why. */
export interface FileOutcome extends FileContents {
  name: string;
  problem?: string;
}

/**
 * Reads a file, or every file in an archive, a little at a time. Between the
 * outcomes it yields `undefined`, so that the caller can draw or stop.
 */
export function* scanFile(
  source: Source,
  onProgress: (share: number) => void = () => {},
  depth = 0,
): Generator<FileOutcome | undefined, void> {
  try {
    if (source.size === 0) {
      throw new FileProblem(PROBLEMS.noBytes);
    }
    const isArchive = yield* isZip(source);
    yield* isArchive
      ? scanArchive(source, onProgress, depth)
      : scanSingle(source, onProgress);
  } catch (error) {
    const problem =
      error instanceof FileProblem ? error.message : PROBLEMS.damaged;
    yield { name: source.name, activities: [], problem };
  }
}

function* scanArchive(
  zip: Source,
  onProgress: (share: number) => void,
  depth: number,
): Generator<FileOutcome | undefined, void> {
  if (depth >= MOST_NESTED_ARCHIVES) {
    throw new FileProblem(PROBLEMS.tooDeep);
  }
  const entries = (yield* listZip(zip)).filter(
    ({ path }) => WORTH_OPENING.test(path) && !MAC_SHADOW.test(path),
  );
  if (entries.length === 0) {
    throw new FileProblem(PROBLEMS.emptyArchive);
  }
  for (const [index, entry] of entries.entries()) {
    yield* scanFile(
      zipEntrySource(zip, entry),
      share => onProgress((index + share) / entries.length),
      depth + 1,
    );
  }
}

function* scanSingle(
  source: Source,
  onProgress: (share: number) => void,
): Generator<FileOutcome | undefined, void> {
  const reader = fileReader();
  let bytesRead = 0;
  for (const piece of source.slice(0, source.size)) {
    if (piece) {
      reader.write(piece);
      bytesRead += piece.length;
      onProgress(bytesRead / source.size);
    }
    yield;
  }
  const { activities, route } = yield* reader.end();
  const lack = route ? PROBLEMS.route : PROBLEMS.empty;
  yield {
    name: source.name,
    activities,
    route,
    problem: activities.length === 0 ? lack : undefined,
  };
}
