import type { MapServices } from '../../services/map';

export function createMapServices(_mapboxToken: string): MapServices {
  return {}; // UNBUILT
}
