import { onCall } from 'firebase-functions/v2/https';
import {
  chatRequestSchema,
  REQUEST_LIMIT_SEC,
  summaryRequestSchema,
} from '../../../domain/assistant/requests';
import { readInput, requireMember } from '../requests';
import { answerQuestion } from './chat';
import { requireConsent } from './consent';
import { MODEL_KEY } from './modelSettings';
import { summarize } from './summaries';

const WITH_MODEL = { secrets: [MODEL_KEY], timeoutSeconds: REQUEST_LIMIT_SEC };

export const askAssistant = onCall(WITH_MODEL, async request => {
  const { uid } = await requireMember(request);
  const question = readInput(request, chatRequestSchema);
  return answerQuestion(await requireConsent(uid), question);
});

export const writeSummary = onCall(WITH_MODEL, async request => {
  const { uid } = await requireMember(request);
  const period = readInput(request, summaryRequestSchema);
  return summarize(await requireConsent(uid), period);
});
