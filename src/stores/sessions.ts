import { overlap } from '../../domain/activities/sameOuting';
import { buildsOn, timeOnFoot } from '../../domain/coach/road/outings';
import type { Session } from '../../domain/logbook/session';
import {
  NO_OPTIONAL_DETAILS,
  type SessionDetails,
} from '../../domain/logbook/sessionDetails';
import { mergeRulesOf } from '../../domain/records/mergeRules';
import { changedValues } from '../../domain/records/revise';
import type { Account } from './account';
import { forgetPlay } from './workouts';

/**
 * A new session and an edit alike. `opened` is the session as its form first showed
 * it, with the photos that it should have now. Only the details that differ from it
 * are saved, so what another phone changed meanwhile stays.
 */
export function saveSession(
  account: Account,
  opened: Partial<Session> & Pick<Session, 'id' | 'photoIds'>,
  details: SessionDetails,
): Session {
  const { id, photoIds } = opened;
  const submitted = {
    ...opened,
    ...NO_OPTIONAL_DETAILS,
    ...details,
    id,
    photoIds,
  };
  const current = heldNow(account, opened);
  const session = current
    ? {
        ...current,
        ...changedValues(opened, submitted, mergeRulesOf('sessions')),
        photoIds:
          current.id === id ? photoIds : [...current.photoIds, ...photoIds],
      }
    : submitted;
  account.records.save('sessions', session);
  return session;
}

/** The session as it is now or, if it was withdrawn as a duplicate, the one that was kept. */
export function heldNow(
  { records }: Account,
  { id, recording }: Pick<Session, 'id' | 'recording'>,
): Session | undefined {
  return (
    records.find('sessions', id) ??
    (recording &&
      records.lists
        .getState()
        .sessions.find(
          other => other.recording && overlap(recording, other.recording),
        ))
  );
}

export function deleteSession(account: Account, session: Session): void {
  account.records.remove('sessions', session.id);
  forgetPlay(account, session.id);
}

/** A session as it competes for a best. A played run or walk has only its time on foot. */
export function asContender({ records }: Account, session: Session): Session {
  const play =
    session.workoutId &&
    buildsOn('walk', session) &&
    records.find('workouts', session.id);
  return play
    ? { ...session, durationMin: Math.round(timeOnFoot(session, play)) }
    : session;
}
