import { assess } from '../../domain/coach/assessment';
import { isReassessmentDue } from '../../domain/coach/progress';
import type { TestResults } from '../../domain/coach/scoring';
import type { Account } from './account';
import { endCycle } from './cycles';
import { currentPlan } from './plan';
import { selectLatestAssessment } from './profile';

/** Saves and scores the results, and gives the assessment's id. */
export function saveAssessment(account: Account, entered: TestResults): string {
  const previous = selectLatestAssessment(account.records.lists.getState());
  const id = account.newId();
  account.records.save('assessments', {
    id,
    takenAt: account.now(),
    ...assess(entered, previous),
  });

  const plan = currentPlan(account);
  if (plan && isReassessmentDue(plan)) {
    endCycle(account, 'completed');
  }
  return id;
}
