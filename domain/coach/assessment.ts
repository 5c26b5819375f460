import type { Instant } from '../calendar/days';
import type { Scores, TestKey, TestResults } from './scoring';

export interface Assessment extends Scores {
  id: string;
  takenAt: Instant;
  /** The latest result of every test, including those kept from before. */
  results: TestResults;
  /** The tests that were taken this time. */
  tested: TestKey[];
}
