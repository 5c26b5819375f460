import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import type { MapMarkerProps, MapViewProps } from '../../../src/services/map';
import { viewportOf } from './viewport';

/** A map that draws only its markers. Tests fire its events on `map`. */
export function FlatMap({ camera, onMove, children }: MapViewProps): ReactNode {
  useEffect(() => onMove?.(viewportOf(camera)), [camera, onMove]);
  return <View testID="map">{children}</View>;
}

export function FlatMarker({ children }: MapMarkerProps): ReactNode {
  return <View testID="marker">{children}</View>;
}
