import type { CoreServices, Unsubscribe } from '../../services/core';
import { MAP_QUERIES, type MapStores } from './mapStores';
import { readPlace, renewPlaces } from './recheck';
import { savedIdsOf } from './saves';

/** Saved places are checked at every contact, and the rest this often. */
const CHECK_ALL_EVERY_MS = 60 * 60_000;

/** At each new contact with the server, renews what the phone holds and shows. */
export function keepMapFresh(
  map: MapStores,
  onForeground: CoreServices['onForeground'],
): Unsubscribe {
  const { server, account, cache, areas, keptIds, keptPhotos, now } = map;
  let checkedAllAt = 0;

  function listKeptPhotos(): void {
    const { places } = cache.state.getState();
    const byId = new Map(places.map(place => [place.id, place.photoIds]));
    keptPhotos.setState(
      keptIds().map(id => byId.get(id) ?? []),
      true,
    );
  }

  async function renewCache(): Promise<void> {
    if (Math.abs(now() - checkedAllAt) < CHECK_ALL_EVERY_MS) {
      return renewPlaces(server, cache, savedIdsOf(account));
    }
    const opened = cache.state.getState().places.map(place => place.id);
    await renewPlaces(server, cache, [...new Set([...keptIds(), ...opened])]);
    checkedAllAt = now();
  }

  // What fails in these two is tried again at the next contact.
  function fetchNewSaves(): void {
    const held = new Set(cache.state.getState().places.map(({ id }) => id));
    const missing = savedIdsOf(account).filter(id => !held.has(id));
    listKeptPhotos();
    renewPlaces(server, cache, missing).catch(() => {});
  }

  function renewAll(): void {
    renewShown(map);
    renewCache()
      .then(areas.resume)
      .catch(() => {});
  }

  const stops = [
    onForeground(renewAll),
    server.status.subscribe(({ isOnline }) => isOnline && renewAll()),
    cache.state.subscribe(listKeptPhotos),
    areas.state.subscribe(
      (next, before) => next.areas !== before.areas && listKeptPhotos(),
    ),
    account?.records.onWritten(({ saves }) => saves && fetchNewSaves()),
  ];
  listKeptPhotos();
  renewAll();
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

/** Only a screen that is in front reads its cells again. */
export function renewShown({ cells, queries }: MapStores): void {
  cells.expire();
  queries.invalidateQueries({ queryKey: [MAP_QUERIES] });
}
