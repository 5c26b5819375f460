import type { Instant } from '../calendar/days';
import { awaitsDecision, isHiddenBy } from './moderation';
import type { Place, ReportReason, StoredPlace } from './place';

export const QUEUE_LISTS = ['reported', 'hidden'] as const;
export type QueueList = (typeof QUEUE_LISTS)[number];

export interface Reporter {
  id: string;
  /** Absent for a member who has deleted their account. */
  name?: string;
}

export interface QueuedPlace extends Place {
  /** Those that wait for a decision. On a moderator's own place they have no reporter. */
  reports: { reason: ReportReason; reporter?: Reporter }[];
  decisionCount: number;
}

/** The sort values of a page's last place. */
export interface QueueCursor {
  reportCount: number;
  updatedAt: Instant;
  id: string;
}

export interface QueuePage {
  places: QueuedPlace[];
  /** Where the next page starts, if there may be one. */
  next?: QueueCursor;
}

export interface DecisionDetails {
  /** What the author is told of a hiding. Without it, they get the reports' commonest. */
  reason?: ReportReason;
  /** As the moderator's card had it. If it has risen since, someone else has decided. */
  decisionCount?: number;
}

export interface SuspendedMember {
  id: string;
  name: string;
  suspendedAt: Instant;
}

export const SUSPENSION_MESSAGE =
  'A moderator has suspended you from publishing, reporting and giving conditions.';

export function queueListOf(place: StoredPlace): QueueList | undefined {
  if (awaitsDecision(place)) {
    return 'reported';
  }
  return isHiddenBy(place, 'moderator') ? 'hidden' : undefined;
}
