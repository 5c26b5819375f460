import { matcherFor, searchable, searchableLabel } from '../text/matching';
import { plainName } from '../text/spellings';
import { formatGrade, GRADE_SCALES } from '../units/grades';
import { wallClockOf } from './localTime';
import { sportOf, type Session } from './session';
import { MONTHS, readTypedDay, type TypedDay } from './typedDay';

/** An edit makes a new session object, so its words are never out of date. */
const wordsBySession = new WeakMap<Session, string>();

/**
 * The sessions that hold every typed word, or that began on the typed day and
 * hold the other words, in the order given. With nothing typed, that is all.
 */
export function searchSessions<Item extends Session>(
  sessions: readonly Item[],
  text: string,
): readonly Item[] {
  if (text.trim() === '') {
    return sessions;
  }
  const day = readTypedDay(text);
  if (!day) {
    return withWords(sessions, text);
  }
  const onDay = sessions.filter(session => beganOn(session, day));
  return plainName(day.otherText) ? withWords(onDay, day.otherText) : onDay;
}

function withWords<Item extends Session>(
  sessions: readonly Item[],
  text: string,
): Item[] {
  const matches = matcherFor(text, { isInsideWords: true });
  return sessions.filter(session => matches(wordsOf(session)));
}

function beganOn(session: Session, { date, month }: TypedDay): boolean {
  const start = new Date(wallClockOf(session));
  return start.getUTCDate() === date && start.getUTCMonth() === month;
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
  const { title, workoutTitle, placeName, hardestGrade, notes } = session;
  const start = new Date(wallClockOf(session));
  const grades = hardestGrade
    ? GRADE_SCALES.map(scale =>
        searchableLabel(formatGrade(hardestGrade, scale)),
      ).join('')
    : '';
  return (
    searchableLabel(sportOf(session)) +
    searchableLabel(workoutTitle) +
    searchableLabel(placeName) +
    searchableLabel(MONTHS[start.getUTCMonth()]) +
    searchableLabel(String(start.getUTCFullYear())) +
    grades +
    searchable(title) +
    searchable(notes)
  );
}
