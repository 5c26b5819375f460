import { setAccessToken } from '@rnmapbox/maps';
import type { MapServices } from '../../services/map';
import { openDirections } from './directions';
import { findLocation } from './location';
import { DraggableMarker, MapMarker, MapView } from './MapView';
import { offlinePacks } from './offlinePacks';

export function createMapServices(mapboxToken: string): MapServices {
  setAccessToken(mapboxToken);

  return {
    MapView,
    MapMarker,
    DraggableMarker,
    findLocation,
    offlinePacks,
    openDirections,
  };
}
