import {
  getBOMEncoding,
  isomorphicDecode,
  TextDecoder,
} from '@exodus/bytes/encoding-lite.js';
import { decode, Parser } from 'saxen';
import type { FormatReader } from '../activity';
import { checkSize, FileProblem, MAX_XML_MB, PROBLEMS } from '../problems';
import { gpxFormat } from './gpx';
import { tcxFormat } from './tcx';
import type { XmlFormat } from './xmlValues';

/** The parser reads unfinished text again with each piece, so it needs a limit. */
const MOST_BYTES_BETWEEN_TAGS = 2_000_000;

/** A declaration that can be read as ASCII is wrong if it says UTF-16. */
const DECLARED_ENCODING = /^\s*<\?xml[^>]*encoding\s*=\s*["'](?!utf)([\w-]+)/i;

/** Reads GPX or TCX, as the root element says. */
export function xmlReader(head: Uint8Array): FormatReader {
  const decoder = new TextDecoder(
    getBOMEncoding(head) ?? DECLARED_ENCODING.exec(isomorphicDecode(head))?.[1],
  );
  if (!decoder.decode(head).trimStart().startsWith('<')) {
    throw new FileProblem(
      head.length > 0 ? PROBLEMS.unknownKind : PROBLEMS.damaged,
    );
  }
  const path: string[] = [];
  let format: XmlFormat | undefined;
  let text = '';
  let bytesRead = 0;
  let bytesAtLastTag = 0;

  const parser = new Parser()
    .on('openTag', (prefixed, attributes) => {
      const name = prefixed.slice(prefixed.indexOf(':') + 1);
      format ??= formatOf(name);
      format.open(name, attributes);
      path.push(name);
      text = '';
      bytesAtLastTag = bytesRead;
    })
    .on('text', more => {
      text += more.includes('&') ? decodeEntities(more) : more;
    })
    .on('cdata', more => {
      text += more;
    })
    .on('closeTag', () => {
      format?.close(path.pop() ?? '', path[path.length - 1] ?? '', text);
      text = '';
    });

  return {
    write(piece) {
      bytesRead += piece.length;
      checkSize(bytesRead, MAX_XML_MB);
      parser.write(decoder.decode(piece, { stream: true }));
      if (bytesRead - bytesAtLastTag > MOST_BYTES_BETWEEN_TAGS) {
        throw new FileProblem(PROBLEMS.damaged);
      }
    },
    *end() {
      parser.end();
      if (!format) {
        throw new FileProblem(PROBLEMS.damaged);
      }
      return format.contents();
    },
  };
}

function formatOf(root: string): XmlFormat {
  if (root === 'gpx') {
    return gpxFormat();
  }
  if (root === 'TrainingCenterDatabase') {
    return tcxFormat();
  }
  throw new FileProblem(PROBLEMS.unknownKind);
}

/** saxen's own `decode` garbles an emoji that is written as a number. */
function decodeEntities(text: string): string {
  return text.replace(
    /&(?:#(x[\da-f]+|\d+)|\w+);/gi,
    (entity, code?: string) =>
      code ? String.fromCodePoint(Number(`0${code}`)) : decode(entity),
  );
}
