import { useMemo } from 'react';
import { startOfDay } from '../../../domain/calendar/days';
import type { Cycle, TrainingWeek } from '../../../domain/coach/plan/cycle';
import { nextCycle } from '../../stores/cycles';
import { useAccount } from '../account/useAccount';
import { useRecords } from '../account/useRecords';
import { useStoredValue } from '../app/useStoredValue';
import { useToday } from '../app/useToday';

/** The cycle that "Build my cycle" would build, and a way to choose its days and equipment. */
export function useNextCycle(): [
  Cycle | undefined,
  (choice: Partial<TrainingWeek>) => void,
] {
  const { storage } = useAccount();
  const today = useToday();
  const lists = useRecords(all => all);
  const [chosen, setChosen] = useStoredValue(storage, 'plan/nextWeek');
  const cycle = useMemo(
    () => nextCycle(lists, { id: 'next', at: startOfDay(today) }, chosen),
    [lists, today, chosen],
  );
  return [cycle, choice => setChosen({ ...chosen, ...choice })];
}
