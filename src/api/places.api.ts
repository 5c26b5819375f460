import { collection, getDocs, query, where } from 'firebase/firestore/lite';
import { FunctionsError } from 'firebase/functions';
import { sortBy } from '../../domain/lists';
import type { PlaceDetails } from '../../domain/places/details';
import type { Place } from '../../domain/places/place';
import { toPlace } from './map.api';
import type { Server } from './server';

export async function publishPlace(
  server: Server,
  details: PlaceDetails,
): Promise<void> {
  await server.call('publishPlace', details);
}

/** The place that a refused one duplicates, if this member may see it. */
export function duplicatedPlaceId(error: unknown): string | undefined {
  const details = error instanceof FunctionsError ? error.details : undefined;
  return details && typeof details === 'object' && 'placeId' in details
    ? String(details.placeId)
    : undefined;
}

export function setPlaceHidden(
  server: Server,
  id: string,
  isHidden: boolean,
): Promise<void> {
  return server.call('setPlaceHidden', { id, isHidden });
}

export function deletePlace(server: Server, id: string): Promise<void> {
  return server.call('deletePlace', { id });
}

/** Newest first, hidden ones included. */
export async function fetchPlacesBy(
  server: Server,
  uid: string,
): Promise<Place[]> {
  const { docs } = await server.request(() =>
    getDocs(
      query(collection(server.db, 'places'), where('authorId', '==', uid)),
    ),
  );
  return sortBy(docs.map(toPlace), place => -place.createdAt);
}
