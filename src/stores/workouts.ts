import { toRecord } from '../../domain/coach/plan/plan';
import type { Outcome } from '../../domain/coach/player/outcome';
import type { Workout } from '../../domain/coach/workouts/workout';
import type { Account } from './account';
import { adaptCycle } from './cycles';
import { selectOpenCycle } from './plan';

/** Logs the session, marks the workout done, and adapts the plan to the effort. */
export function finishWorkout(
  account: Account,
  workout: Workout,
  { exercises, startedAt, durationMin }: Outcome,
  rpe: number,
): void {
  // The session takes the workout's id, so that two phones make one session.
  account.records.save('sessions', {
    id: workout.id,
    type: 'training',
    startedAt,
    durationMin,
    rpe,
    notes: '',
    photoIds: [],
    workoutId: workout.id,
    workoutTitle: workout.title,
  });
  account.records.save('workouts', {
    ...toRecord(workout),
    state: 'done',
    exercises,
    sessionId: workout.id,
    // The rating may come much later, even the next morning.
    finishedAt: Math.min(account.now(), startedAt + durationMin * 60_000),
    rpe,
  });
  adaptCycle(account);
}

export function skipWorkouts({ records }: Account, workouts: Workout[]): void {
  for (const workout of workouts) {
    records.save('workouts', {
      ...toRecord(workout),
      state: 'skipped',
    });
  }
}

/** Makes a workout planned again, while its cycle is open. Changes of intensity stand. */
export function reopenWorkout({ records }: Account, workoutId: string): void {
  const lists = records.lists.getState();
  const workout = lists.workouts.find(({ id }) => id === workoutId);
  if (workout && workout.cycleId === selectOpenCycle(lists)?.id) {
    records.save('workouts', { ...toRecord(workout), state: 'planned' });
  }
}
