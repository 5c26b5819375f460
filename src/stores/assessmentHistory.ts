import type { Assessment } from '../../domain/coach/assessment/assessment';
import { assessmentsInOrder } from '../../domain/coach/assessment/history';
import type { RecordLists } from './records';

const histories = new WeakMap<object, Assessment[]>();

/** Oldest first. It is the same list until an assessment changes. */
export function selectAssessments({ assessments }: RecordLists): Assessment[] {
  const history = histories.get(assessments) ?? assessmentsInOrder(assessments);
  histories.set(assessments, history);
  return history;
}

export function selectLatestAssessment(
  lists: RecordLists,
): Assessment | undefined {
  return selectAssessments(lists).at(-1);
}
