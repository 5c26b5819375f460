import type { Instant } from '../../calendar/days';
import type { FileContents } from '../activity';

/** Hears a document's elements, without their prefixes, as the parser meets them. */
export interface XmlFormat {
  open(name: string, attributes: () => Record<string, string>): void;
  close(name: string, parent: string, text: string): void;
  contents(): FileContents;
}

const UTC_OFFSET = /([+-])(\d\d):?(\d\d)$/;

/** NaN if there is none. Some apps write their own language's decimal comma. */
export function readDecimal(text = ''): number {
  return parseFloat(text.includes(',') ? text.replace(',', '.') : text);
}

/** NaN if there is none. In both formats, a time without a zone is in UTC. */
export function readTime(text = ''): Instant {
  if (text[10] === 'T' && text[text.length - 1] === 'Z') {
    return Date.parse(text);
  }
  const time = text.trim();
  const hasZone = time.endsWith('Z') || UTC_OFFSET.test(time);
  return Date.parse((hasZone ? time : `${time}Z`).replace(' ', 'T'));
}

/** In minutes, if the time is written in the zone where it happened. */
export function readUtcOffset(text: string): number | undefined {
  const [, sign, hours, minutes] = UTC_OFFSET.exec(text.trim()) ?? [];
  return sign
    ? Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes))
    : undefined;
}
