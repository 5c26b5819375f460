import type { ExerciseId } from '../../domain/coach/workouts/library';
import type { BodyArea } from '../../domain/coach/workouts/preferences';
import type { Account } from './account';
import { selectProfile, updateProfile } from './profile';
import type { RecordLists } from './records';

const NO_AREAS: BodyArea[] = [];

export function selectGoEasyOn(lists: RecordLists): BodyArea[] {
  return selectProfile(lists)?.goEasyOn ?? NO_AREAS;
}

/** Swapping an exercise for itself ends its swap. */
export function swapFromNowOn(
  account: Account,
  id: ExerciseId,
  to: ExerciseId,
): void {
  const swaps =
    selectProfile(account.records.lists.getState())?.standingSwaps ?? [];
  const others = swaps.filter(swap => swap.id !== id);
  updateProfile(account, {
    standingSwaps: id === to ? others : [...others, { id, to }],
  });
}
