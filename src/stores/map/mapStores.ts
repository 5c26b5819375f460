import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { NO_FILTERS, type Filters } from '../../../domain/map/filters';
import type { Origin } from '../../../domain/map/format';
import type { Camera, Viewport } from '../../../domain/places/camera';
import type { Server } from '../../api/server';
import type { RuntimeServices } from '../../services';
import type { KeyValueStore } from '../../services/core';
import type { Account } from '../account';
import type { PhotoCache } from '../photos/photoCache';
import { createCellCache, type CellCache } from './cellCache';
import { openCellShelf } from './cellShelf';
import { createLocator, type Locator } from './location';
import { openAreaStore, type AreaStore } from './offlineAreas';
import { openPlaceCache, type PlaceCache } from './placeCache';
import { savedIdsOf } from './saves';

/** The start of the key of every query that reads cells or places. */
export const MAP_QUERIES = 'map';

export interface MapState {
  filters: Filters;
  /** Where the map was last sent. */
  camera?: Camera;
  /** Where it came to rest. */
  viewport?: Viewport;
  /** The town or landmark that was chosen in Search. */
  landmark?: Required<Origin>;
  /** The place that "Show on the map" was asked for. No filter hides it. */
  shownPlaceId?: string;
}

/** The map's stores, for one member or for a visitor. */
export interface MapStores {
  state: StoreApi<MapState>;
  /** What the map shows at this instant, in the middle of a drag too. */
  live: { viewport?: Viewport };
  /** The member's own, so that the places they looked at leave with them. */
  storage: KeyValueStore;
  cache: PlaceCache;
  cells: CellCache;
  areas: AreaStore;
  locator: Locator;
  server: Server;
  queries: QueryClient;
  account?: Account;
  now: RuntimeServices['now'];
  /** The places that stay on the phone, saved ones first. */
  keptIds(): string[];
  /** The photo ids of each of those places. */
  keptPhotos: StoreApi<string[][]>;
}

interface Sources {
  services: RuntimeServices;
  server: Server;
  phoneStorage: KeyValueStore;
  account?: Account;
  queries: QueryClient;
  photos: PhotoCache;
}

export function openMapStores({
  services,
  server,
  phoneStorage,
  account,
  queries,
  photos,
}: Sources): MapStores {
  const { now, findLocation, offlinePacks } = services;
  const storage = account?.storage ?? phoneStorage;
  const areas = openAreaStore(phoneStorage, offlinePacks);

  function keptIds(): string[] {
    const inAreas = areas.state.getState().areas.flatMap(area => area.placeIds);
    return [...new Set([...savedIdsOf(account), ...inAreas])];
  }

  const shelf = openCellShelf(storage, now, account?.closed);
  const cells = createCellCache(server, shelf, now);
  const cache = openPlaceCache({
    storage,
    now,
    keptIds,
    onDrop(gone) {
      photos.forget(gone.photoIds);
      cells.dropPlace(gone.id);
    },
    closed: account?.closed,
  });

  return {
    state: createStore<MapState>(() => ({ filters: NO_FILTERS })),
    live: {},
    storage,
    cache,
    cells,
    areas,
    locator: createLocator(findLocation, now),
    server,
    queries,
    account,
    now,
    keptIds,
    keptPhotos: createStore<string[][]>(() => []),
  };
}
