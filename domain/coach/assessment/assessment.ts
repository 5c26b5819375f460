import { dayOf, type Instant } from '../../calendar/days';
import { formatMonth } from '../../calendar/format';
import {
  AXES,
  levelOf,
  scoreAssessment,
  TEST_OF_AXIS,
  type Axis,
  type Scores,
  type TestKey,
  type TestResults,
} from './scoring';

export interface Assessment extends Scores {
  id: string;
  takenAt: Instant;
  /** Its place among the others: `takenAt`, unless a clock was wrong. */
  orderedAt?: Instant;
  /** The latest result of every test, including those kept from before. */
  results: TestResults;
  /** The tests that were taken this time. */
  tested: TestKey[];
}

/** Scores new results. A test that was left out keeps its last result. */
export function assess(
  entered: TestResults,
  previous: Assessment | undefined,
): Omit<Assessment, 'id' | 'takenAt'> {
  const tested = Object.values(TEST_OF_AXIS).filter(
    test => entered[test] !== undefined,
  );
  const results = { ...previous?.results };
  for (const test of tested) {
    results[test] = entered[test];
  }
  return { results, tested, ...scoreAssessment(results) };
}

/** "Up from level 2 in November" */
export function describeLevel(
  assessment: Assessment,
  previous?: Assessment,
): string {
  const testedCount = Object.keys(assessment.axisScores).length;
  if (testedCount < AXES.length) {
    return `Provisional, from ${testedCount} of the ${AXES.length} tests`;
  }
  const isComparable =
    previous && sharedAxes(previous, assessment).length === AXES.length;
  if (!isComparable) {
    return 'From all five tests';
  }
  const month = formatMonth(dayOf(previous.takenAt));
  if (assessment.level === previous.level) {
    return `The same level as in ${month}`;
  }
  return `${assessment.level > previous.level ? 'Up' : 'Down'} from level ${previous.level} in ${month}`;
}

/** Judged on the axes that both have, so that taking a new test gains nothing. */
export function hasLevelledUp(before: Scores, after: Scores): boolean {
  const shared = sharedAxes(before, after);
  const levelOnShared = ({ axisScores }: Scores): number =>
    levelOf(Object.fromEntries(shared.map(axis => [axis, axisScores[axis]])));
  return levelOnShared(after) > levelOnShared(before);
}

function sharedAxes(one: Scores, other: Scores): Axis[] {
  return AXES.filter(
    axis => axis in one.axisScores && axis in other.axisScores,
  );
}
