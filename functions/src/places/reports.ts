import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { withReportCount } from '../../../domain/places/moderation';
import { db } from '../firebase';
import { recount } from './recount';
import { findPlace } from './store';

const reports = db.collection('reports');

/** The reports that no moderator has decided on. Each has a different reporter. */
export async function openReportsOn(
  placeId: string,
): Promise<QueryDocumentSnapshot[]> {
  const { docs } = await reports.where('placeId', '==', placeId).get();
  return docs.filter(report => !report.get('isReviewed'));
}

export const countReports = onDocumentCreated(
  { document: 'reports/{id}', retry: true },
  async ({ data, params }) => {
    const placeId: string | undefined = data?.get('placeId');
    if (!placeId) {
      return;
    }
    await recount(placeId, {
      field: 'reportCount',
      count: async id => (await openReportsOn(id)).length,
      apply: withReportCount,
    });
    if (!(await findPlace(placeId))) {
      await reports.doc(params.id).delete();
    }
  },
);

/**
 * Removes a deleted member's reports. One that still waits for a moderator is
 * kept under a new id without its reporter, so its place stays in the queue.
 */
export async function withdrawReportsOf(uid: string): Promise<void> {
  const made = await reports.where('reporterId', '==', uid).select().get();
  for (const { ref } of made.docs) {
    await db.runTransaction(async transaction => {
      const report = (await transaction.get(ref)).data();
      if (report && !report.isReviewed) {
        transaction.create(reports.doc(), { ...report, reporterId: undefined });
      }
      transaction.delete(ref);
    });
  }
}
