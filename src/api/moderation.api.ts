import { doc, getDoc } from 'firebase/firestore/lite';
import type { Decision } from '../../domain/places/moderation';
import type {
  QueueCursor,
  QueueList,
  QueuePage,
  DecisionDetails,
  SuspendedMember,
} from '../../domain/places/queue';
import type { RoleChange } from '../../domain/places/role';
import type { Server } from './server';

export function fetchQueuePage(
  server: Server,
  list: QueueList,
  after?: QueueCursor,
): Promise<QueuePage> {
  return server.call('listQueue', { list, after });
}

export function moderatePlace(
  server: Server,
  id: string,
  decision: Decision,
  details: DecisionDetails = {},
): Promise<void> {
  return server.call('moderatePlace', { id, decision, ...details });
}

export function dismissReportsOf(
  server: Server,
  reporterId: string,
): Promise<{ dismissed: number }> {
  return server.call('dismissReportsOf', { reporterId });
}

export function setModerator(
  server: Server,
  change: RoleChange,
): Promise<void> {
  return server.call('setModerator', change);
}

export function setSuspended(
  server: Server,
  memberId: string,
  isSuspended: boolean,
): Promise<void> {
  return server.call('setSuspended', { memberId, isSuspended });
}

export function suspendAuthor(server: Server, placeId: string): Promise<void> {
  return server.call('suspendAuthor', { id: placeId });
}

export function fetchSuspended(server: Server): Promise<SuspendedMember[]> {
  return server.call('listSuspended', {});
}

export async function fetchIsSuspended(
  server: Server,
  uid: string,
): Promise<boolean> {
  const suspension = await server.request(() =>
    getDoc(doc(server.db, 'users', uid, 'suspensions', 'map')),
  );
  return suspension.exists();
}
