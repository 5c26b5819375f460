import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import type { MapServices } from '../../services/map';
import { openDirections } from './directions';
import { findLocation } from './location';
import { DraggableMarker, MapMarker, MapView } from './MapView';
import { offlinePacks } from './offlinePacks';

export function createMapServices(mapboxToken: string): MapServices {
  // Android builds a map to reach the telemetry switch, and that needs the token.
  setAccessToken(mapboxToken).then(() => setTelemetryEnabled(false));

  return {
    MapView,
    MapMarker,
    DraggableMarker,
    findLocation,
    offlinePacks,
    openDirections,
  };
}
