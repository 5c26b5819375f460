import { dayOf, yearOf, type Day } from '../../domain/calendar/days';
import { isOpen, type Cycle } from '../../domain/coach/plan/cycle';
import { readPlan, type Plan } from '../../domain/coach/plan/plan';
import type { Condition } from '../../domain/coach/workouts/athlete';
import { maxBy } from '../../domain/lists';
import type { Account } from './account';
import { selectHasAdvisory, selectProfile } from './profile';
import type { RecordLists } from './records';

/** The cycle that is active or paused. If two phones each started one, the newer. */
export function selectOpenCycle(lists: RecordLists): Cycle | undefined {
  return maxBy(lists.cycles.filter(isOpen), cycle => cycle.createdAt);
}

export function selectCondition(lists: RecordLists, today: Day): Condition {
  const thisYear = yearOf(today);
  return {
    age: thisYear - (selectProfile(lists)?.birthYear ?? thisYear),
    hasAdvisory: selectHasAdvisory(lists),
  };
}

export function currentPlan({ records, now }: Account): Plan | undefined {
  const lists = records.lists.getState();
  const cycle = selectOpenCycle(lists);
  const today = dayOf(now());
  return (
    cycle &&
    readPlan(cycle, lists.workouts, selectCondition(lists, today), today)
  );
}
