import { collection, getDocs, query, where } from 'firebase/firestore/lite';
import { FunctionsError } from 'firebase/functions';
import { authorKeyOf } from '../../domain/places/authorKey';
import type { PlaceDetails } from '../../domain/places/details';
import { withFormChanges } from '../../domain/places/editing';
import type { Place } from '../../domain/places/place';
import { fetchPlace, toPlace } from './map.api';
import type { Server } from './server';

export async function publishPlace(
  server: Server,
  details: PlaceDetails,
): Promise<void> {
  await server.call('publishPlace', details);
}

/** Sends what the form changed, over the place as the server has it now. */
export async function editPlace(
  server: Server,
  opened: PlaceDetails,
  submitted: PlaceDetails,
): Promise<void> {
  const current = await fetchPlace(server, opened.id);
  // For a place that is gone, the server's refusal says so.
  await publishPlace(
    server,
    current ? withFormChanges(current, opened, submitted) : submitted,
  );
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

/** Hidden ones first, since they may need attention, then by name. */
export async function fetchPlacesBy(
  server: Server,
  uid: string,
): Promise<Place[]> {
  const { docs } = await server.request(() =>
    getDocs(
      query(
        collection(server.db, 'places'),
        where('authorKey', '==', authorKeyOf(uid)),
      ),
    ),
  );
  return docs
    .map(toPlace)
    .sort(
      (one, other) =>
        one.state.localeCompare(other.state) ||
        one.name.localeCompare(other.name),
    );
}
