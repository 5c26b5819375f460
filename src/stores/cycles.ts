import { dayOf, type Day } from '../../domain/calendar/days';
import {
  adaptToEffort,
  adaptToEquipment,
  adaptToProposal,
  isAdapted,
  type Proposal,
} from '../../domain/coach/plan/adaptation';
import { changeGoal } from '../../domain/coach/plan/changeGoal';
import {
  isOpen,
  withChoices,
  type Cycle,
  type Equipment,
  type SlotChoices,
  type TrainingWeek,
} from '../../domain/coach/plan/cycle';
import { generateCycle } from '../../domain/coach/plan/generate';
import type { Plan, ScheduledWorkout } from '../../domain/coach/plan/plan';
import {
  changeTrainingDays,
  moveToDay,
  pausePlan,
  resumePlan,
  shiftAfterIllness,
  shiftPlan,
} from '../../domain/coach/plan/reschedule';
import type { Stamp } from '../../domain/coach/plan/turns';
import type { Workout } from '../../domain/coach/workouts/workout';
import { conditionOf } from '../../domain/profile/condition';
import { ExplainedError } from '../api/errors';
import type { Unsubscribe } from '../services/core';
import { readStored, writeStored } from '../storage/stored';
import type { Account } from './account';
import { selectLatestAssessment } from './assessmentHistory';
import { currentPlan, nextStamp, selectOpenCycle } from './plan';
import { selectLatestHealthCheck, selectProfile } from './profile';
import type { RecordLists } from './records';
import { watchWholeRecords } from './watchRecords';

/** The cycle that "Build my cycle" would build now. */
export function nextCycle(
  lists: RecordLists,
  stamp: Omit<Stamp, 'turn'>,
  chosen?: Partial<TrainingWeek>,
): Cycle | undefined {
  const profile = selectProfile(lists);
  const assessment = selectLatestAssessment(lists);
  if (!profile || !assessment) {
    return undefined;
  }
  return generateCycle({
    stamp,
    profile,
    condition: conditionOf(
      profile,
      selectLatestHealthCheck(lists),
      dayOf(stamp.at),
    ),
    assessment,
    earlierCycles: lists.cycles,
    history: lists,
    chosen,
  });
}

/** Builds a cycle from the latest assessment. One that was open is abandoned. */
export function buildCycle(account: Account): void {
  const { records, storage } = account;
  const chosen = readStored(storage, 'plan/nextWeek');
  const cycle = nextCycle(records.lists.getState(), nextStamp(account), chosen);
  if (!cycle) {
    throw new ExplainedError('Take an assessment first.');
  }
  endCycle(account, 'abandoned');
  records.save('cycles', cycle);
  writeStored(storage, 'plan/nextWeek', undefined);
}

export function endCycle(
  { records, now }: Account,
  state: 'completed' | 'abandoned',
): void {
  const cycle = selectOpenCycle(records.lists.getState());
  if (cycle) {
    records.save('cycles', { ...cycle, state, endedAt: now() });
  }
}

export function pauseCycle(account: Account): void {
  changeCycle(account, plan => pausePlan(plan, false));
}

export function pauseForIllness(account: Account): void {
  changeCycle(account, plan => pausePlan(plan, true));
}

export function resumeCycle(account: Account): void {
  changeCycle(account, resumePlan);
}

export function shiftCycle(account: Account): void {
  changeCycle(account, shiftPlan);
}

export function shiftCycleAfterIllness(account: Account): void {
  changeCycle(account, shiftAfterIllness);
}

export function setTrainingDays(
  account: Account,
  trainingDays: number[],
  longDay = Math.max(...trainingDays),
): void {
  changeCycle(account, (plan, stamp) =>
    changeTrainingDays(plan, { trainingDays, longDay }, stamp),
  );
}

export function setEquipment(account: Account, equipment: Equipment[]): void {
  changeCycle(account, (plan, stamp) =>
    adaptToEquipment(plan, equipment, stamp),
  );
}

export function applyProposal(account: Account, proposal: Proposal): void {
  changeCycle(account, (plan, stamp) => adaptToProposal(plan, proposal, stamp));
}

/** Aims the open cycle at the goal, objective and date that the profile now has. */
export function followGoal(account: Account): void {
  const profile = selectProfile(account.records.lists.getState());
  if (profile) {
    changeCycle(account, (plan, stamp) => changeGoal(plan, profile, stamp));
  }
}

export function moveWorkout(
  account: Account,
  workout: ScheduledWorkout,
  day: Day,
): void {
  changeCycle(account, plan => moveToDay(plan, workout, day));
}

export function chooseForWorkout(
  account: Account,
  { id }: Workout,
  choices: SlotChoices,
): void {
  changeCycle(account, ({ cycle }) => withChoices(cycle, id, choices));
}

export function keepCyclesReconciled(account: Account): Unsubscribe {
  return watchWholeRecords(account, ({ cycles, workouts, sessions = [] }) => {
    // Only an outing of the member's own is sure to change nothing. A deletion lists no record.
    const areOwnOutings =
      sessions.length > 0 && sessions.every(({ workoutId }) => !workoutId);
    if (cycles || workouts || !areOwnOutings) {
      abandonOlderCycles(account);
      adaptCycle(account);
    }
  });
}

/** If two phones each started a cycle, the newer stays open. */
function abandonOlderCycles({ records }: Account): void {
  const lists = records.lists.getState();
  const newest = selectOpenCycle(lists);
  for (const cycle of lists.cycles) {
    if (isOpen(cycle) && cycle !== newest) {
      records.save('cycles', {
        ...cycle,
        state: 'abandoned',
        endedAt: newest?.createdAt,
      });
    }
  }
}

/** Follows every new, corrected or deleted rating, from this phone or another. */
export function adaptCycle(account: Account): void {
  const lists = account.records.lists.getState();
  const cycle = selectOpenCycle(lists);
  if (cycle && !isAdapted(cycle, lists)) {
    changeCycle(account, adaptToEffort);
  }
}

function changeCycle(
  account: Account,
  change: (plan: Plan, stamp: Stamp) => Cycle,
): void {
  const plan = currentPlan(account);
  const changed = plan && change(plan, nextStamp(account));
  if (changed && changed !== plan.cycle) {
    account.records.save('cycles', changed);
  }
}
