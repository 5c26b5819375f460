import { inChunks } from '../../../domain/lists';
import type { Place } from '../../../domain/places/place';
import {
  countVisiblePlaces,
  fetchPlace,
  fetchVisiblePlaces,
  IDS_PER_QUERY,
} from '../../api/map.api';
import type { Server } from '../../api/server';
import type { PlaceCache } from './placeCache';

const REREAD_KEPT_AFTER_MS = 7 * 24 * 60 * 60_000;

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

/** Counting tells, for one read, whether any of 30 places is gone. */
export async function dropGonePlaces(
  server: Server,
  cache: PlaceCache,
): Promise<void> {
  const ids = cache.state.getState().places.map(place => place.id);
  for (const chunk of inChunks(ids, IDS_PER_QUERY)) {
    if ((await countVisiblePlaces(server, chunk)) < chunk.length) {
      await rereadPlaces(server, cache, chunk);
    }
  }
}

/** Fetches those that were saved on another phone, and renews old copies. */
export function renewKeptPlaces(
  server: Server,
  cache: PlaceCache,
  ids: string[],
): Promise<void> {
  const due = ids.filter(id => !cache.wasReadWithin(id, REREAD_KEPT_AFTER_MS));
  return rereadPlaces(server, cache, due);
}
