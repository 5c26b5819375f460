import { inChunks, sumBy } from '../../../domain/lists';
import type { Place } from '../../../domain/places/place';
import {
  fetchPlace,
  fetchRevisionTotal,
  fetchVisiblePlaces,
  IDS_PER_QUERY,
} from '../../api/map.api';
import type { Server } from '../../api/server';
import type { PlaceCache } from './placeCache';

/** An author or a moderator gets a hidden place too, but it is not cached. */
export async function readPlace(
  server: Server,
  cache: PlaceCache,
  id: string,
): Promise<Place | undefined> {
  const place = await fetchPlace(server, id);
  if (place?.state === 'visible') {
    cache.put([place]);
  } else {
    cache.drop([id]);
  }
  return place;
}

export async function rereadPlaces(
  server: Server,
  cache: PlaceCache,
  ids: string[],
): Promise<void> {
  for (const chunk of inChunks(ids, IDS_PER_QUERY)) {
    const found = await fetchVisiblePlaces(server, chunk);
    cache.put(found);
    cache.drop(chunk.filter(id => !found.some(place => place.id === id)));
  }
}

/**
 * Brings these places up to date. Revisions only rise, so their total tells,
 * for one read, whether any of 30 places has changed or gone.
 */
export async function renewPlaces(
  server: Server,
  cache: PlaceCache,
  ids: string[],
): Promise<void> {
  const wanted = new Set(ids);
  const held = cache.state.getState().places.filter(({ id }) => wanted.has(id));
  const heldIds = new Set(held.map(place => place.id));
  await rereadPlaces(
    server,
    cache,
    ids.filter(id => !heldIds.has(id)),
  );

  for (const chunk of inChunks(held, IDS_PER_QUERY)) {
    const itsIds = chunk.map(place => place.id);
    const { visible, revisions } = await fetchRevisionTotal(server, itsIds);
    const isCurrent =
      visible === chunk.length &&
      revisions === sumBy(chunk, place => place.revision ?? 0);
    if (!isCurrent) {
      await rereadPlaces(server, cache, itsIds);
    }
  }
}
