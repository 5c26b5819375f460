import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Instant } from '../../../domain/calendar/days';
import { sortBy } from '../../../domain/lists';
import type { Place } from '../../../domain/places/place';
import type { KeyValueStore } from '../../services/core';
import { readStored, storedIds, writeStored } from '../../storage/stored';

/** Besides the saved places, and those of downloaded areas. */
export const MOST_RECENT_PLACES = 600;
/** What was read this recently is not read again for a map move. */
export const FRESH_MS = 5 * 60_000;

export interface CachedPlace {
  place: Place;
  readAt: Instant;
}

/** The visible places that this phone has read. Pins and lists come from here. */
export interface PlaceCache {
  state: StoreApi<{ places: Place[] }>;
  put(places: Place[]): void;
  /** For places that were hidden or deleted. */
  drop(ids: string[]): void;
  wasReadWithin(id: string, ms: number): boolean;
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
  const state = createStore(() => ({ places: list() }));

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

  return {
    state,
    wasReadWithin: (id, ms) =>
      Math.abs(now() - (entries.get(id)?.readAt ?? 0)) < ms,
    put(places) {
      if (places.length > 0 && !closed?.aborted) {
        places.forEach(write);
        makeRoom();
        state.setState({ places: list() });
      }
    },
    drop(ids) {
      for (const { place } of ids.flatMap(id => entries.get(id) ?? [])) {
        remove(place.id);
        onDrop(place);
        state.setState({ places: list() });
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
