import type { MapServices } from '../../../src/services/map';

export function mapStandIns(): MapServices {
  return {}; // UNBUILT
}
