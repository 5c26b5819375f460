import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Camera, Viewport } from '../../../domain/places/camera';
import { NO_FILTERS, type Filters } from '../../../domain/places/filters';
import type { Place, PlaceSave } from '../../../domain/places/place';
import type { Runtime } from '../../runtime/runtime';
import type { CoreServices, KeyValueStore } from '../../services/core';
import type { MapServices } from '../../services/map';
import { createCellCache, type CellCache } from './cellCache';
import { createExplorer, type Explorer } from './explorer';
import { createLocator, type Locator } from './location';
import {
  openAreaStore,
  type AreaStore,
  type OfflineArea,
} from './offlineAreas';
import { openPlaceCache, type PlaceCache } from './placeCache';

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
}

export function openMapStores(
  services: CoreServices & Pick<MapServices, 'findLocation' | 'offlinePacks'>,
  { server, membership, phoneStorage }: Runtime,
  onPlaceGone: (place: Place) => void,
): MapStores {
  const { now, findLocation, offlinePacks } = services;
  const { account } = membership.state.getState();
  const storage = account?.storage ?? phoneStorage;
  const areas = openAreaStore(phoneStorage, offlinePacks);

  const cells = createCellCache(server, now);
  const cache = openPlaceCache({
    storage,
    now,
    keptIds: () =>
      keptIds(
        account?.records.lists.getState().saves ?? [],
        areas.state.getState().areas,
      ),
    onDrop: onPlaceGone,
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
  };
}

/** The places that stay on the phone, saved ones first. */
export function keptIds(
  saves: readonly PlaceSave[],
  areas: OfflineArea[],
): string[] {
  const inAreas = areas.flatMap(area => area.placeIds);
  return [...new Set([...saves.map(save => save.placeId), ...inAreas])];
}
