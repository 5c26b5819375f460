import type { CoreServices } from './core';
import type { FileServices } from './files';
import type { MapServices } from './map';
import type { PhoneServices } from './phone';
import type { PhotoServices } from './photos';

/** All that an entry point hands to the app. */
export type Services = CoreServices &
  PhoneServices &
  MapServices &
  PhotoServices &
  FileServices;

/** What the app needs to run without its screens. */
export type RuntimeServices = CoreServices &
  Pick<
    Services,
    | 'notifications'
    | 'clearSharedFiles'
    | 'forgetPickedFiles'
    | 'openPhotoFolder'
    | 'findLocation'
    | 'offlinePacks'
  >;
