import type { PhotoServices } from '../../../src/services/photos';

export function browserPhotoServices(): PhotoServices {
  return {}; // UNBUILT
}
