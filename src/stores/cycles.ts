import {
  adaptToEffort,
  adaptToProposal,
  type Proposal,
} from '../../domain/coach/plan/adaptation';
import {
  isOpen,
  type Cycle,
  type Equipment,
} from '../../domain/coach/plan/cycle';
import { generateCycle } from '../../domain/coach/plan/generate';
import { toRecord, type Plan } from '../../domain/coach/plan/plan';
import {
  changeEquipment,
  changeTrainingDays,
  resumePlan,
  shiftPlan,
  type Stamp,
} from '../../domain/coach/plan/reschedule';
import { ExplainedError } from '../api/errors';
import type { Unsubscribe } from '../services/core';
import type { Account } from './account';
import { currentPlan, selectOpenCycle } from './plan';
import { selectLatestAssessment, selectProfile } from './profile';
import { watchWholeRecords } from './watchRecords';

/** Builds a cycle from the latest assessment. One that was open is abandoned. */
export function buildCycle(account: Account): void {
  const { records, newId, now } = account;
  const lists = records.lists.getState();
  const profile = selectProfile(lists);
  const assessment = selectLatestAssessment(lists);
  if (!profile || !assessment) {
    throw new ExplainedError('Take an assessment first.');
  }

  endCycle(account, 'abandoned');
  records.save(
    'cycles',
    generateCycle({
      id: newId(),
      now: now(),
      profile,
      assessment,
      earlierCycles: lists.cycles,
    }),
  );
  records.save(
    'workouts',
    ...(currentPlan(account)?.workouts ?? []).map(toRecord),
  );
}

export function endCycle(
  account: Account,
  state: 'completed' | 'abandoned',
): void {
  changeCycle(account, ({ cycle }, { at }) => ({
    ...cycle,
    state,
    endedAt: at,
  }));
}

export function pauseCycle(account: Account): void {
  changeCycle(account, ({ cycle, today }) => ({
    ...cycle,
    state: 'paused',
    pausedOn: today,
  }));
}

export function resumeCycle(account: Account): void {
  changeCycle(account, resumePlan);
}

export function shiftCycle(account: Account): void {
  changeCycle(account, shiftPlan);
}

export function setTrainingDays(account: Account, days: number[]): void {
  changeCycle(account, (plan, stamp) => changeTrainingDays(plan, days, stamp));
}

export function setEquipment(account: Account, equipment: Equipment[]): void {
  changeCycle(account, (plan, stamp) =>
    changeEquipment(plan, equipment, stamp),
  );
}

export function applyProposal(account: Account, proposal: Proposal): void {
  changeCycle(account, (plan, { at }) => adaptToProposal(plan, proposal, at));
}

export function adaptCycle(account: Account): void {
  changeCycle(account, adaptToEffort);
}

export function keepCyclesReconciled(account: Account): Unsubscribe {
  return watchWholeRecords(account, ({ cycles, workouts }) => {
    if (cycles || workouts) {
      reconcileCycles(account);
    }
  });
}

/**
 * Settles what two phones did apart. Of two open cycles the older is abandoned,
 * and ratings that neither phone saw together still adapt the plan.
 */
function reconcileCycles(account: Account): void {
  const lists = account.records.lists.getState();
  const newest = selectOpenCycle(lists);

  for (const cycle of lists.cycles) {
    if (isOpen(cycle) && cycle !== newest) {
      account.records.save('cycles', {
        ...cycle,
        state: 'abandoned',
        endedAt: newest?.createdAt,
      });
    }
  }
  adaptCycle(account);
}

function changeCycle(
  account: Account,
  change: (plan: Plan, stamp: Stamp) => Cycle,
): void {
  const plan = currentPlan(account);
  const changed =
    plan && change(plan, { id: account.newId(), at: account.now() });
  if (changed && changed !== plan.cycle) {
    account.records.save('cycles', changed);
  }
}
