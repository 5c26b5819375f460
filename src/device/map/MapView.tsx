import Mapbox, { type MapState } from '@rnmapbox/maps';
import { useEffect, useId, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CLOSEST_ZOOM } from '../../../domain/places/camera';
import type { Position } from '../../../domain/places/place';
import type {
  DraggableMarkerProps,
  MapMarkerProps,
  MapViewProps,
} from '../../services/map';
import { space } from '../../theme';

export const OUTDOORS_STYLE = 'mapbox://styles/mapbox/outdoors-v12';

export function MapView({
  camera,
  moveMs,
  bottomInset = 0,
  onMove,
  onPressPosition,
  onStyleLoad,
  onLoadError,
  children,
}: MapViewProps): ReactNode {
  const nativeCamera = useRef<Mapbox.Camera>(null);
  const bottom = bottomInset + space.sm;

  useEffect(() => {
    nativeCamera.current?.setCamera({
      centerCoordinate: toCoordinate(camera.centre),
      zoomLevel: camera.zoom,
      animationMode: 'easeTo',
      animationDuration: moveMs,
    });
  }, [camera, moveMs]);

  function reportMove({ properties }: MapState): void {
    const { lat: north, lng: east } = toPosition(properties.bounds.ne);
    const { lat: south, lng: west } = toPosition(properties.bounds.sw);
    onMove?.({
      centre: toPosition(properties.center),
      zoom: properties.zoom,
      bounds: { south, west, north, east },
    });
  }

  return (
    <Mapbox.MapView
      style={styles.map}
      styleURL={OUTDOORS_STYLE}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoEnabled
      logoPosition={{ bottom, left: space.gutter }}
      attributionEnabled
      attributionPosition={{ bottom, right: space.sm }}
      requestDisallowInterceptTouchEvent
      // Idle alone would wait for tiles, which a weak signal holds up.
      onCameraChanged={reportMove}
      onMapIdle={reportMove}
      onPress={({ geometry }) =>
        onPressPosition?.(toPosition(geometry.coordinates))
      }
      onDidFinishLoadingStyle={onStyleLoad}
      onMapLoadingError={onLoadError}
    >
      <Mapbox.Camera
        ref={nativeCamera}
        maxZoomLevel={CLOSEST_ZOOM}
        defaultSettings={{
          centerCoordinate: toCoordinate(camera.centre),
          zoomLevel: camera.zoom,
        }}
      />
      {children}
    </Mapbox.MapView>
  );
}

export function MapMarker({ children, ...at }: MapMarkerProps): ReactNode {
  return (
    <Mapbox.MarkerView coordinate={toCoordinate(at)} allowOverlap>
      {children}
    </Mapbox.MarkerView>
  );
}

export function DraggableMarker({
  children,
  onDrop,
  ...at
}: DraggableMarkerProps): ReactNode {
  return (
    <Mapbox.PointAnnotation
      id={useId()}
      coordinate={toCoordinate(at)}
      draggable
      onDragEnd={({ geometry }) => onDrop(toPosition(geometry.coordinates))}
    >
      {children}
    </Mapbox.PointAnnotation>
  );
}

function toCoordinate({ lat, lng }: Position): number[] {
  return [lng, lat];
}

function toPosition([lng = 0, lat = 0]: number[]): Position {
  return { lat, lng };
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
