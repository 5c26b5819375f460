import { asPlannedBefore } from '../../domain/coach/plan/counting';
import {
  recordsOfPlay,
  toPlayRecord,
  toSkipRecord,
} from '../../domain/coach/plan/finished';
import { workoutIdOf } from '../../domain/coach/plan/slots';
import type { Outcome } from '../../domain/coach/player/outcome';
import type { Workout } from '../../domain/coach/workouts/workout';
import type { Account } from './account';
import { adaptCycle } from './cycles';
import { currentPlan, nextStamp, selectOpenCycle } from './plan';

/** Logs a play as a session of its own, which makes the workout done and adapts the plan. */
export function finishWorkout(
  account: Account,
  workout: Workout,
  outcome: Outcome,
  rpe: number,
): void {
  const { record, session } = recordsOfPlay(
    workout,
    outcome,
    rpe,
    nextStamp(account),
  );
  account.records.save('workouts', record);
  account.records.save('sessions', session);
  // The background keeper waits for a pull that is half done. The member should not.
  adaptCycle(account);
}

/** Counts a logged session as a workout of the open cycle. */
export function countSession(
  account: Account,
  sessionId: string,
  workoutId: string,
): void {
  const { records } = account;
  const plan = currentPlan(account);
  const session = records.find('sessions', sessionId);
  const workout = plan && asPlannedBefore(plan, sessionId, workoutId);
  if (session && workout) {
    const stamp = { ...nextStamp(account), id: sessionId };
    records.save(
      'workouts',
      toPlayRecord({ ...workout, isCounted: true }, stamp),
    );
    records.save('sessions', { ...session, workoutId });
  }
}

/** The session stays in the logbook, and its workout is planned again. */
export function uncountSession(account: Account, sessionId: string): void {
  const session = account.records.find('sessions', sessionId);
  if (session) {
    account.records.save('sessions', { ...session, workoutId: undefined });
    forgetPlay(account, sessionId);
  }
}

/** Drops what was planned and done in a session, unless an ended cycle keeps it. */
export function forgetPlay({ records }: Account, sessionId: string): void {
  const play = records.find('workouts', sessionId);
  if (play && play.cycleId === selectOpenCycle(records.lists.getState())?.id) {
    records.remove('workouts', sessionId);
  }
}

export function skipWorkouts({ records }: Account, workouts: Workout[]): void {
  records.save('workouts', ...workouts.map(toSkipRecord));
}

/** Puts a skipped workout back in the plan. */
export function reopenWorkout({ records }: Account, workoutId: string): void {
  for (const record of records.lists.getState().workouts) {
    if (record.state === 'skipped' && workoutIdOf(record) === workoutId) {
      records.remove('workouts', record.id);
    }
  }
}
