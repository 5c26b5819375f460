import { onCall } from 'firebase-functions/v2/https';
import { object } from 'yup';
import { replyReportSchema } from '../../../domain/assistant/replyReports';
import {
  chatRequestSchema,
  REQUEST_LIMIT_SEC,
  summaryRequestSchema,
} from '../../../domain/assistant/requests';
import { idSchema } from '../../../domain/ids';
import { requireNotSuspended } from '../places/suspensions';
import { readInput, requireMember, requireModerator } from '../requests';
import { answerQuestion } from './chat';
import { requireConsent } from './consent';
import { MODEL_KEY } from './modelSettings';
import {
  closeReplyReport,
  fileReplyReport,
  readReportedReplies,
} from './replyReports';
import { eraseSummary, summarize } from './summaries';

const WITH_MODEL = { secrets: [MODEL_KEY], timeoutSeconds: REQUEST_LIMIT_SEC };

const oneIdSchema = object({ id: idSchema() });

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

export const removeSummary = onCall(async request => {
  const { uid } = await requireMember(request);
  return eraseSummary(uid, readInput(request, oneIdSchema).id);
});

export const reportReply = onCall(async request => {
  const { uid } = await requireMember(request);
  await requireNotSuspended(uid);
  await fileReplyReport(uid, readInput(request, replyReportSchema));
});

export const listReportedReplies = onCall(async request => {
  await requireModerator(request);
  return readReportedReplies();
});

export const reviewReportedReply = onCall(async request => {
  await requireModerator(request);
  await closeReplyReport(readInput(request, oneIdSchema).id);
});
