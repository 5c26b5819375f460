import FitParser, {
  type FitParserOptions,
  type ParsedFit,
} from 'fit-file-parser';
import { joinPieces } from '../files/source';
import { FileProblem, PROBLEMS } from '../problems';

const DATA_SIZE_AT = 4;
const CHECKSUM_BYTES = 2;
/** ".FIT", eight bytes into every header. */
const MARK = { at: 8, value: 0x5449462e, end: 12 };

/** One file may be several FIT files in a row. */
export function decodeFit(file: ArrayBuffer): ParsedFit[] {
  const view = new DataView(file);
  const parts: ParsedFit[] = [];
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
        ? parse(part, { force: false })
        : totalsOfShortFile(part),
    );
    start = end;
  }
  if (start > file.byteLength && !parts.some(part => part.sessions?.length)) {
    throw new FileProblem(PROBLEMS.damaged);
  }
  return parts;
}

/**
 * Strava's app has written files that lack some bytes of their track. The totals
 * before the gap are sound. The track is dropped, as it shows only part of the way.
 */
function totalsOfShortFile(part: ArrayBuffer): ParsedFit {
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
function totalsBefore(part: ArrayBuffer, end: number): ParsedFit {
  const start = joinPieces([
    new Uint8Array(part, 0, end),
    new Uint8Array(CHECKSUM_BYTES),
  ]).buffer;
  const view = new DataView(start);
  view.setUint32(DATA_SIZE_AT, end - view.getUint8(0), true);
  return { ...parse(start, { force: true, strict: true }), records: [] };
}

/** `force` leaves the checksums unchecked. The parser calls back before it returns. */
function parse(part: ArrayBuffer, options: FitParserOptions): ParsedFit {
  let parsed: ParsedFit | undefined;
  new FitParser(options).parse(part, (_error, result) => {
    parsed = result;
  });
  if (!parsed) {
    throw new FileProblem(PROBLEMS.damaged);
  }
  return parsed;
}
