import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { HttpsError, onCall } from 'firebase-functions/v2/https';
import { string } from 'yup';
import { placeDetailsSchema } from '../../../domain/places/details';
import {
  withOpenReports,
  type Report,
} from '../../../domain/places/moderation';
import { REPORT_REASONS } from '../../../domain/places/place';
import { readAllowance } from '../allowance';
import { db } from '../firebase';
import { inTurn } from '../inTurn';
import { deletions, readAll } from '../records';
import { readInput, requireMember } from '../requests';
import { reports } from './documents';
import { recount } from './recount';
import { findPlace } from './store';
import { requireNotSuspended } from './suspensions';

const reportSchema = placeDetailsSchema.pick(['id']).shape({
  reason: string().oneOf(REPORT_REASONS).required(),
});

export const reportPlace = onCall(async request => {
  const { uid } = await requireMember(request);
  const { id: placeId, reason } = readInput(request, reportSchema);
  await requireNotSuspended(uid);
  const place = await findPlace(placeId);
  const report = reports.doc(`${placeId}_${uid}`);

  await inTurn(`reports/${uid}`, () =>
    db.runTransaction(async transaction => {
      if ((await transaction.get(report)).exists) {
        throw new HttpsError(
          'already-exists',
          'You have already reported this place.',
        );
      }
      if (place?.state !== 'visible') {
        throw new HttpsError(
          'not-found',
          'This place is no longer on the map.',
        );
      }
      (await readAllowance(transaction, uid, 'reports')).spend();
      transaction.create(report, {
        placeId,
        reporterId: uid,
        reason,
        createdAt: FieldValue.serverTimestamp(),
      });
    }),
  );
});

/** The reports that no moderator has decided on. Each has a different reporter. */
export async function openReportsOn(placeId: string): Promise<Report[]> {
  const all = await readAll<Report>(reports.where('placeId', '==', placeId));
  return all.filter(report => !report.isReviewed);
}

export const countReports = onDocumentCreated(
  { document: 'reports/{id}', retry: true },
  async ({ data, params }) => {
    const placeId: string | undefined = data?.get('placeId');
    if (!placeId) {
      return;
    }
    await recount(
      placeId,
      async id =>
        Promise.all((await openReportsOn(id)).map(withoutDeletedReporter)),
      withOpenReports,
    );
    if (!(await findPlace(placeId))) {
      await reports.doc(params.id).delete();
    }
  },
);

/** An account is deleted at once, but its reports are withdrawn a little later. */
async function withoutDeletedReporter(report: Report): Promise<Report> {
  const isDeleted =
    report.reporterId && (await deletions.doc(report.reporterId).get()).exists;
  return isDeleted ? { ...report, reporterId: undefined } : report;
}

/**
 * Removes a deleted member's reports. One that still waits for a moderator is
 * kept under a new id without its reporter, so its place stays in the queue.
 */
export async function withdrawReportsOf(uid: string): Promise<void> {
  const made = await reports.where('reporterId', '==', uid).select().get();
  const formerReporterId = randomUUID();
  for (const { ref } of made.docs) {
    await db.runTransaction(async transaction => {
      const report = (await transaction.get(ref)).data();
      if (report && !report.isReviewed) {
        transaction.create(reports.doc(), {
          ...report,
          reporterId: undefined,
          formerReporterId,
        });
      }
      transaction.delete(ref);
    });
  }
}
