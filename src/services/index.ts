import type { CoreServices } from './core';
import type { MapServices } from './map';
import type { PhoneServices } from './phone';
import type { PhotoServices } from './photos';

/** All that an entry point hands to the app. */
export type Services = CoreServices &
  PhoneServices &
  MapServices &
  PhotoServices;

/** What the app needs to run without its screens. */
export type RuntimeServices = CoreServices &
  Pick<
    Services,
    | 'notifications'
    | 'clearSharedFiles'
    | 'openPhotoFolder'
    | 'findLocation'
    | 'offlinePacks'
  >;
