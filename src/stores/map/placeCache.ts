import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Instant } from '../../../domain/calendar/days';
import { sortBy } from '../../../domain/lists';
import type { Place } from '../../../domain/places/place';
import type { KeyValueStore } from '../../services/core';
import { readStored, storedIds, writeStored } from '../../storage/stored';

/** Besides the saved places, and those of downloaded areas. */
export const MOST_RECENT_PLACES = 600;

export interface CachedPlace {
  place: Place;
  readAt: Instant;
}

interface CacheState {
  places: Place[];
  /** By id, the kept places that were found to be hidden or deleted. */
  gone: Record<string, { name?: string }>;
}

/** The whole places on this phone: those that were opened, saved or downloaded. */
export interface PlaceCache {
  state: StoreApi<CacheState>;
  put(places: Place[]): void;
  /** For places that were hidden or deleted. */
  drop(ids: string[]): void;
}

interface Options {
  storage: KeyValueStore;
  now: () => Instant;
  /** The places that never make room for others. */
  keptIds: () => string[];
  onDrop: (place: Place) => void;
  closed?: AbortSignal;
}

export function openPlaceCache(options: Options): PlaceCache {
  const { storage, now, keptIds, onDrop, closed } = options;
  const entries = readEntries(storage);
  const list = (): Place[] => [...entries.values()].map(entry => entry.place);
  const state = createStore<CacheState>(() => ({
    places: list(),
    gone: readStored(storage, 'map/gonePlaces') ?? {},
  }));

  function remove(id: string): void {
    entries.delete(id);
    writeStored(storage, `place/${id}`, undefined);
  }

  function write(place: Place): void {
    // An unchanged place stays the same object, so that its pin doesn't render.
    const held = entries.get(place.id)?.place;
    const isUnchanged = JSON.stringify(held) === JSON.stringify(place);
    const entry = { place: held && isUnchanged ? held : place, readAt: now() };
    entries.set(place.id, entry);
    writeStored(storage, `place/${place.id}`, entry);
  }

  function makeRoom(): void {
    const kept = new Set(keptIds());
    const recent = [...entries.values()].filter(
      ({ place }) => !kept.has(place.id),
    );
    sortBy(recent, entry => -entry.readAt)
      .slice(MOST_RECENT_PLACES)
      .forEach(({ place }) => remove(place.id));
  }

  function publish(newlyGone: CacheState['gone'] = {}): void {
    const kept = new Set(keptIds());
    const gone = Object.fromEntries(
      Object.entries({ ...newlyGone, ...state.getState().gone }).filter(
        ([id]) => kept.has(id) && !entries.has(id),
      ),
    );
    writeStored(storage, 'map/gonePlaces', gone);
    state.setState({ places: list(), gone });
  }

  return {
    state,
    put(places) {
      if (places.length > 0 && !closed?.aborted) {
        places.forEach(write);
        makeRoom();
        publish();
      }
    },
    drop(ids) {
      if (ids.length > 0 && !closed?.aborted) {
        const names = ids.map(id => [
          id,
          { name: entries.get(id)?.place.name },
        ]);
        for (const { place } of ids.flatMap(id => entries.get(id) ?? [])) {
          remove(place.id);
          onDrop(place);
        }
        publish(Object.fromEntries(names));
      }
    },
  };
}

function readEntries(storage: KeyValueStore): Map<string, CachedPlace> {
  return new Map(
    storedIds(storage, 'place/')
      .flatMap(id => readStored(storage, `place/${id}`) ?? [])
      .map(entry => [entry.place.id, entry]),
  );
}
