import { knownPlaces } from '../../../domain/map/cells';
import { findBusiest } from '../../../domain/map/survey';
import {
  REGION_ZOOM,
  VALLEY_ZOOM,
  WHOLE_WORLD,
  type Camera,
} from '../../../domain/places/camera';
import type { Position } from '../../../domain/places/place';
import { readStored, writeStored } from '../../storage/stored';
import type { MapStores } from './mapStores';
import { wasMoved, widenToPlaces } from './widening';

const PATIENCE_MS = 2000;

export function noteViewed(
  { storage }: MapStores,
  { lat, lng }: Position,
): void {
  writeStored(storage, 'lastViewedPlace', { lat, lng });
}

/**
 * Opens on the user, else on the last place viewed, else where the places are.
 * A better answer that comes late still moves the map, unless the user has.
 */
export async function openMap(stores: MapStores): Promise<void> {
  const { state, locator } = stores;
  let offered: Camera | undefined;

  function offer(camera: Camera): void {
    if (state.getState().camera === offered && !wasMoved(stores)) {
      offered = camera;
      state.setState({ camera });
    }
  }

  const onUser = locator.refresh().then(fix => {
    if (fix) {
      const camera = { centre: fix, zoom: VALLEY_ZOOM };
      offer(camera);
      if (offered === camera) {
        widenToPlaces(stores, camera, 1);
      }
    }
  });
  await patiently(onUser);
  if (state.getState().camera) {
    return;
  }

  const onPlaces = cameraOnPlaces(stores).then(camera => {
    if (camera && !locator.state.getState().fix) {
      offer(camera);
    }
  });
  await patiently(onPlaces);
  if (!offered) {
    offer(WHOLE_WORLD);
  }
}

async function cameraOnPlaces({
  storage,
  cells,
  cache,
}: MapStores): Promise<Camera | undefined> {
  const viewed = readStored(storage, 'lastViewedPlace');
  if (viewed) {
    return { centre: viewed, zoom: VALLEY_ZOOM };
  }
  const { centre } = await cells.answer(findBusiest).catch(() => ({
    centre: knownPlaces(
      cells.state.getState(),
      cache.state.getState().places,
    ).at(-1),
  }));
  return (
    centre && {
      centre: { lat: centre.lat, lng: centre.lng },
      zoom: REGION_ZOOM,
    }
  );
}

function patiently(work: Promise<void>): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, PATIENCE_MS);
    work.then(resolve).finally(() => clearTimeout(timer));
  });
}
