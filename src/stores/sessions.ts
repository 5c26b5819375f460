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

  // The plan reads a workout's own rating, so a correction has to reach it.
  const { workouts } = records.lists.getState();
  const workout = workouts.find(({ sessionId }) => sessionId === id);
  if (workout && workout.rpe !== details.rpe) {
    records.save('workouts', { ...workout, rpe: details.rpe });
  }
}

export function deleteSession(account: Account, session: Session): void {
  account.records.remove('sessions', session.id);
  if (session.workoutId) {
    reopenWorkout(account, session.workoutId);
  }
}
