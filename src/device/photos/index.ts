import { VisionCamera } from 'react-native-vision-camera';
import type { PhotoServices } from '../../services/photos';
import { openPhotoFolder } from './folder';
import { pickPhotos } from './gallery';
import { reducePhoto } from './reduce';
import { Viewfinder } from './Viewfinder';

export const photoServices: PhotoServices = {
  requestCamera: () => VisionCamera.requestCameraPermission(),
  Viewfinder,
  pickPhotos,
  reducePhoto,
  openPhotoFolder,
};
