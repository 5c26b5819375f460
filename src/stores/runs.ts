import { dayOf } from '../../domain/calendar/days';
import { cycleIdOf } from '../../domain/coach/plan/slots';
import { reopen } from '../../domain/coach/player/controls';
import { outcomeOf } from '../../domain/coach/player/outcome';
import type { Run } from '../../domain/coach/player/run';
import { readStored, storedIds, writeStored } from '../storage/stored';
import type { Account } from './account';
import { selectPlanOf } from './plan';

// A workout in progress is kept on this phone at every step, so a kill loses nothing.

export function keepRun(
  { storage }: Account,
  workoutId: string,
  run: Run | undefined,
): void {
  writeStored(storage, keyOf(workoutId), run);
}

export function reopenRun(
  account: Account,
  workoutId: string,
): Run | undefined {
  const run = readStored(account.storage, keyOf(workoutId));
  return run && !isLogged(account, workoutId, run)
    ? reopen(run, account.now())
    : undefined;
}

/** Of any cycle, since another phone may have ended the one that it began in. */
export function interruptedWorkoutId(account: Account): string | undefined {
  return storedIds(account.storage, 'run/').find(
    id => reopenRun(account, id) && isInItsCycle(account, id),
  );
}

/** A kill just after saving leaves the run behind. */
function isLogged({ records }: Account, workoutId: string, run: Run): boolean {
  const { startedAt } = outcomeOf(run);
  return records.lists
    .getState()
    .sessions.some(
      session =>
        session.workoutId === workoutId && session.startedAt === startedAt,
    );
}

function isInItsCycle({ records, now }: Account, workoutId: string): boolean {
  const cycle = records.find('cycles', cycleIdOf(workoutId));
  const plan =
    cycle && selectPlanOf(records.lists.getState(), cycle, dayOf(now()));
  return plan?.workouts.some(({ id }) => id === workoutId) ?? false;
}

function keyOf(workoutId: string): `run/${string}` {
  return `run/${workoutId}`;
}
