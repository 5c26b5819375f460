import { addDays, dayOf, startOfDay } from '../../domain/calendar/days';
import type { TestResults } from '../../domain/coach/assessment/scoring';
import { goalOf } from '../../domain/coach/objective/goal';
import { everyOtherDay } from '../../domain/coach/plan/defaultDays';
import { writeStored } from '../../src/storage/stored';
import type { Account } from '../../src/stores/account';
import { saveAssessment } from '../../src/stores/assessments';
import { buildCycle } from '../../src/stores/cycles';
import { currentPlan } from '../../src/stores/plan';
import { updateProfile } from '../../src/stores/profile';
import { finishWorkout } from '../../src/stores/workouts';
import { WITH_OBJECTIVES, type Sample } from '../samplePlans';
import { outcomeAsPlanned, samplePlan } from '../simulatePlans';
import type { CoreStandIns } from '../standIns/core';
import { onboard } from './member';

const EVENING_MS = 18 * 3_600_000;
const FIRST_RESULTS: TestResults = {
  pullUps: 5,
  deadHangSec: 30,
  plankSec: 80,
  runM: 1900,
  recoveryBpm: 146,
};
export const DEMO_RESULTS: TestResults = {
  pullUps: 10,
  deadHangSec: 45,
  plankSec: 150,
  runM: 2400,
  recoveryBpm: 125,
};

/** Tested yesterday, with the first workout today. */
export function startCycle(account: Account, phone: CoreStandIns): void {
  const now = phone.now();
  setEvening(phone, -1);
  onboard(account);
  saveAssessment(account, DEMO_RESULTS);
  phone.setClock(now);
  buildCycle(account);
}

/** Onboards and tests one of the sample people today. Their cycle starts tomorrow. */
export function buildCycleFor(
  account: Account,
  sample: Sample,
  goal: string,
): void {
  const { cycle } = samplePlan(sample, addDays(dayOf(account.now()), 1));
  onboard(account, { ...goalOf(cycle), goal });
  saveAssessment(account, sample.results);
  writeStored(account.storage, 'plan/nextWeek', {
    equipment: sample.equipment,
  });
  buildCycle(account);
}

/** One cycle completed, and the next in its second week, with a workout today. */
export function reachMidCycle(account: Account, phone: CoreStandIns): void {
  const now = phone.now();
  completeFirstCycle(account, phone, 10);
  buildCycle(account);
  playWorkouts(account, phone, [9, 10, 9, 7]);
  phone.setClock(now);
}

/** One cycle completed, and the next in week 5 of 12 to a summit, with its long day today. */
export function trainForSummit(account: Account, phone: CoreStandIns): void {
  const now = phone.now();
  const today = dayOf(now);
  completeFirstCycle(account, phone, 33);
  const { objective, start } = WITH_OBJECTIVES.summiteer;
  updateProfile(account, {
    goal: 'First 4,000 m summit',
    targetDate: addDays(today, 49),
    objective,
    start: { ...start, saidOn: dayOf(phone.now()) },
  });
  writeStored(
    account.storage,
    'plan/nextWeek',
    everyOtherDay(addDays(today, -32)),
  );
  buildCycle(account);
  playWorkouts(account, phone, [7, 7, 6, 7, 8, 6, 7, 8, 7, 6, 6, 5, 7, 7]);
  phone.setClock(now);
}

/** Six weeks done as planned. It leaves the clock at their reassessment. */
function completeFirstCycle(
  account: Account,
  phone: CoreStandIns,
  daysAgo: number,
): void {
  const now = phone.now();
  setEvening(phone, -daysAgo - 42);
  onboard(account);
  saveAssessment(account, FIRST_RESULTS);
  buildCycle(account);
  playWorkouts(
    account,
    phone,
    [6, 7, 7, 6, 7, 8, 7, 8, 8, 5, 6, 6, 7, 7, 8, 7, 8, 7],
  );
  phone.setClock(now);
  setEvening(phone, -daysAgo);
  saveAssessment(account, DEMO_RESULTS);
}

/** Finishes the next workouts, each on its own evening, with these efforts. */
export function playWorkouts(
  account: Account,
  phone: CoreStandIns,
  efforts: number[],
): void {
  for (const rpe of efforts) {
    const workout = currentPlan(account)?.next;
    if (workout) {
      const outcome = outcomeAsPlanned(workout);
      phone.setClock(outcome.startedAt + outcome.durationMin * 60_000);
      finishWorkout(account, workout, outcome, rpe);
    }
  }
}

/** Moves the phone's clock by whole days, to that day's evening. */
export function setEvening(phone: CoreStandIns, days: number): void {
  phone.setClock(startOfDay(addDays(dayOf(phone.now()), days)) + EVENING_MS);
}
