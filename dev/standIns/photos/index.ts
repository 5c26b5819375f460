import type { PhotoServices } from '../../../src/services/photos';

export function photoStandIns(): PhotoServices {
  return {}; // UNBUILT
}
