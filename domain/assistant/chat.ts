import type { Usage } from '../allowance';
import type { Instant } from '../calendar/days';
import type { Proposal } from '../coach/plan/adaptation';
import { isOpen, type Cycle } from '../coach/plan/cycle';

export interface ChatProposal extends Proposal {
  /** The cycle's intensity when this was proposed. */
  previousFactor: number;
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

/** A proposal lapses once its cycle ends, or moves to another intensity. */
export function proposalState(
  proposal: ChatProposal,
  cycles: readonly Cycle[],
  isDismissed: boolean,
): ProposalState {
  const cycle = cycles.find(({ id }) => id === proposal.cycleId);
  if (cycle?.changes.some(change => change.id === proposal.id)) {
    return 'applied';
  }
  if (isDismissed) {
    return 'dismissed';
  }
  return cycle?.intensityFactor === proposal.previousFactor && isOpen(cycle)
    ? 'open'
    : 'lapsed';
}
