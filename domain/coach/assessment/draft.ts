import {
  DAYS_IN_WEEK,
  daysBetween,
  type Day,
  type Instant,
} from '../../calendar/days';
import { BATTERIES, type BatteryKey } from './fitnessTests';
import type { TestKey, TestResults } from './scoring';

/** A half-finished assessment. It outlives the screen and the app, for a week. */
export interface AssessmentDraft {
  id: string;
  /** The week counts from this day, which moves on with each new result. */
  startedOn: Day;
  battery: BatteryKey;
  step: number;
  results: TestResults;
  timerStartedAt?: Instant;
}

export function isCurrent({ startedOn }: AssessmentDraft, today: Day): boolean {
  return daysBetween(startedOn, today) <= DAYS_IN_WEEK;
}

/** Without the tests that were left out, or that another battery had. */
export function resultsToSave({
  battery,
  results,
}: AssessmentDraft): TestResults {
  const taken = BATTERIES[battery].tests.filter(
    test => results[test] !== undefined,
  );
  return Object.fromEntries(taken.map(test => [test, results[test]]));
}

export function withResult(
  draft: AssessmentDraft,
  test: TestKey,
  result: number | undefined,
  today: Day,
): AssessmentDraft {
  const startedOn = result === draft.results[test] ? draft.startedOn : today;
  return { ...draft, startedOn, results: { ...draft.results, [test]: result } };
}
