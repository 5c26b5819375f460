import type { Plan } from '../../../domain/coach/plan/plan';
import { selectPlan, selectPlanOf } from '../../stores/plan';
import { useRecords } from '../account/useRecords';
import { useToday } from '../app/useToday';

// A selector runs inside every save. The plan is read while rendering, so no save waits for it.

/** The open cycle as it stands today. A visitor has none. */
export function usePlan(): Plan | undefined {
  return selectPlan(
    useRecords(all => all),
    useToday(),
  );
}

export function usePlanOf(cycleId: string | undefined): Plan | undefined {
  const today = useToday();
  const lists = useRecords(all => all);
  const cycle = lists.cycles.find(({ id }) => id === cycleId);
  return cycle && selectPlanOf(lists, cycle, today);
}
