import type { Session } from '../../domain/logbook/session';
import type { SessionDetails } from '../../domain/logbook/sessionDetails';
import type { Account } from './account';
import { reopenWorkout } from './workouts';

/** A new session and an edit alike. A detail that was emptied is dropped. */
export function saveSession(
  { records }: Account,
  {
    id,
    photoIds,
    workoutId,
    workoutTitle,
  }: Omit<Session, keyof SessionDetails>,
  details: SessionDetails,
): void {
  records.save('sessions', {
    ...details,
    id,
    photoIds,
    workoutId,
    workoutTitle,
  });
}

export function deleteSession(account: Account, session: Session): void {
  account.records.remove('sessions', session.id);
  if (session.workoutId) {
    reopenWorkout(account, session.workoutId);
  }
}
