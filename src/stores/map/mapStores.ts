import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Camera, Viewport } from '../../../domain/places/camera';
import { NO_FILTERS, type Filters } from '../../../domain/places/filters';
import type { Server } from '../../api/server';
import type { RuntimeServices } from '../../services';
import type { KeyValueStore } from '../../services/core';
import type { Account } from '../account';
import type { PhotoCache } from '../photos/photoCache';
import { createCellCache, type CellCache } from './cellCache';
import { createExplorer, type Explorer } from './explorer';
import { createLocator, type Locator } from './location';
import { openAreaStore, type AreaStore } from './offlineAreas';
import { openPlaceCache, type PlaceCache } from './placeCache';

/** The start of the key of every query that fills the place cache. */
export const MAP_QUERIES = 'map';

export interface MapState {
  filters: Filters;
  /** Where the map was last sent. */
  camera?: Camera;
  /** Where it came to rest. */
  viewport?: Viewport;
}

/** The map's stores, for one member or for a visitor. */
export interface MapStores {
  state: StoreApi<MapState>;
  /** The member's own, so that the places they looked at leave with them. */
  storage: KeyValueStore;
  cache: PlaceCache;
  cells: CellCache;
  explorer: Explorer;
  areas: AreaStore;
  locator: Locator;
  server: Server;
  queries: QueryClient;
  account?: Account;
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
    const saves = account?.records.lists.getState().saves ?? [];
    const inAreas = areas.state.getState().areas.flatMap(area => area.placeIds);
    return [...new Set([...saves.map(save => save.placeId), ...inAreas])];
  }

  const cells = createCellCache(server, now);
  const cache = openPlaceCache({
    storage,
    now,
    keptIds,
    onDrop: gone => photos.forget(gone.photoIds),
    closed: account?.closed,
  });

  return {
    state: createStore<MapState>(() => ({ filters: NO_FILTERS })),
    storage,
    cache,
    cells,
    explorer: createExplorer(server, cache, cells),
    areas,
    locator: createLocator(findLocation, now),
    server,
    queries,
    account,
    keptIds,
    keptPhotos: createStore<string[][]>(() => []),
  };
}
