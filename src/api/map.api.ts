import {
  collection,
  count,
  doc,
  documentId,
  getAggregate,
  getDoc,
  getDocs,
  limit,
  query,
  sum,
  where,
  type DocumentSnapshot,
  type Query,
} from 'firebase/firestore/lite';
import {
  cellDocumentId,
  fromCellDocument,
} from '../../domain/map/cellDocuments';
import type { Cell } from '../../domain/map/cells';
import type { Place } from '../../domain/places/place';
import { hasCode } from './errors';
import type { Server } from './server';

/** Firestore's limit for `in`. */
export const IDS_PER_QUERY = 30;

export function toPlace(snapshot: DocumentSnapshot): Place {
  return snapshot.data() as Place;
}

/** Gives nothing for a place that is deleted, or hidden from this user. */
export async function fetchPlace(
  { db, request }: Server,
  id: string,
): Promise<Place | undefined> {
  try {
    const snapshot = await request(() => getDoc(doc(db, 'places', id)));
    return snapshot.exists() ? toPlace(snapshot) : undefined;
  } catch (error) {
    if (hasCode(error, 'permission-denied')) {
      return undefined;
    }
    throw error;
  }
}

/** For up to `IDS_PER_QUERY` geohashes. One that holds no places has no cell. */
export async function fetchCells(
  { db, request }: Server,
  geohashes: string[],
): Promise<Cell[]> {
  const wanted = query(
    collection(db, 'mapCells'),
    where(documentId(), 'in', geohashes.map(cellDocumentId)),
    limit(IDS_PER_QUERY),
  );
  const { docs } = await request(() => getDocs(wanted));
  return docs.map(cell => fromCellDocument(cell.id, cell.data()));
}

function visibleAmong({ db }: Server, ids: string[]): Query {
  return query(
    collection(db, 'places'),
    where('state', '==', 'visible'),
    where('id', 'in', ids),
    limit(IDS_PER_QUERY),
  );
}

/** For up to `IDS_PER_QUERY` ids. */
export async function fetchVisiblePlaces(
  server: Server,
  ids: string[],
): Promise<Place[]> {
  const found = await server.request(() => getDocs(visibleAmong(server, ids)));
  return found.docs.map(toPlace);
}

/** For up to `IDS_PER_QUERY` ids, at the cost of one read. */
export async function fetchRevisionTotal(
  server: Server,
  ids: string[],
): Promise<{ visible: number; revisions: number }> {
  const totals = await server.request(() =>
    getAggregate(visibleAmong(server, ids), {
      visible: count(),
      revisions: sum('revision'),
    }),
  );
  return totals.data();
}
