import type { CoreServices, Unsubscribe } from '../../services/core';
import { MAP_QUERIES, type MapStores } from './mapStores';
import { dropGonePlaces, readPlace, renewKeptPlaces } from './recheck';

/** At each new contact with the server, checks the cache and renews what is shown. */
export function keepMapFresh(
  map: MapStores,
  onForeground: CoreServices['onForeground'],
): Unsubscribe {
  const { server, account, cache, areas, keptIds, keptPhotos } = map;

  function listKeptPhotos(): void {
    const { places } = cache.state.getState();
    const byId = new Map(places.map(place => [place.id, place.photoIds]));
    keptPhotos.setState(
      keptIds().map(id => byId.get(id) ?? []),
      true,
    );
  }

  // What fails here is tried again at the next contact.
  function renewKept(): void {
    listKeptPhotos();
    renewKeptPlaces(server, cache, keptIds()).catch(() => {});
  }

  function recheck(): void {
    renewShown(map);
    renewKept();
    dropGonePlaces(server, cache).catch(() => {});
  }

  const stops = [
    onForeground(recheck),
    server.status.subscribe(({ isOnline }) => isOnline && recheck()),
    cache.state.subscribe(listKeptPhotos),
    areas.state.subscribe(
      (now, before) => now.areas !== before.areas && renewKept(),
    ),
    account?.records.onWritten(({ saves }) => saves && renewKept()),
  ];
  recheck();
  return () => stops.forEach(stop => stop?.());
}

/** After any change to a place, deleting it too. It never rejects. */
export async function notePlaceChanged(
  map: MapStores,
  placeId: string,
): Promise<void> {
  await Promise.allSettled([readPlace(map.server, map.cache, placeId)]);
  renewShown(map);
}

function renewShown({ cells, queries }: MapStores): void {
  cells.clear();
  queries.invalidateQueries({ queryKey: [MAP_QUERIES] });
}
