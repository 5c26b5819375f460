import type { Instant } from '../../calendar/days';
import { sortBy } from '../../lists';
import { assess, type Assessment } from './assessment';
import type { TestResults } from './scoring';

/**
 * Oldest first. Results that were kept from before are worked out again, so they
 * follow a correction or a deletion, on whichever phone it was made.
 */
export function assessmentsInOrder<Item extends Assessment>(
  assessments: readonly Item[],
): Item[] {
  const byClock = sortBy(assessments, ({ takenAt }) => takenAt);
  const inOrder: Item[] = [];
  for (const assessment of sortBy(byClock, orderOf)) {
    inOrder.push({
      ...assessment,
      ...assess(enteredResults(assessment), inOrder.at(-1)),
    });
  }
  return inOrder;
}

export function latestAssessment<Item extends Assessment>(
  assessments: readonly Item[],
): Item | undefined {
  return assessmentsInOrder(assessments).at(-1);
}

/** A new assessment follows the latest, even if that one's clock ran ahead. */
export function orderAfter(
  latest: Assessment | undefined,
  now: Instant,
): Instant {
  return latest ? Math.max(now, orderOf(latest) + 1) : now;
}

/** The results of the tests that were taken this time. */
export function enteredResults({ tested, results }: Assessment): TestResults {
  return Object.fromEntries(tested.map(test => [test, results[test]]));
}

function orderOf({ orderedAt, takenAt }: Assessment): Instant {
  return orderedAt ?? takenAt;
}
