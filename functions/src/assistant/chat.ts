import { FieldPath, type WriteBatch } from 'firebase-admin/firestore';
import {
  replyIdOf,
  type ChatMessage,
  type ChatResult,
  type ChatProposal,
} from '../../../domain/assistant/chat';
import {
  REQUEST_LIMIT_SEC,
  type ChatRequest,
} from '../../../domain/assistant/requests';
import {
  namesTrouble,
  SAFETY_NOTE,
  touchesHealth,
} from '../../../domain/assistant/safety';
import { INTENSITY_PERCENTS } from '../../../domain/coach/plan/intensity';
import type { Profile } from '../../../domain/profile/profile';
import { holdAllowance, readUsage } from '../allowance';
import { readAll, recordsOf } from '../records';
import { trainingContext } from './context';
import { askModel, modelFailure } from './languageModel';
import { CHAT, type ChatReply } from './prompts';
import { readAsker, readTraining, type Training } from './training';

const MESSAGES_SENT = 12;

/** A question that already has a reply gets that reply again, at no cost. */
export async function answerQuestion(
  profile: Profile,
  request: ChatRequest,
): Promise<ChatResult> {
  const uid = profile.id;
  const stored = await readAll<ChatMessage>(
    recordsOf(uid, 'chatMessages').where(FieldPath.documentId(), 'in', [
      request.id,
      replyIdOf(request.id),
    ]),
  );
  const messages =
    stored.length > 0
      ? stored
      : await holdAllowance(
          {
            uid,
            kind: 'messages',
            requestId: request.id,
            limitSec: REQUEST_LIMIT_SEC,
          },
          batch => writeExchange(batch, profile, request),
        );
  return { messages, usage: await readUsage(uid, 'messages') };
}

async function writeExchange(
  batch: WriteBatch,
  profile: Profile,
  request: ChatRequest,
): Promise<ChatMessage[]> {
  const { conversationId, text } = request;
  const asker = await readAsker(profile, request.timeZone);
  const [training, conversation] = await Promise.all([
    readTraining(asker),
    readConversation(profile.id, conversationId),
  ]);
  const reply = await askModel(CHAT, {
    ...trainingContext(asker, training),
    conversation,
    question: text,
  });
  const replyId = replyIdOf(request.id);
  const proposal = checkedProposal(replyId, reply, training);
  const isAboutHealth =
    reply.touchesHealth ||
    touchesHealth(text) ||
    [reply.text, proposal?.note ?? ''].some(namesTrouble);

  const createdAt = Date.now();
  const messages: ChatMessage[] = [
    { id: request.id, conversationId, role: 'user', text, createdAt },
    {
      id: replyId,
      conversationId,
      role: 'assistant',
      text: reply.text,
      ...(isAboutHealth && { safetyNote: SAFETY_NOTE }),
      ...(proposal && { proposal }),
      createdAt: createdAt + 1,
    },
  ];
  for (const { id, ...fields } of messages) {
    batch.create(recordsOf(profile.id, 'chatMessages').doc(id), fields);
  }
  return messages;
}

/** The latest turns, oldest first. */
async function readConversation(
  uid: string,
  conversationId: string,
): Promise<Pick<ChatMessage, 'role' | 'text'>[]> {
  const latest = await readAll<ChatMessage>(
    recordsOf(uid, 'chatMessages')
      .where('conversationId', '==', conversationId)
      .orderBy('createdAt', 'desc')
      .limit(MESSAGES_SENT),
  );
  return latest.reverse().map(({ role, text }) => ({ role, text }));
}

function checkedProposal(
  id: string,
  { proposal }: ChatReply,
  { plan, intensityEdit }: Training,
): ChatProposal | undefined {
  if (!proposal) {
    return undefined;
  }
  // The reply's text argues for the proposal, so neither is shown.
  if (!INTENSITY_PERCENTS.includes(proposal.intensityPercent)) {
    throw modelFailure('outOfRange');
  }
  const cycle = plan?.cycle;
  const intensityFactor = proposal.intensityPercent / 100;
  if (!cycle || intensityFactor === cycle.intensityFactor) {
    return undefined;
  }
  return {
    id,
    cycleId: cycle.id,
    previousFactor: cycle.intensityFactor,
    ...(intensityEdit && { previousEdit: intensityEdit }),
    intensityFactor,
    note: proposal.note,
  };
}
