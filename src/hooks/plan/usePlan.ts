import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { readPlan, type Plan } from '../../../domain/coach/plan/plan';
import { selectCondition, selectOpenCycle } from '../../stores/plan';
import { useRecords } from '../account/useRecords';
import { useToday } from '../app/useToday';

/** The open cycle as it stands today. A visitor has none. */
export function usePlan(): Plan | undefined {
  return usePlanOf(useRecords(selectOpenCycle)?.id);
}

export function usePlanOf(cycleId: string | undefined): Plan | undefined {
  const cycle = useRecords(lists =>
    lists.cycles.find(({ id }) => id === cycleId),
  );
  const today = useToday();
  const workouts = useRecords(lists => lists.workouts);
  const condition = useRecords(
    useShallow(lists => selectCondition(lists, today)),
  );

  return useMemo(
    () => cycle && readPlan(cycle, workouts, condition, today),
    [cycle, workouts, condition, today],
  );
}
