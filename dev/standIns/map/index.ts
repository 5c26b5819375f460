import type { MapServices } from '../../../src/services/map';
import { mapDeviceStandIns, type MapDeviceStandIns } from './device';
import { FlatMap, FlatMarker } from './FlatMap';

export function mapStandIns(): MapServices & MapDeviceStandIns {
  return {
    ...mapDeviceStandIns(),
    MapView: FlatMap,
    MapMarker: FlatMarker,
    DraggableMarker: FlatMarker,
  };
}
