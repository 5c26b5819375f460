import FitParser, {
  FitEncoder,
  type FitParserOptions,
  type ParsedFit,
} from 'fit-file-parser';
import { FileProblem, PROBLEMS } from '../problems';
import { asFitFile, CHECKSUM_BYTES, DATA_SIZE_AT, slicesOf } from './fitSlices';

export type FitMessages = Partial<ParsedFit>;

/** ".FIT", eight bytes into every header. */
const MARK = { at: 8, value: 0x5449462e, end: 12 };

/** One file may be several FIT files in a row. */
export function* decodeFit(
  file: ArrayBuffer,
): Generator<undefined, FitMessages[]> {
  const view = new DataView(file);
  const parts: FitMessages[] = [];
  let start = 0;
  while (
    start + MARK.end <= file.byteLength &&
    view.getUint32(start + MARK.at, true) === MARK.value
  ) {
    const end =
      start +
      view.getUint8(start) +
      view.getUint32(start + DATA_SIZE_AT, true) +
      CHECKSUM_BYTES;
    const part = file.slice(start, end);
    parts.push(
      end <= file.byteLength
        ? yield* parseInSlices(new Uint8Array(part))
        : totalsOfShortFile(part),
    );
    start = end;
  }
  if (start > file.byteLength && !parts.some(part => part.sessions?.length)) {
    throw new FileProblem(PROBLEMS.damaged);
  }
  return parts;
}

function* parseInSlices(part: Uint8Array): Generator<undefined, FitMessages> {
  // Taken over a file and its own checksum, the checksum is zero.
  if (FitEncoder.calculateCRC(part) !== 0) {
    throw new FileProblem(PROBLEMS.damaged);
  }
  const slices: FitMessages[] = [];
  for (const slice of slicesOf(part)) {
    slices.push(parse(slice, { force: true }));
    yield;
  }
  return {
    file_ids: slices.flatMap(slice => slice.file_ids ?? []),
    sports: slices.flatMap(slice => slice.sports ?? []),
    sessions: slices.flatMap(slice => slice.sessions ?? []),
    events: slices.flatMap(slice => slice.events ?? []),
    records: slices.flatMap(slice => slice.records ?? []),
    course: slices.find(slice => slice.course)?.course,
    activity: slices.find(slice => slice.activity?.timestamp)?.activity,
  };
}

/**
 * Strava's app has written files that lack some bytes of their track. The totals
 * before the gap are sound. The track is dropped, as it shows only part of the way.
 */
function totalsOfShortFile(part: ArrayBuffer): FitMessages {
  try {
    return totalsBefore(part, part.byteLength);
  } catch (error) {
    if (error instanceof Object && 'byteOffset' in error) {
      return totalsBefore(part, Number(error.byteOffset));
    }
    throw error;
  }
}

/** Reads the first bytes as a file of their own. `strict` refuses half a message. */
function totalsBefore(part: ArrayBuffer, end: number): FitMessages {
  const start = asFitFile([new Uint8Array(part, 0, end)]);
  return { ...parse(start, { force: true, strict: true }), records: [] };
}

/** `force` leaves the checksums unchecked. The parser calls back before it returns. */
function parse(part: ArrayBuffer, options: FitParserOptions): FitMessages {
  let parsed: FitMessages | undefined;
  new FitParser(options).parse(part, (_error, result) => {
    parsed = result;
  });
  if (!parsed) {
    throw new FileProblem(PROBLEMS.damaged);
  }
  return parsed;
}
