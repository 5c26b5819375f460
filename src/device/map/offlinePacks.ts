import { offlineManager, OfflinePackDownloadState } from '@rnmapbox/maps';
import type { Bounds } from '../../../domain/places/geometry';
import { PackLimitError, type OfflinePacks } from '../../services/map';
import { OUTDOORS_STYLE } from './MapView';

type CreatePack = Parameters<typeof offlineManager.createPack>;

/** Only Mapbox's words cross the bridge: "… beyond the maximum allowed 750 tiles." */
const OVER_THE_LIMIT = /maximum allowed \d+ tiles/;

export const offlinePacks: OfflinePacks = {
  download: (id, bounds, onProgress) =>
    new Promise((resolve, reject) => {
      const onError: CreatePack[2] = (_pack, { message }) =>
        reject(
          OVER_THE_LIMIT.test(message)
            ? new PackLimitError(message)
            : new Error(message),
        );

      const onStatus: CreatePack[1] = (_pack, status) => {
        if (status.requiredResourceCount === 0) {
          // The library takes "0 of 0" for complete, and is about to unsubscribe.
          setTimeout(() => offlineManager.subscribe(id, onStatus, onError));
        } else if (status.state === OfflinePackDownloadState.Complete) {
          resolve(status.completedResourceSize);
        } else {
          onProgress(status.percentage / 100);
        }
      };

      offlineManager
        .createPack(packOptions(id, bounds), onStatus, onError)
        .catch(reject);
    }),
  remove(id) {
    offlineManager.unsubscribe(id);
    return offlineManager.deletePack(id);
  },
};

function packOptions(
  name: string,
  { south, west, north, east }: Bounds,
): CreatePack[0] {
  return {
    name,
    styleURL: OUTDOORS_STYLE,
    bounds: [
      [east < west ? east + 360 : east, north],
      [west, south],
    ],
    minZoom: 6,
    // Closer views enlarge these tiles.
    maxZoom: 14,
  };
}
