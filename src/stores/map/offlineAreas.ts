import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Instant } from '../../../domain/calendar/days';
import type { Bounds } from '../../../domain/places/geometry';
import { ExplainedError } from '../../api/errors';
import type { KeyValueStore } from '../../services/core';
import type { OfflinePacks } from '../../services/map';
import { readJson, writeJson } from '../../sync/storedJson';

const AREAS_KEY = 'offlineAreas';

export interface OfflineArea {
  id: string;
  name: string;
  bounds: Bounds;
  placeIds: string[];
  createdAt: Instant;
  /** Absent until its map has been downloaded whole. */
  sizeBytes?: number;
}

interface AreasState {
  areas: OfflineArea[];
  downloading?: { id: string; share: number };
}

/** Downloaded areas belong to the phone, as their map packs do. */
export interface AreaStore {
  state: StoreApi<AreasState>;
  download(area: OfflineArea): Promise<void>;
  remove(id: string): Promise<void>;
}

export function openAreaStore(
  phoneStorage: KeyValueStore,
  packs: OfflinePacks,
): AreaStore {
  const state = createStore<AreasState>(() => ({
    areas: readJson(phoneStorage, AREAS_KEY) ?? [],
  }));

  function replace(id: string, ...replacement: OfflineArea[]): void {
    const others = state.getState().areas.filter(area => area.id !== id);
    const areas = [...replacement, ...others];
    writeJson(phoneStorage, AREAS_KEY, areas);
    state.setState({ areas });
  }

  async function remove(id: string): Promise<void> {
    await packs.remove(id);
    replace(id);
  }

  async function download(area: OfflineArea): Promise<void> {
    const { id, bounds } = area;
    const showProgress = (share: number): void =>
      state.setState({ downloading: { id, share } });
    showProgress(0);
    // Listed first, so that a pack that the app's end cuts short can be removed.
    replace(id, area);
    try {
      const sizeBytes = await packs.download(id, bounds, showProgress);
      replace(id, { ...area, sizeBytes });
    } catch {
      await remove(id);
      throw new ExplainedError(
        'The map couldn’t be downloaded. Check your connection and free space, then try again.',
      );
    } finally {
      state.setState({ downloading: undefined });
    }
  }

  return { state, download, remove };
}
