import { assess } from '../../domain/coach/assessment/assessment';
import type { TestResults } from '../../domain/coach/assessment/scoring';
import { isReassessmentDue } from '../../domain/coach/plan/progress';
import type { Account } from './account';
import { endCycle } from './cycles';
import { currentPlan } from './plan';
import { selectLatestAssessment } from './profile';

/** Scores and saves the results. A reassessment that was due completes the cycle. */
export function saveAssessment(
  account: Account,
  entered: TestResults,
  id = account.newId(),
): void {
  const previous = selectLatestAssessment(account.records.lists.getState());

  account.records.save('assessments', {
    id,
    takenAt: account.now(),
    ...assess(entered, previous),
  });

  const plan = currentPlan(account);
  if (plan && isReassessmentDue(plan)) {
    endCycle(account, 'completed');
  }
}
