import {
  collection as collectionAt,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  type DocumentReference,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';
import type { Instant } from '../../domain/calendar/days';
import type { Collection, Revision } from '../../domain/records/records';
import type { Server } from './server';

const PAGE_SIZE = 250;

export interface ServerRevision extends Revision {
  /** When the server took it, by the server's clock. */
  syncedAt: Instant;
}

/** The rules refuse a revision that is not newer than the server's. */
export function uploadRevision(
  server: Server,
  uid: string,
  { collection, id, updatedAt, fields }: Revision,
): Promise<void> {
  return server.request(() =>
    setDoc(recordAt(server, uid, collection, id), {
      ...(fields ?? { deleted: true }),
      updatedAt,
      syncedAt: serverTimestamp(),
    }),
  );
}

export async function fetchRevision(
  server: Server,
  uid: string,
  collection: Collection,
  id: string,
): Promise<ServerRevision | undefined> {
  const snapshot = await server.request(() =>
    getDoc(recordAt(server, uid, collection, id)),
  );
  return snapshot.exists() ? toRevision(collection, snapshot) : undefined;
}

/** What the server took after `since`, oldest first. */
export async function fetchRevisionsSince(
  server: Server,
  uid: string,
  collection: Collection,
  since: Instant,
): Promise<ServerRevision[]> {
  if (collection === 'profile') {
    const profile = await fetchRevision(server, uid, collection, uid);
    return profile ? [profile] : [];
  }

  const found: QueryDocumentSnapshot[] = [];
  let mayHaveMore = true;
  while (mayHaveMore) {
    const nextPage = query(
      collectionAt(server.db, 'users', uid, collection),
      orderBy('syncedAt'),
      startAfter(found.at(-1) ?? Timestamp.fromMillis(since)),
      limit(PAGE_SIZE),
    );
    const page = await server.request(() => getDocs(nextPage));
    found.push(...page.docs);
    mayHaveMore = page.size === PAGE_SIZE;
  }
  return found.map(snapshot => toRevision(collection, snapshot));
}

function recordAt(
  server: Server,
  uid: string,
  collection: Collection,
  id: string,
): DocumentReference {
  return collection === 'profile'
    ? doc(server.db, 'users', uid)
    : doc(server.db, 'users', uid, collection, id);
}

function toRevision(
  collection: Collection,
  snapshot: QueryDocumentSnapshot,
): ServerRevision {
  const { updatedAt, syncedAt, deleted, ...fields } = snapshot.data();
  return {
    collection,
    id: snapshot.id,
    updatedAt,
    syncedAt: syncedAt.toMillis(),
    fields: deleted ? null : fields,
  };
}
