import type { Usage } from '../allowance';
import type { Day, Instant } from '../calendar/days';
import type { Tally } from './tally';

export const SUMMARY_SCOPES = ['week', 'cycle'] as const;
export type SummaryScope = (typeof SUMMARY_SCOPES)[number];

export interface Period {
  scope: SummaryScope;
  /** A week's Monday, or a cycle's id. */
  periodId: string;
  periodStart: Day;
  periodEnd: Day;
}

export interface Summary extends Period {
  id: string;
  text: string;
  tally?: Tally;
  createdAt: Instant;
}

/** What is left of a removed summary, so that the member's other phones learn of it. */
export interface SummaryRemoval {
  id: string;
  isRemoved: true;
  createdAt: Instant;
}

export interface SummaryResult {
  summary: Summary;
  usage: Usage;
}

/** A period has one summary, which a new one replaces. */
export function summaryIdOf({ scope, periodId }: Period): string {
  return `${scope}-${periodId}`;
}
