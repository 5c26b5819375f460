import type { Session } from '../../domain/logbook/session';
import {
  NO_OPTIONAL_DETAILS,
  type SessionDetails,
} from '../../domain/logbook/sessionDetails';
import { changedValues } from '../../domain/records/revise';
import type { Account } from './account';
import { forgetPlay } from './workouts';

/**
 * A new session and an edit alike. `opened` is the session as its form first showed
 * it, with the photos that it should have now. Only the details that differ from it
 * are saved, so what another phone changed meanwhile stays.
 */
export function saveSession(
  { records }: Account,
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
  const current = records.find('sessions', id) ?? submitted;
  const session = { ...current, ...changedValues(opened, submitted), photoIds };
  records.save('sessions', session);
  return session;
}

export function deleteSession(account: Account, session: Session): void {
  account.records.remove('sessions', session.id);
  forgetPlay(account, session.id);
}
