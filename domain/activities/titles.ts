import { MAX_TITLE_LENGTH } from '../logbook/session';

/** What receivers call a track that nobody named: "ACTIVE LOG #2", or its date. */
const AUTOMATIC = /^(active log|current track).*|^(track)?[\d\s:./#_TZ+-]*$/i;

export function cleanTitle(written = ''): string | undefined {
  const title = written.replace(/\s+/g, ' ').trim().normalize();
  return AUTOMATIC.test(title) ? undefined : cutTo(title, MAX_TITLE_LENGTH);
}

/** Never through the middle of an emoji. */
export function cutTo(text: string, length: number): string {
  return text
    .slice(0, length)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();
}
