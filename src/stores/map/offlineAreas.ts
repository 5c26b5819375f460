import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Instant } from '../../../domain/calendar/days';
import { encloses, type Bounds } from '../../../domain/places/geometry';
import { ExplainedError } from '../../api/errors';
import type { KeyValueStore } from '../../services/core';
import { PackLimitError, type OfflinePacks } from '../../services/map';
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
  download(
    area: OfflineArea,
    fetchPlaces: () => Promise<void>,
  ): Promise<boolean>;
  /** Carries on with the maps that closing the app cut short. */
  resume(): Promise<void>;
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

  /** Gives nothing if the area is removed first. */
  function unlessRemoved<Result>(
    id: string,
    work: Promise<Result>,
  ): Promise<Result | undefined> {
    return new Promise((resolve, reject) => {
      cancels.set(id, () => resolve(undefined));
      work.then(resolve, reject);
    });
  }

  async function downloadPack({ id, bounds }: OfflineArea): Promise<number> {
    try {
      // Mapbox refuses a name that is taken, also by a pack that was cut short.
      await packs.remove(id);
      return await packs.download(id, bounds, share => showProgress(id, share));
    } catch (error) {
      throw new ExplainedError(
        error instanceof PackLimitError
          ? 'This phone holds as much offline map as it may. Remove an area, then try again.'
          : 'The map couldn’t be downloaded. Check your connection and free space, then try again.',
      );
    }
  }

  /** Once it is whole, the smaller areas inside it are of no more use. */
  async function finish(area: OfflineArea): Promise<boolean> {
    const sizeBytes =
      area.sizeBytes ?? (await unlessRemoved(area.id, downloadPack(area)));
    if (sizeBytes === undefined) {
      return false;
    }
    replace(area.id, { ...area, sizeBytes });
    for (const other of state.getState().areas) {
      if (other.id !== area.id && encloses(area.bounds, other.bounds)) {
        await remove(other.id);
      }
    }
    return true;
  }

  function isListed(id: string): boolean {
    return state.getState().areas.some(area => area.id === id);
  }

  return {
    state,
    remove,
    async download(area, fetchPlaces) {
      showProgress(area.id, 0);
      // Listed first, so that its places are kept and a restart can finish it.
      replace(area.id, area);
      try {
        await fetchPlaces();
        return isListed(area.id) && (await finish(area));
      } catch (error) {
        if (area.sizeBytes === undefined) {
          await remove(area.id);
        }
        throw error;
      } finally {
        showProgress(area.id, undefined);
      }
    },
    async resume() {
      for (const area of state.getState().areas) {
        const isIdle = state.getState().progress[area.id] === undefined;
        if (area.sizeBytes === undefined && isIdle && isListed(area.id)) {
          showProgress(area.id, 0);
          await finish(area).finally(() => showProgress(area.id, undefined));
        }
      }
    },
  };
}
