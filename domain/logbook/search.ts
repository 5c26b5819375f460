import { dayOf } from '../calendar/days';
import { formatMonth } from '../calendar/format';
import { fold, foldedWords } from '../text/fold';
import { SESSION_TYPE_LABELS, type Session } from './session';

const MONTHS = Array.from({ length: 12 }, (_, month) =>
  fold(formatMonth(dayOf(new Date(2000, month)))),
);

/** These must begin a word, or "ice" would find every nice day. */
const SHORT_WORD = /^[a-z0-9]{1,3}$/;

/** An edit makes a new session object, so its words are never out of date. */
const wordsBySession = new WeakMap<Session, string>();

/**
 * The sessions whose type, workout, place, notes, month or year hold every
 * typed word, in the order given. With nothing typed, that is all of them.
 */
export function searchSessions<Item extends Session>(
  sessions: readonly Item[],
  text: string,
): readonly Item[] {
  const sought = foldedWords(text).map(word =>
    SHORT_WORD.test(word) ? ` ${word}` : word,
  );
  if (sought.length === 0) {
    return sessions.filter(session => session.notes.includes(text.trim()));
  }
  return sessions.filter(session => {
    const words = wordsOf(session);
    return sought.every(word => words.includes(word));
  });
}

function wordsOf(session: Session): string {
  let words = wordsBySession.get(session);
  if (words === undefined) {
    words = gatherWords(session);
    wordsBySession.set(session, words);
  }
  return words;
}

function gatherWords(session: Session): string {
  const { type, workoutTitle = '', placeName = '', notes } = session;
  const written = `${SESSION_TYPE_LABELS[type]} ${workoutTitle} ${placeName} ${notes}`;
  const date = new Date(session.startedAt);
  return ` ${foldedWords(written).join(' ')} ${MONTHS[date.getMonth()]} ${date.getFullYear()}`;
}
