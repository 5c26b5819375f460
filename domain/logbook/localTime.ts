import { millisecondsInMinute } from 'date-fns/constants';
import { utcDayOf, type Day, type Instant } from '../calendar/days';
import type { Session } from './session';

type Start = Pick<Session, 'startedAt' | 'utcOffsetMin'>;

/** How far this phone's clock is ahead of UTC at a moment: 345 in Kathmandu. */
export function utcOffsetAt(instant: Instant): number {
  return 0 - new Date(instant).getTimezoneOffset();
}

/** What the clock showed where the session began, as if that were a UTC time. */
export function wallClockOf({ startedAt, utcOffsetMin }: Start): number {
  return (
    startedAt + (utcOffsetMin ?? utcOffsetAt(startedAt)) * millisecondsInMinute
  );
}

/** The day on which the session began, where it happened. */
export function sessionDay(session: Start): Day {
  return utcDayOf(wallClockOf(session));
}

/** "08:10", where it happened. */
export function sessionTime(session: Start): string {
  return new Date(wallClockOf(session)).toISOString().slice(11, 16);
}

/** The moment at which this phone's clock reads what the session's did. Pickers need it. */
export function onPhoneClock(session: Start): Instant {
  const wallClock = wallClockOf(session);
  const nearly =
    wallClock - utcOffsetAt(session.startedAt) * millisecondsInMinute;
  return wallClock - utcOffsetAt(nearly) * millisecondsInMinute;
}

/** The start after a picker gave another. A session from another time zone stays in it. */
export function moveStart(session: Start, picked: Instant): Required<Start> {
  const offsetHere = utcOffsetAt(session.startedAt);
  const { utcOffsetMin: offsetThere = offsetHere } = session;
  const utcOffsetMin =
    offsetThere === offsetHere ? utcOffsetAt(picked) : offsetThere;
  return {
    startedAt:
      wallClockOf({ startedAt: picked }) - utcOffsetMin * millisecondsInMinute,
    utcOffsetMin,
  };
}
