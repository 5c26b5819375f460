import { Inflate } from 'fflate';
import { sumBy } from '../../lists';
import { FileProblem, PROBLEMS } from '../problems';

const PIECE_BYTES = 16_384;
const NO_BYTES = new Uint8Array();

/** A file that is never in memory whole. */
export interface Source {
  name: string;
  size: number;
  /** The bytes in small pieces. `undefined` among them is only a chance to pause. */
  slice(start: number, end: number): Iterable<Uint8Array | undefined>;
}

export function sourceOf(
  { name, size }: Pick<Source, 'name' | 'size'>,
  read: (offset: number, length: number) => Uint8Array,
): Source {
  return {
    name,
    size,
    *slice(start, end) {
      const last = Math.min(end, size);
      for (let offset = start; offset < last; offset += PIECE_BYTES) {
        yield read(offset, Math.min(PIECE_BYTES, last - offset));
      }
    },
  };
}

export function sourceInMemory(name: string, bytes: Uint8Array): Source {
  return sourceOf({ name, size: bytes.length }, (offset, length) =>
    bytes.subarray(offset, offset + length),
  );
}

/** Deflated data can only be read forwards, so going back starts it again. */
export function inflated(packed: Source, size: number): Source {
  let pieces = inflatePieces(packed);
  let piece: Uint8Array = NO_BYTES;
  let pieceStart = 0;

  return {
    name: packed.name,
    size,
    *slice(start, end) {
      if (start < pieceStart) {
        pieces = inflatePieces(packed);
        piece = NO_BYTES;
        pieceStart = 0;
      }
      let offset = start;
      while (offset < Math.min(end, size)) {
        if (offset >= pieceStart + piece.length) {
          pieceStart += piece.length;
          piece = pieces.next().value;
        }
        const until = Math.min(end, offset + PIECE_BYTES);
        const wanted = piece.subarray(offset - pieceStart, until - pieceStart);
        offset += wanted.length;
        yield wanted.length > 0 ? wanted : undefined;
      }
    },
  };
}

/** Asking for more than the data holds means that its stated size was wrong. */
function* inflatePieces(packed: Source): Generator<Uint8Array, never> {
  const ready: Uint8Array[] = [];
  const inflate = new Inflate(piece => ready.push(piece));
  for (const piece of packed.slice(0, packed.size)) {
    if (piece) {
      inflate.push(piece);
    }
    yield* ready.length > 0 ? ready.splice(0) : [NO_BYTES];
  }
  inflate.push(NO_BYTES, true);
  yield* ready;
  throw new FileProblem(PROBLEMS.damaged);
}

export function joinPieces(pieces: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const whole = new Uint8Array(sumBy(pieces, piece => piece.length));
  let offset = 0;
  for (const piece of pieces) {
    whole.set(piece, offset);
    offset += piece.length;
  }
  return whole;
}
