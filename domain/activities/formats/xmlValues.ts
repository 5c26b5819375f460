import { millisecondsInMinute } from 'date-fns/constants';
import type { Instant } from '../../calendar/days';
import type { FileContents } from '../activity';

/** Hears a document's elements, without their prefixes, as the parser meets them. */
export interface XmlFormat {
  open(name: string, attributes: () => Record<string, string>): void;
  close(name: string, parent: string, text: string): void;
  contents(): FileContents;
}

/** "2026-06-14T08:00:00+02:00", also with a space for the T, and a shorter zone or none. */
const TIME = /^\s*([\d-]+)[T ]([\d:.]+) ?(?:Z|UTC|([+-])(\d\d):?(\d\d)?)?\s*$/i;

/** NaN if there is none. Some apps write their own language's decimal comma. */
export function readDecimal(text = ''): number {
  return parseFloat(text.includes(',') ? text.replace(',', '.') : text);
}

/** NaN if there is none. In both formats, a time without a zone is in UTC. */
export function readTime(text = ''): Instant {
  if (text[10] === 'T' && text[text.length - 1] === 'Z') {
    return Date.parse(text);
  }
  const [, day, clock] = TIME.exec(text) ?? [];
  const offsetMs = (readUtcOffset(text) ?? 0) * millisecondsInMinute;
  return day ? Date.parse(`${day}T${clock}Z`) - offsetMs : NaN;
}

/** In minutes, if the time is written in the zone where it happened. */
export function readUtcOffset(text: string): number | undefined {
  const [sign, hours, minutes = 0] = TIME.exec(text)?.slice(3) ?? [];
  return sign
    ? Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes))
    : undefined;
}
