import type { CoreServices } from './core';
import type { MapServices } from './map';
import type { PhoneServices } from './phone';
import type { PhotoServices } from './photos';

/** All that an entry point hands to the app. */
export type Services = CoreServices &
  PhoneServices &
  MapServices &
  PhotoServices;
