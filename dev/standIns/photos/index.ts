import type { PhotoServices } from '../../../src/services/photos';
import { memoryStore, storesByName } from '../storage';
import { folderIn, fromBase64 } from './folder';
import { stillViewfinder } from './stillViewfinder';
import { TINY_PHOTO } from './tinyPhoto';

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
    reducePhoto: async uri => fromBase64(uri.slice(uri.indexOf(',') + 1)),
    openPhotoFolder: name => folderIn(openStore(name)),
    denyCamera() {
      isCameraAllowed = false;
    },
    setGalleryChoice(uris) {
      choice = uris;
    },
  };
}
