import { prewarm, setWorkerUrl } from 'maplibre-gl';
import type { MapServices, OfflinePacks } from '../../../src/services/map';
import { MapLibreMarker, MapLibreView } from './MapLibreView';

const PACK_STEPS = 20;
const STEP_MS = 150;
const PACK_BYTES = 24_000_000;

/** The preview's map needs no download, so this only takes the time of one. */
const offlinePacks: OfflinePacks = {
  async download(_id, _bounds, onProgress) {
    for (let step = 1; step <= PACK_STEPS; step += 1) {
      await new Promise(resolve => setTimeout(resolve, STEP_MS));
      onProgress(step / PACK_STEPS);
    }
    return PACK_BYTES;
  },
  remove: async () => {},
};

const findLocation: MapServices['findLocation'] = () =>
  new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
        }),
      error =>
        resolve(
          error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable',
        ),
    ),
  );

export function browserMapServices(): MapServices {
  setWorkerUrl('/maplibre/maplibre-gl-worker.mjs');
  // Loads the worker now, so that a map that first opens offline still draws.
  prewarm();

  return {
    MapView: MapLibreView,
    MapMarker: MapLibreMarker,
    DraggableMarker: MapLibreMarker,
    findLocation,
    offlinePacks,
    async openDirections({ lat, lng }) {
      window.open(`https://www.openstreetmap.org/directions?to=${lat},${lng}`);
    },
  };
}
