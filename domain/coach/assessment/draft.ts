import type { Day, Instant } from '../../calendar/days';
import type { BatteryKey } from './fitnessTests';
import type { TestResults } from './scoring';

/** A half-finished assessment. It outlives the screen and the app, for a week. */
export interface AssessmentDraft {
  id: string;
  startedOn: Day;
  battery: BatteryKey;
  step: number;
  results: TestResults;
  timerStartedAt?: Instant;
}
