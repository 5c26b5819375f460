import type { Plan } from '../../../domain/coach/plan/plan';
import { selectPlan, selectPlanOf } from '../../stores/plan';
import { useRecords } from '../account/useRecords';
import { useToday } from '../app/useToday';

/** The open cycle as it stands today. A visitor has none. */
export function usePlan(): Plan | undefined {
  const today = useToday();
  return useRecords(lists => selectPlan(lists, today));
}

export function usePlanOf(cycleId: string | undefined): Plan | undefined {
  const today = useToday();
  return useRecords(lists => {
    const cycle = lists.cycles.find(({ id }) => id === cycleId);
    return cycle && selectPlanOf(lists, cycle, today);
  });
}
