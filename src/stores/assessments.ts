import isEqual from 'fast-deep-equal';
import {
  assess,
  type Assessment,
} from '../../domain/coach/assessment/assessment';
import {
  enteredResults,
  orderAfter,
} from '../../domain/coach/assessment/history';
import type { TestResults } from '../../domain/coach/assessment/scoring';
import { isBuiltOn, type Cycle } from '../../domain/coach/plan/cycle';
import { isReassessmentDue } from '../../domain/coach/plan/progress';
import { ExplainedError } from '../api/errors';
import type { Unsubscribe } from '../services/core';
import type { Account } from './account';
import { selectAssessments, selectLatestAssessment } from './assessmentHistory';
import { endCycle } from './cycles';
import { currentPlan, selectOpenCycle } from './plan';
import type { RecordLists } from './records';
import { watchWholeRecords } from './watchRecords';

/** The open cycle, if its doses come from the latest assessment. */
export function selectCycleOnLatest(lists: RecordLists): Cycle | undefined {
  const cycle = selectOpenCycle(lists);
  const latest = selectLatestAssessment(lists);
  return cycle && latest && isBuiltOn(cycle, latest) ? cycle : undefined;
}

/** Scores and saves the results. A reassessment that was due completes the cycle. */
export function saveAssessment(
  account: Account,
  entered: TestResults,
  id = account.newId(),
): void {
  const previous = selectLatestAssessment(account.records.lists.getState());
  const takenAt = account.now();

  account.records.save('assessments', {
    id,
    takenAt,
    orderedAt: orderAfter(previous, takenAt),
    ...score(entered, previous),
  });

  const plan = currentPlan(account);
  if (plan && isReassessmentDue(plan)) {
    endCycle(account, 'completed');
  }
}

/** Only the tests in `corrections` change. One that is undefined there is left out. */
export function correctLatestAssessment(
  account: Account,
  corrections: TestResults,
): void {
  const lists = account.records.lists.getState();
  const history = selectAssessments(lists);
  const latest = history.at(-1);
  if (!latest) {
    return;
  }
  const entered = { ...enteredResults(latest), ...corrections };
  const corrected = { ...latest, ...score(entered, history.at(-2)) };
  const cycle = selectCycleOnLatest(lists);
  account.records.save('assessments', corrected);
  if (cycle) {
    doseFrom(account, cycle, corrected);
  }
}

/** A cycle that was built on it goes over to the one before, and ends if there is none. */
export function deleteLatestAssessment(account: Account): void {
  const lists = account.records.lists.getState();
  const [latest, previous] = selectAssessments(lists).slice(-2).reverse();
  const cycle = selectCycleOnLatest(lists);
  if (cycle) {
    fallBackOn(account, cycle, previous);
  }
  if (latest) {
    account.records.remove('assessments', latest.id);
  }
}

/** The open cycle follows a correction or deletion of its assessment, on whichever phone it was made. */
export function keepCycleOnItsResults(account: Account): Unsubscribe {
  return watchWholeRecords(account, ({ assessments, cycles }) => {
    const lists = account.records.lists.getState();
    const cycle = (assessments ?? cycles) && selectOpenCycle(lists);
    if (!cycle?.assessmentId) {
      return;
    }
    const wasDeleted =
      account.records.revisionOf('assessments', cycle.assessmentId)?.fields ===
      null;
    const source = selectAssessments(lists).find(
      ({ id }) => id === cycle.assessmentId,
    );
    if (wasDeleted) {
      fallBackOn(account, cycle, selectLatestAssessment(lists));
    } else if (source && !isEqual(source.results, cycle.results)) {
      doseFrom(account, cycle, source);
    }
  });
}

function fallBackOn(
  account: Account,
  cycle: Cycle,
  assessment: Assessment | undefined,
): void {
  if (assessment) {
    doseFrom(account, cycle, assessment);
  } else {
    endCycle(account, 'abandoned');
  }
}

function doseFrom(
  { records }: Account,
  cycle: Cycle,
  { id, results, level }: Assessment,
): void {
  records.save('cycles', { ...cycle, assessmentId: id, results, level });
}

function score(
  entered: TestResults,
  previous: Assessment | undefined,
): Omit<Assessment, 'id' | 'takenAt'> {
  const scored = assess(entered, previous);
  if (scored.tested.length === 0) {
    throw new ExplainedError(
      'An assessment needs the result of one test at least.',
    );
  }
  return scored;
}
