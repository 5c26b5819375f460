import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Instant } from '../../../domain/calendar/days';
import type { Bounds } from '../../../domain/places/geometry';
import { ExplainedError } from '../../api/errors';
import type { KeyValueStore } from '../../services/core';
import type { OfflinePacks } from '../../services/map';
import { readStored, writeStored } from '../../storage/stored';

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
  /** From 0 to 1, by id, for the downloads that are under way. */
  progress: Record<string, number | undefined>;
}

/** Downloaded areas belong to the phone, as their map packs do. */
export interface AreaStore {
  state: StoreApi<AreasState>;
  /** Tells whether it finished. Removing the area cancels it. */
  download(area: OfflineArea): Promise<boolean>;
  remove(id: string): Promise<void>;
}

export function openAreaStore(
  phoneStorage: KeyValueStore,
  packs: OfflinePacks,
): AreaStore {
  const state = createStore<AreasState>(() => ({
    areas: readStored(phoneStorage, 'offlineAreas') ?? [],
    progress: {},
  }));
  const cancels = new Map<string, () => void>();

  function replace(id: string, ...replacement: OfflineArea[]): void {
    const others = state.getState().areas.filter(area => area.id !== id);
    const areas = [...replacement, ...others];
    writeStored(phoneStorage, 'offlineAreas', areas);
    state.setState({ areas });
  }

  function showProgress(id: string, share: number | undefined): void {
    state.setState(({ progress }) => ({
      progress: { ...progress, [id]: share },
    }));
  }

  async function remove(id: string): Promise<void> {
    cancels.get(id)?.();
    await packs.remove(id);
    replace(id);
  }

  function downloadPack({
    id,
    bounds,
  }: OfflineArea): Promise<number | undefined> {
    return new Promise((resolve, reject) => {
      cancels.set(id, () => resolve(undefined));
      packs
        .download(id, bounds, share => showProgress(id, share))
        .then(resolve, reject);
    });
  }

  async function download(area: OfflineArea): Promise<boolean> {
    showProgress(area.id, 0);
    // Listed first, so that it can be removed if the app is closed halfway.
    replace(area.id, area);
    try {
      const sizeBytes = await downloadPack(area);
      if (sizeBytes !== undefined) {
        replace(area.id, { ...area, sizeBytes });
      }
      return sizeBytes !== undefined;
    } catch {
      await remove(area.id);
      throw new ExplainedError(
        'The map couldn’t be downloaded. Check your connection and free space, then try again.',
      );
    } finally {
      showProgress(area.id, undefined);
    }
  }

  return { state, download, remove };
}
