import {
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
  type DocumentReference,
} from 'firebase/firestore/lite';
import type { ReportReason } from '../../domain/places/moderation';
import { ExplainedError, hasCode } from './errors';
import type { Server } from './server';

export async function reportPlace(
  server: Server,
  uid: string,
  placeId: string,
  reason: ReportReason,
): Promise<void> {
  const report = {
    placeId,
    reporterId: uid,
    reason,
    createdAt: serverTimestamp(),
  };
  try {
    await server.request(() => setDoc(reportAt(server, uid, placeId), report));
  } catch (error) {
    if (!hasCode(error, 'permission-denied')) {
      throw error;
    }
    // The rules refuse a second report, and one on a place that is off the map.
    throw new ExplainedError(
      (await hasReported(server, uid, placeId))
        ? 'You have already reported this place.'
        : 'This place is no longer on the map.',
    );
  }
}

export async function hasReported(
  server: Server,
  uid: string,
  placeId: string,
): Promise<boolean> {
  const report = await server.request(() =>
    getDoc(reportAt(server, uid, placeId)),
  );
  return report.exists();
}

function reportAt(
  server: Server,
  uid: string,
  placeId: string,
): DocumentReference {
  return doc(server.db, 'reports', `${placeId}_${uid}`);
}
