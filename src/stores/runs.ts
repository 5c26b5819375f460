import { reopen } from '../../domain/coach/player/controls';
import type { Run } from '../../domain/coach/player/run';
import { readStored, writeStored } from '../storage/stored';
import type { Account } from './account';
import { currentPlan } from './plan';

// A workout in progress is kept on this phone at every step, so a kill loses nothing.

export function keepRun(
  { storage }: Account,
  workoutId: string,
  run: Run | undefined,
): void {
  writeStored(storage, keyOf(workoutId), run);
}

export function reopenRun(
  { storage, now }: Account,
  workoutId: string,
): Run | undefined {
  const run = readStored(storage, keyOf(workoutId));
  return run && reopen(run, now());
}

export function interruptedWorkoutId(account: Account): string | undefined {
  return currentPlan(account)?.workouts.find(({ id }) =>
    account.storage.getString(keyOf(id)),
  )?.id;
}

function keyOf(workoutId: string): `run/${string}` {
  return `run/${workoutId}`;
}
