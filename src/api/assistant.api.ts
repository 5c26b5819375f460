import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  startAt,
} from 'firebase/firestore/lite';
import type { AllowanceKind, Usage } from '../../domain/allowance';
import type { ChatMessage, ChatResult } from '../../domain/assistant/chat';
import { REQUEST_LIMIT_SEC } from '../../domain/assistant/requests';
import type {
  Period,
  SummaryRemoval,
  SummaryResult,
} from '../../domain/assistant/summary';
import type { Instant } from '../../domain/calendar/days';
import type { Server } from './server';

export const PAGE_SIZE = 250;
const TIMEOUT_MS = REQUEST_LIMIT_SEC * 1000;

/** The collections in which the server keeps what the assistant wrote. */
export type AssistantCollection = 'chatMessages' | 'summaries';

export function requestReply(
  server: Server,
  { id, conversationId, text }: ChatMessage,
): Promise<ChatResult> {
  const input = { id, conversationId, text, timeZone: phonesTimeZone() };
  return server.call('askAssistant', input, TIMEOUT_MS);
}

export function requestSummary(
  server: Server,
  { scope, periodId }: Period,
): Promise<SummaryResult> {
  const input = { scope, periodId, timeZone: phonesTimeZone() };
  return server.call('writeSummary', input, TIMEOUT_MS);
}

export function requestSummaryRemoval(
  server: Server,
  id: string,
): Promise<SummaryRemoval> {
  return server.call('removeSummary', { id });
}

export async function fetchUsage(
  server: Server,
  uid: string,
  kind: AllowanceKind,
): Promise<Usage> {
  const usage = await server.request(() =>
    getDoc(doc(server.db, 'users', uid, 'usage', kind)),
  );
  const { used = 0, resetsAt = 0 } = usage.data() ?? {};
  return { used, resetsAt };
}

/** One page, oldest first. */
export async function fetchItemsFrom<Item>(
  server: Server,
  uid: string,
  name: AssistantCollection,
  from: Instant,
): Promise<Item[]> {
  const page = query(
    collection(server.db, 'users', uid, name),
    orderBy('createdAt'),
    startAt(from),
    limit(PAGE_SIZE),
  );
  const { docs } = await server.request(() => getDocs(page));
  return docs.map(found => ({ ...found.data(), id: found.id }) as Item);
}

function phonesTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
