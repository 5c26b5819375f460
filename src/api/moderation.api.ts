import {
  collection,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';
import type { Decision, ReportReason } from '../../domain/places/moderation';
import type { Place } from '../../domain/places/place';
import type { RoleChange } from '../../domain/places/role';
import { toPlace } from './map.api';
import type { Server } from './server';

const PAGE_SIZE = 20;

const LISTS = {
  reported: [where('reportCount', '>', 0), orderBy('reportCount', 'desc')],
  hidden: [
    where('hiddenBy', 'array-contains', 'moderator'),
    orderBy('updatedAt', 'desc'),
  ],
};
export type QueueList = keyof typeof LISTS;

export interface QueuedPlace extends Place {
  /** One for each report that waits for a decision. */
  reasons: ReportReason[];
}

export interface QueuePage {
  places: QueuedPlace[];
  /** Where the next page starts, if there may be one. */
  next?: QueryDocumentSnapshot;
}

export async function fetchQueuePage(
  server: Server,
  list: QueueList,
  after?: QueryDocumentSnapshot,
): Promise<QueuePage> {
  const page = query(
    collection(server.db, 'places'),
    ...LISTS[list],
    ...(after ? [startAfter(after)] : []),
    limit(PAGE_SIZE),
  );
  const { docs } = await server.request(() => getDocs(page));
  const places = await Promise.all(
    docs.map(place => withReasons(server, toPlace(place))),
  );
  return { places, next: docs[PAGE_SIZE - 1] };
}

async function withReasons(server: Server, place: Place): Promise<QueuedPlace> {
  // The rules keep the reports on a moderator's own place from them.
  if (place.authorId === server.auth.currentUser?.uid) {
    return { ...place, reasons: [] };
  }
  const { docs } = await server.request(() =>
    getDocs(
      query(collection(server.db, 'reports'), where('placeId', '==', place.id)),
    ),
  );
  const open = docs.filter(report => !report.get('isReviewed'));
  return { ...place, reasons: open.map(report => report.get('reason')) };
}

export function moderatePlace(
  server: Server,
  id: string,
  decision: Decision,
): Promise<void> {
  return server.call('moderatePlace', { id, decision });
}

export function setModerator(
  server: Server,
  change: RoleChange,
): Promise<void> {
  return server.call('setModerator', change);
}
