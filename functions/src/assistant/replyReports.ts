import { createHash } from 'node:crypto';
import type { Query } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import type { ChatMessage } from '../../../domain/assistant/chat';
import type {
  ReplyReportRequest,
  ReportedReply,
} from '../../../domain/assistant/replyReports';
import { formatPercent } from '../../../domain/units/format';
import { readAllowance } from '../allowance';
import { db } from '../firebase';
import { inTurn } from '../inTurn';
import { readAll, recordsOf } from '../records';

const SHOWN_AT_ONCE = 20;

// No rule opens this collection, so only these functions read it.
const replyReports = db.collection('replyReports');

/** The words are the server's own copy of the reply. A repeat changes nothing. */
export function fileReplyReport(
  uid: string,
  { replyId, reason }: ReplyReportRequest,
): Promise<void> {
  const report = replyReports.doc(reportIdOf(uid, replyId));
  const reply = recordsOf(uid, 'chatMessages').doc(replyId);

  return inTurn(`reports/${uid}`, () =>
    db.runTransaction(async transaction => {
      const [earlier, found] = await transaction.getAll(report, reply);
      const allowance = await readAllowance(transaction, uid, 'reports');
      if (found?.get('role') !== 'assistant') {
        throw new HttpsError('not-found', 'None of your chats has that reply.');
      }
      if (!earlier?.exists) {
        allowance.spend();
        transaction.create(report, {
          reporterId: uid,
          text: wordsOf(found.data() as ChatMessage),
          reason,
          createdAt: Date.now(),
        });
      }
    }),
  );
}

/** Those that have waited longest. */
export function readReportedReplies(): Promise<ReportedReply[]> {
  return readAll(
    replyReports
      .orderBy('createdAt')
      .limit(SHOWN_AT_ONCE)
      .select('text', 'reason', 'createdAt'),
  );
}

export function closeReplyReport(id: string): Promise<void> {
  return db.runTransaction(async transaction => {
    const report = await transaction.get(replyReports.doc(id));
    if (!report.exists) {
      throw new HttpsError('failed-precondition', 'Already decided.');
    }
    transaction.delete(report.ref);
  });
}

export function replyReportsOf(uid: string): Query {
  return replyReports.where('reporterId', '==', uid);
}

/** A reply is part of its member's chat, so it is erased with the rest. */
export async function deleteReplyReportsOf(uid: string): Promise<void> {
  const { docs } = await replyReportsOf(uid).select().get();
  await Promise.all(docs.map(report => report.ref.delete()));
}

/** Moderators see the id, so it must not spell out the uid. */
function reportIdOf(uid: string, replyId: string): string {
  return createHash('sha256').update(`${uid}/${replyId}`).digest('hex');
}

function wordsOf({ text, proposal }: ChatMessage): string {
  return proposal
    ? `${text}\n\nSuggested intensity ${formatPercent(proposal.intensityFactor)}: ${proposal.note}`
    : text;
}
