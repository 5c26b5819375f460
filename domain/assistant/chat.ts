import type { Usage } from '../allowance';
import type { Instant } from '../calendar/days';
import type { Proposal } from '../coach/plan/adaptation';
import { isOpen, type Cycle } from '../coach/plan/cycle';
import type { Revision } from '../records/records';

export interface ChatProposal extends Proposal {
  /** The cycle's intensity when this was proposed. */
  previousFactor: number;
  /** The edit that had given the cycle that intensity, if there had been one. */
  previousEdit?: Instant;
}

export interface ChatMessage {
  id: string;
  conversationId: string;
  role: 'user' | 'assistant';
  text: string;
  safetyNote?: string;
  proposal?: ChatProposal;
  createdAt: Instant;
}

export interface ChatResult {
  /** The question and its reply. */
  messages: ChatMessage[];
  usage: Usage;
}

/** A reply takes its id from the question, so no question can have two. */
export function replyIdOf(questionId: string): string {
  return `${questionId}-reply`;
}

export type ProposalState = 'open' | 'applied' | 'dismissed' | 'lapsed';

/** Every change of the intensity has a new edit time, even one back to an old value. */
export function intensityEditOf(
  cycle: Revision | undefined,
): Instant | undefined {
  return cycle?.editedAt.intensityFactor;
}

interface ProposalSetting {
  cycle?: Cycle;
  intensityEdit?: Instant;
  isDismissed: boolean;
}

/** A proposal lapses for good once its cycle ends, or moves to another intensity. */
export function proposalState(
  proposal: ChatProposal,
  { cycle, intensityEdit, isDismissed }: ProposalSetting,
): ProposalState {
  if (cycle?.changes.some(change => change.id === proposal.id)) {
    return 'applied';
  }
  if (isDismissed) {
    return 'dismissed';
  }
  const isAsItWas =
    cycle?.intensityFactor === proposal.previousFactor &&
    intensityEdit === proposal.previousEdit;
  return isAsItWas && isOpen(cycle) ? 'open' : 'lapsed';
}
