import { useEffect } from 'react';
import { reconcileCycles } from '../../stores/cycles';
import { useAccount } from '../account/useAccount';
import { useRecords } from '../account/useRecords';

/** Reconciles whenever cycles or workouts change, as when another phone's arrive. */
export function useReconciledCycles(): void {
  const account = useAccount();
  const cycles = useRecords(lists => lists.cycles);
  const workouts = useRecords(lists => lists.workouts);

  useEffect(() => reconcileCycles(account), [account, cycles, workouts]);
}
