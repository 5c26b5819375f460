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
import {
  fromDocument,
  isFromLaterRelease,
  toDocument,
} from '../../domain/records/documents';
import type { Collection, Revision } from '../../domain/records/records';
import { ExplainedError } from './errors';
import type { Server } from './server';

const PAGE_SIZE = 250;

/** Some of what the server took after a moment, oldest first. */
export interface Page {
  collection: Collection;
  revisions: Revision[];
  /** When the server took the last of them, by its own clock. */
  syncedAt?: Instant;
  /** Absent on the last page. */
  fetchNext?: () => Promise<Page>;
}

/** The rules refuse it if the server holds a later copy than the one that it `replaces`. */
export function uploadRevision(
  server: Server,
  uid: string,
  revision: Revision,
  replaces: Instant | undefined,
): Promise<void> {
  return server.request(() =>
    setDoc(recordAt(server, uid, revision.collection, revision.id), {
      ...toDocument(revision, replaces),
      syncedAt: serverTimestamp(),
    }),
  );
}

export async function fetchRevision(
  server: Server,
  uid: string,
  collection: Collection,
  id: string,
): Promise<Revision | undefined> {
  const snapshot = await server.request(() =>
    getDoc(recordAt(server, uid, collection, id)),
  );
  return snapshot.exists() ? toRevision(collection, snapshot) : undefined;
}

export async function fetchPageSince(
  server: Server,
  uid: string,
  collection: Collection,
  since: Instant,
): Promise<Page> {
  if (collection === 'profile') {
    const profile = await server.request(() =>
      getDoc(recordAt(server, uid, collection, uid)),
    );
    return toPage(collection, profile.exists() ? [profile] : []);
  }

  async function fetchPageAfter(
    cursor: Timestamp | QueryDocumentSnapshot,
  ): Promise<Page> {
    const { docs } = await server.request(() =>
      getDocs(
        query(
          collectionAt(server.db, 'users', uid, collection),
          orderBy('syncedAt'),
          startAfter(cursor),
          limit(PAGE_SIZE),
        ),
      ),
    );
    const lastOfFullPage = docs[PAGE_SIZE - 1];
    return {
      ...toPage(collection, docs),
      fetchNext: lastOfFullPage && (() => fetchPageAfter(lastOfFullPage)),
    };
  }
  return fetchPageAfter(Timestamp.fromMillis(since));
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

function toPage(collection: Collection, docs: QueryDocumentSnapshot[]): Page {
  return {
    collection,
    revisions: docs.map(snapshot => toRevision(collection, snapshot)),
    syncedAt: docs.at(-1)?.get('syncedAt').toMillis(),
  };
}

function toRevision(
  collection: Collection,
  snapshot: QueryDocumentSnapshot,
): Revision {
  const data = snapshot.data();
  if (isFromLaterRelease(data)) {
    throw new ExplainedError(
      'Another phone has a newer Ridgeward. Update this one to carry on syncing.',
    );
  }
  return fromDocument(collection, snapshot.id, data);
}
