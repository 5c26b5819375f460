import type { PhotoServices } from '../../../src/services/photos';
import { memoryStore, storesByName } from '../storage';
import { folderIn } from './folder';
import { stillViewfinder } from './stillViewfinder';

/** An orange square, 8 pixels wide. */
export const TINY_PHOTO =
  'data:image/jpeg;base64,/9j/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAX/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAABQb/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCgAnTz/9k=';

export interface PhotoStandIns extends PhotoServices {
  denyCamera(): void;
  /** What the user picks from now on, as data URIs. At first it is one photo. */
  setGalleryChoice(uris: string[]): void;
}

/** A camera, a gallery and folders in memory. Photos pass through unreduced. */
export function photoStandIns(): PhotoStandIns {
  const openStore = storesByName(() => memoryStore());
  let isCameraAllowed = true;
  let choice = [TINY_PHOTO];

  return {
    requestCamera: async () => isCameraAllowed,
    Viewfinder: stillViewfinder(TINY_PHOTO),
    pickPhotos: async () => choice,
    reducePhoto: async uri =>
      Uint8Array.from(atob(uri.slice(uri.indexOf(',') + 1)), letter =>
        letter.charCodeAt(0),
      ),
    openPhotoFolder: name => folderIn(openStore(name)),
    denyCamera() {
      isCameraAllowed = false;
    },
    setGalleryChoice(uris) {
      choice = uris;
    },
  };
}
