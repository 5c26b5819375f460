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
import type { Account } from './account';
import { selectAssessments, selectLatestAssessment } from './assessmentHistory';
import { endCycle } from './cycles';
import { currentPlan, selectOpenCycle } from './plan';
import type { RecordLists } from './records';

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
  if (latest) {
    const entered = { ...enteredResults(latest), ...corrections };
    account.records.save('assessments', {
      ...latest,
      ...score(entered, history.at(-2)),
    });
    followLatest(account, selectCycleOnLatest(lists));
  }
}

export function deleteLatestAssessment(account: Account): void {
  const lists = account.records.lists.getState();
  const latest = selectLatestAssessment(lists);
  if (latest) {
    account.records.remove('assessments', latest.id);
    followLatest(account, selectCycleOnLatest(lists));
  }
}

/** A cycle takes the results that now stand. With none left, it has nothing to dose from. */
function followLatest(account: Account, cycle: Cycle | undefined): void {
  if (!cycle) {
    return;
  }
  const latest = selectLatestAssessment(account.records.lists.getState());
  if (latest) {
    account.records.save('cycles', {
      ...cycle,
      results: latest.results,
      level: latest.level,
    });
  } else {
    endCycle(account, 'abandoned');
  }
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
