import { Asset } from 'expo-asset';
import { reducedSize } from '../../../domain/photos/photo';
import type { PhotoServices } from '../../../src/services/photos';
import { folderIn } from '../../standIns/photos/folder';
import { stillViewfinder } from '../../standIns/photos/stillViewfinder';
import { memoryStore, storesByName } from '../../standIns/storage';

const CAMERA_VIEW = Asset.fromModule(
  require('../../seed/photos/mountain-trail.jpg'),
);

/** Photos are too large for localStorage, so a reload empties the folders. */
export function browserPhotoServices(): PhotoServices {
  const openStore = storesByName(() => memoryStore());
  return {
    requestCamera: async () => true,
    Viewfinder: stillViewfinder(CAMERA_VIEW.uri),
    pickPhotos: chooseFiles,
    reducePhoto: reduceOnCanvas,
    openPhotoFolder: name => folderIn(openStore(name)),
  };
}

function chooseFiles(): Promise<string[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: true });

  return new Promise(resolve => {
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(Array.from(input.files ?? [], file => URL.createObjectURL(file)));
    input.click();
  });
}

async function reduceOnCanvas(uri: string): Promise<Uint8Array> {
  const upright = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = reducedSize(upright);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(upright, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new Uint8Array(await jpeg.arrayBuffer());
}
