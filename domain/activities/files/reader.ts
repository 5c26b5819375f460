import { Gunzip, strFromU8 } from 'fflate';
import type { FormatReader } from '../activity';
import { fitReader } from '../formats/fit';
import { xmlReader } from '../formats/xml';
import { joinPieces } from './source';

/** Enough for an XML declaration. */
const HEAD_BYTES = 256;

/** Reads a GPX, TCX or FIT file, gzipped or not. Its first bytes tell which. */
export function fileReader(): FormatReader {
  return chosenByHead(head =>
    head[0] === 0x1f && head[1] === 0x8b ? gzipReader() : plainReader(head),
  );
}

function plainReader(head: Uint8Array): FormatReader {
  return strFromU8(head.subarray(8, 12), true) === '.FIT'
    ? fitReader()
    : xmlReader(head);
}

function gzipReader(): FormatReader {
  const inner = chosenByHead(plainReader);
  const gunzip = new Gunzip(piece => inner.write(piece));
  return {
    write: piece => gunzip.push(piece),
    end() {
      gunzip.push(new Uint8Array(), true);
      return inner.end();
    },
  };
}

function chosenByHead(
  choose: (head: Uint8Array) => FormatReader,
): FormatReader {
  let head = new Uint8Array();
  let chosen: FormatReader | undefined;

  function begin(): FormatReader {
    const reader = choose(head.subarray(0, HEAD_BYTES));
    reader.write(head);
    return reader;
  }

  return {
    write(piece) {
      if (chosen) {
        chosen.write(piece);
        return;
      }
      head = joinPieces([head, piece]);
      if (head.length >= HEAD_BYTES) {
        chosen = begin();
      }
    },
    end: () => (chosen ?? begin()).end(),
  };
}
