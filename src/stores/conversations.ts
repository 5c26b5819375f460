import { replyIdOf, type ChatMessage } from '../../domain/assistant/chat';
import type { ReplyReportRequest } from '../../domain/assistant/replyReports';
import type { Instant } from '../../domain/calendar/days';
import { sortBy } from '../../domain/lists';
import { requestReply } from '../api/assistant.api';
import { describeError } from '../api/errors';
import { sendReplyReport } from '../api/replyReports.api';
import { readStored, storedIds } from '../storage/stored';
import type { Account } from './account';
import { storeUnlessClosed, pullNewItems, syncThenAsk } from './assistant';

/** A question is kept before it is sent, and stays if it gets no reply. */
export interface KeptMessage extends ChatMessage {
  /** Why it got none, in words for the user. */
  problem?: string;
}

export interface ConversationOutline {
  id: string;
  firstQuestion: string;
  lastMessageAt: Instant;
}

export function conversationKey(
  conversationId: string,
): `assistant/conversation/${string}` {
  return `assistant/conversation/${conversationId}`;
}

/** Newest first. */
export function listConversations(account: Account): ConversationOutline[] {
  const outlines = storedIds(account.storage, conversationKey('')).flatMap(
    id => outlineOf(messagesOf(account, id)) ?? [],
  );
  return sortBy(outlines, outline => -outline.lastMessageAt);
}

export function newQuestion(
  account: Account,
  conversationId: string,
  text: string,
): ChatMessage {
  // It comes last, even on a clock that runs behind the server's.
  const lastAt = messagesOf(account, conversationId).at(-1)?.createdAt ?? 0;
  const createdAt = Math.max(account.now(), lastAt + 1);
  return { id: account.newId(), conversationId, role: 'user', text, createdAt };
}

/** Gives the reply. A failure is kept with the question, and gives nothing. */
export async function sendQuestion(
  account: Account,
  question: ChatMessage,
): Promise<ChatMessage | undefined> {
  try {
    const { messages } = await syncThenAsk(account, 'messages', () =>
      requestReply(account.server, question),
    );
    keepMessages(account, messages);
    return messages.find(({ id }) => id === replyIdOf(question.id));
  } catch (error) {
    keepMessages(account, [{ ...question, problem: describeError(error) }]);
    return undefined;
  }
}

export function withdrawQuestion(
  account: Account,
  { id, conversationId }: ChatMessage,
): void {
  const held = messagesOf(account, conversationId);
  const rest = held.filter(message => message.id !== id);
  storeUnlessClosed(account, conversationKey(conversationId), rest);
}

export function reportedKey(replyId: string): `assistant/reported/${string}` {
  return `assistant/reported/${replyId}`;
}

export async function reportReply(
  account: Account,
  report: ReplyReportRequest,
): Promise<void> {
  await sendReplyReport(account.server, report);
  storeUnlessClosed(account, reportedKey(report.replyId), true);
}

export function pullMessages(account: Account): Promise<void> {
  return pullNewItems(account, 'chatMessages', keepMessages);
}

export function keepMessages(account: Account, messages: KeptMessage[]): void {
  for (const id of new Set(messages.map(message => message.conversationId))) {
    const added = messages.filter(message => message.conversationId === id);
    const others = messagesOf(account, id).filter(
      held => !added.some(message => message.id === held.id),
    );
    const inOrder = sortBy([...others, ...added], ({ createdAt }) => createdAt);
    storeUnlessClosed(account, conversationKey(id), inOrder);
  }
}

function messagesOf(account: Account, conversationId: string): KeptMessage[] {
  return readStored(account.storage, conversationKey(conversationId)) ?? [];
}

function outlineOf(messages: ChatMessage[]): ConversationOutline | undefined {
  const [first] = messages;
  return (
    first && {
      id: first.conversationId,
      firstQuestion: first.text,
      lastMessageAt: (messages.at(-1) ?? first).createdAt,
    }
  );
}
