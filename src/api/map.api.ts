import {
  and,
  collection,
  doc,
  documentId,
  getCount,
  getDoc,
  getDocs,
  limit,
  or,
  orderBy,
  query,
  where,
  type DocumentSnapshot,
  type Query,
} from 'firebase/firestore/lite';
import type { GeohashRange } from 'geofire-common';
import { inChunks } from '../../domain/lists';
import { joinRanges } from '../../domain/places/geohash';
import {
  cellDocumentId,
  cellsIn,
  type Cell,
} from '../../domain/places/mapCells';
import type { Place } from '../../domain/places/place';
import { hasCode } from './errors';
import type { Server } from './server';

/** Firestore's limit for `in`. */
export const IDS_PER_QUERY = 30;
/** Each range takes three of the 100 filters that a query may have. */
export const RANGES_PER_QUERY = 30;

const IS_VISIBLE = where('state', '==', 'visible');

export function toPlace(snapshot: DocumentSnapshot): Place {
  const fields = snapshot.data() ?? {};
  // Only the server's queries need them, and they would swell the cache.
  delete fields.searchTerms;
  return fields as Place;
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

/** For up to `IDS_PER_QUERY` parents. */
export async function fetchChildCells(
  { db, request }: Server,
  parents: string[],
): Promise<Cell[]> {
  const isWanted = where(documentId(), 'in', parents.map(cellDocumentId));
  const { docs } = await request(() =>
    getDocs(query(collection(db, 'mapCells'), isWanted)),
  );
  return docs.flatMap(cell => cellsIn({ children: cell.get('children') }));
}

export async function fetchPlacesIn(
  { db, request }: Server,
  ranges: GeohashRange[],
  most: number,
): Promise<Place[]> {
  const places: Place[] = [];
  for (const chunk of inChunks(joinRanges(ranges), RANGES_PER_QUERY)) {
    const filters = chunk.map(([start, end]) =>
      and(where('geohash', '>=', start), where('geohash', '<', end)),
    );
    const inRanges = query(
      collection(db, 'places'),
      and(IS_VISIBLE, or(...filters)),
      orderBy('geohash'),
      limit(most - places.length),
    );
    const { docs } = await request(() => getDocs(inRanges));
    places.push(...docs.map(toPlace));
    if (places.length === most) {
      break;
    }
  }
  return places;
}

function visibleAmong({ db }: Server, ids: string[]): Query {
  return query(collection(db, 'places'), IS_VISIBLE, where('id', 'in', ids));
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
export async function countVisiblePlaces(
  server: Server,
  ids: string[],
): Promise<number> {
  const found = await server.request(() => getCount(visibleAmong(server, ids)));
  return found.data().count;
}
