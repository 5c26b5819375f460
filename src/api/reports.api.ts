import { doc, getDoc } from 'firebase/firestore/lite';
import type { ReportReason } from '../../domain/places/place';
import type { Server } from './server';

export function reportPlace(
  server: Server,
  placeId: string,
  reason: ReportReason,
): Promise<void> {
  return server.call('reportPlace', { id: placeId, reason });
}

export async function hasReported(
  server: Server,
  uid: string,
  placeId: string,
): Promise<boolean> {
  const report = await server.request(() =>
    getDoc(doc(server.db, 'reports', `${placeId}_${uid}`)),
  );
  return report.exists();
}
