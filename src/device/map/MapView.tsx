import Mapbox, { type MapState } from '@rnmapbox/maps';
import {
  useEffect,
  useEffectEvent,
  useId,
  useRef,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { CLOSEST_ZOOM, type Camera } from '../../../domain/places/camera';
import type { Position } from '../../../domain/places/place';
import type {
  DraggableMarkerProps,
  MapMarkerProps,
  MapViewProps,
} from '../../services/map';
import { space } from '../../theme';

export const OUTDOORS_STYLE = 'mapbox://styles/mapbox/outdoors-v12';
const STYLE_TIME_LIMIT_MS = 15_000;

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
  const hasStyle = useRef(false);
  const bottom = bottomInset + space.sm;

  useEffect(
    () => moveCamera(nativeCamera.current, camera, moveMs),
    [camera, moveMs],
  );
  useEffect(turnTelemetryOff, []);

  // On Android the library never reports that a style failed to load.
  const reportLateStyle = useEffectEvent(() => {
    if (!hasStyle.current) {
      onLoadError?.();
    }
  });
  useEffect(() => {
    const timer = setTimeout(() => reportLateStyle(), STYLE_TIME_LIMIT_MS);
    return () => clearTimeout(timer);
  }, []);

  function reportStyle(): void {
    hasStyle.current = true;
    // Android drops the latitude of a camera that is set before the first layout.
    moveCamera(nativeCamera.current, camera, 0);
    onStyleLoad?.();
  }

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
      // In an edge-to-edge window, Android draws no pins over a SurfaceView.
      surfaceView={false}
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
      onDidFinishLoadingStyle={reportStyle}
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

function moveCamera(
  nativeCamera: Mapbox.Camera | null,
  { centre, zoom }: Camera,
  moveMs: number,
): void {
  nativeCamera?.setCamera({
    centerCoordinate: toCoordinate(centre),
    zoomLevel: zoom,
    // To iOS an ease of 0 ms is still an animation, and a covered map runs none.
    animationMode: moveMs > 0 ? 'easeTo' : 'none',
    animationDuration: moveMs,
  });
}

let isTelemetryOff = false;

/** Android builds a hidden map to reach this switch, and Mapbox bills a user for any map. */
function turnTelemetryOff(): void {
  if (!isTelemetryOff) {
    isTelemetryOff = true;
    Mapbox.setTelemetryEnabled(false);
  }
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
