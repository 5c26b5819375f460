import { strFromU8 } from 'fflate';
import { sortBy } from '../../lists';
import { FileProblem, MAX_ARCHIVE_FILES, PROBLEMS } from '../problems';
import { inflated, joinPieces, type Source } from './source';

// fflate's own ZIP stream guesses where a file ends, and an archive inside another,
// as in Garmin's export, misleads it. So the files are found here, from the list at
// the archive's end. The offsets are those of PKWARE's APPNOTE, section 4.3.

const MARKS = {
  file: 0x04034b50,
  listed: 0x02014b50,
  end: 0x06054b50,
  end64: 0x06064b50,
};
const SIZES = { file: 30, listed: 46, end: 22, end64: 76 };
const LONGEST_TAIL = SIZES.end64 + SIZES.end + 0xffff;
const LONGEST_LISTING = 1000;
const SEE_ZIP64 = 0xffffffff;
const ZIP64_FIELD = 1;
const STORED = 0;

export interface ZipEntry {
  path: string;
  offset: number;
  packedSize: number;
  size: number;
  isStored: boolean;
  isLocked: boolean;
}

/** Work that yields whenever its caller may pause, and then returns its result. */
type Pausing<Result> = Generator<undefined, Result>;

/** By its first bytes, since a download can lose its name. */
export function* isZip(source: Source): Pausing<boolean> {
  const head = yield* viewOf(source, 0, 2);
  return strFromU8(new Uint8Array(head.buffer), true) === 'PK';
}

/** In the order in which they are stored. */
export function* listZip(zip: Source): Pausing<ZipEntry[]> {
  const tail = yield* viewOf(
    zip,
    Math.max(0, zip.size - LONGEST_TAIL),
    LONGEST_TAIL,
  );
  const { count, start } = findList(tail);
  if (count > MAX_ARCHIVE_FILES) {
    throw new FileProblem(PROBLEMS.tooManyFiles);
  }

  const list = yield* viewOf(zip, start, count * LONGEST_LISTING);
  const entries: ZipEntry[] = [];
  for (let at = 0; entries.length < count;) {
    expectMark(list, at, MARKS.listed);
    const name = new Uint8Array(
      list.buffer,
      at + SIZES.listed,
      list.getUint16(at + 28, true),
    );
    const extra = new DataView(
      list.buffer,
      name.byteOffset + name.length,
      list.getUint16(at + 30, true),
    );
    const large = zip64Numbers(extra);
    const [size = 0, packedSize = 0, offset = 0] = [24, 20, 42]
      .map(field => list.getUint32(at + field, true))
      .map(value => (value === SEE_ZIP64 ? large.shift() : value));
    entries.push({
      path: strFromU8(name),
      offset,
      packedSize,
      size,
      isStored: list.getUint16(at + 10, true) === STORED,
      isLocked: list.getUint16(at + 8, true) % 2 === 1,
    });
    at = extra.byteOffset + extra.byteLength + list.getUint16(at + 32, true);
  }
  return sortBy(entries, entry => entry.offset);
}

export function zipEntrySource(zip: Source, entry: ZipEntry): Source {
  let dataStart: number | undefined;
  const packed: Source = {
    name: entry.path.replace(/.*[/\\]/, ''),
    size: entry.packedSize,
    *slice(start, end) {
      if (entry.isLocked) {
        throw new FileProblem(PROBLEMS.locked);
      }
      dataStart ??= yield* findData(zip, entry);
      yield* zip.slice(
        dataStart + start,
        dataStart + Math.min(end, entry.packedSize),
      );
    },
  };
  return entry.isStored ? packed : inflated(packed, entry.size);
}

function* findData(zip: Source, { offset }: ZipEntry): Pausing<number> {
  const header = yield* viewOf(zip, offset, SIZES.file);
  expectMark(header, 0, MARKS.file);
  return (
    offset +
    SIZES.file +
    header.getUint16(26, true) +
    header.getUint16(28, true)
  );
}

function findList(tail: DataView): { count: number; start: number } {
  let end = tail.byteLength - SIZES.end;
  while (end > 0 && tail.getUint32(end, true) !== MARKS.end) {
    end -= 1;
  }
  expectMark(tail, end, MARKS.end);
  const end64 = end - SIZES.end64;
  return end64 >= 0 && tail.getUint32(end64, true) === MARKS.end64
    ? { count: uint64(tail, end64 + 32), start: uint64(tail, end64 + 48) }
    : {
        count: tail.getUint16(end + 10, true),
        start: tail.getUint32(end + 16, true),
      };
}

/** The sizes and the offset that were too large for their usual places. */
function zip64Numbers(extra: DataView): number[] {
  for (let at = 0; at + 4 <= extra.byteLength;) {
    const length = extra.getUint16(at + 2, true);
    if (extra.getUint16(at, true) === ZIP64_FIELD) {
      return Array.from({ length: length / 8 }, (_, index) =>
        uint64(extra, at + 4 + index * 8),
      );
    }
    at += 4 + length;
  }
  return [];
}

function* viewOf(
  zip: Source,
  start: number,
  length: number,
): Pausing<DataView> {
  const pieces: Uint8Array[] = [];
  for (const piece of zip.slice(start, start + length)) {
    if (piece) {
      pieces.push(piece);
    }
    yield;
  }
  return new DataView(joinPieces(pieces).buffer);
}

function expectMark(view: DataView, at: number, mark: number): void {
  if (view.getUint32(at, true) !== mark) {
    throw new FileProblem(PROBLEMS.damaged);
  }
}

function uint64(view: DataView, at: number): number {
  return view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;
}
