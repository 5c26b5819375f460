import { joinPieces } from '../files/source';

const SLICE_BYTES = 32_768;
export const DATA_SIZE_AT = 4;
export const CHECKSUM_BYTES = 2;

/** A message's first byte is one of these forms, plus the number of its kind. */
const FORMS = { data: 0x00, definition: 0x40, developersDefinition: 0x60 };
const KINDS = 16;
const FIELD_COUNT_AT = 5;
const BYTES_PER_FIELD = 3;
const TIMESTAMP_FIELD = 253;

/** A message that gives the layout of the later messages of its kind. */
interface Definition {
  bytes: Uint8Array;
  messageSize: number;
  hasTimestamp: boolean;
}

/**
 * Cuts a FIT file into small ones, because the library reads a file in one go. Each
 * repeats the definitions in force, and begins with a message that has a full time.
 */
export function* slicesOf(file: Uint8Array): Generator<ArrayBuffer, void> {
  const header = file.subarray(0, file[0]);
  const end = file.length - CHECKSUM_BYTES;
  const definitions = new Map<number, Definition>();
  let repeated: Uint8Array[] = [];
  let start = header.length;
  let at = start;

  while (at < end) {
    const first = file[at] ?? 0;
    const kind = first % KINDS;
    const form = first - kind;
    const definition = definitions.get(kind);
    if (form === FORMS.definition || form === FORMS.developersDefinition) {
      const next = definitionAt(file, at, form === FORMS.developersDefinition);
      definitions.set(kind, next);
      at += next.bytes.length;
    } else if (form !== FORMS.data || !definition) {
      break;
    } else if (definition.hasTimestamp && at - start >= SLICE_BYTES) {
      yield asFitFile([header, ...repeated, file.subarray(start, at)]);
      repeated = [...definitions.values()].map(({ bytes }) => bytes);
      start = at;
    } else {
      at += definition.messageSize;
    }
  }
  // Whatever could not be followed is left to the library, uncut.
  yield asFitFile([header, ...repeated, file.subarray(start, end)]);
}

/** The pieces begin with a header. The checksum is left empty. */
export function asFitFile(pieces: Uint8Array[]): ArrayBuffer {
  const { buffer } = joinPieces([...pieces, new Uint8Array(CHECKSUM_BYTES)]);
  const view = new DataView(buffer);
  view.setUint32(
    DATA_SIZE_AT,
    buffer.byteLength - view.getUint8(0) - CHECKSUM_BYTES,
    true,
  );
  return buffer;
}

function definitionAt(
  file: Uint8Array,
  start: number,
  hasDeveloperFields: boolean,
): Definition {
  const own = fieldsAt(file, start + FIELD_COUNT_AT);
  const added = hasDeveloperFields ? fieldsAt(file, own.end) : undefined;
  return {
    bytes: file.subarray(start, (added ?? own).end),
    messageSize: 1 + own.size + (added?.size ?? 0),
    hasTimestamp: own.numbers.includes(TIMESTAMP_FIELD),
  };
}

/** A count, and then each field's number, size and type. */
function fieldsAt(
  file: Uint8Array,
  start: number,
): { numbers: number[]; size: number; end: number } {
  const end = start + 1 + (file[start] ?? 0) * BYTES_PER_FIELD;
  const numbers: number[] = [];
  let size = 0;
  for (let at = start + 1; at < end; at += BYTES_PER_FIELD) {
    numbers.push(file[at] ?? 0);
    size += file[at + 1] ?? 0;
  }
  return { numbers, size, end };
}
