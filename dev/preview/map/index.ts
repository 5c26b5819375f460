import type { MapServices } from '../../../src/services/map';

export function browserMapServices(): MapServices {
  return {}; // UNBUILT
}
