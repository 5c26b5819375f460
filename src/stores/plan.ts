import { shallow } from 'zustand/vanilla/shallow';
import { dayOf, type Day } from '../../domain/calendar/days';
import { openCycleOf, type Cycle } from '../../domain/coach/plan/cycle';
import { readPlan, type Plan } from '../../domain/coach/plan/plan';
import { turnAfter, type Stamp } from '../../domain/coach/plan/turns';
import { conditionOf } from '../../domain/profile/condition';
import type { Account } from './account';
import { selectLatestHealthCheck, selectProfile } from './profile';
import type { RecordLists } from './records';

const lastRead = new WeakMap<Cycle, { sources: unknown[]; plan: Plan }>();

export function selectOpenCycle(lists: RecordLists): Cycle | undefined {
  return openCycleOf(lists.cycles);
}

/** Every caller gets the same plan, until something that it is read from changes. */
export function selectPlanOf(
  lists: RecordLists,
  cycle: Cycle,
  today: Day,
): Plan {
  const profile = selectProfile(lists);
  const healthCheck = selectLatestHealthCheck(lists);
  const sources = [lists.workouts, lists.sessions, profile, healthCheck, today];
  const last = lastRead.get(cycle);
  if (last && shallow(last.sources, sources)) {
    return last.plan;
  }
  const condition = conditionOf(profile, healthCheck, today);
  const plan = readPlan(cycle, lists, condition, today);
  lastRead.set(cycle, { sources, plan });
  return plan;
}

export function selectPlan(lists: RecordLists, today: Day): Plan | undefined {
  const cycle = selectOpenCycle(lists);
  return cycle && selectPlanOf(lists, cycle, today);
}

export function currentPlan({ records, now }: Account): Plan | undefined {
  return selectPlan(records.lists.getState(), dayOf(now()));
}

/** Marks something that the member does to a plan as the latest, whatever the clock says. */
export function nextStamp({ records, newId, now }: Account): Stamp {
  const { cycles, workouts } = records.lists.getState();
  const changes = cycles.flatMap(cycle => cycle.changes);
  return {
    id: newId(),
    at: now(),
    turn: turnAfter([...changes, ...workouts]),
  };
}
