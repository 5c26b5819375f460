import { Map as MapLibre, Marker } from 'maplibre-gl';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { CLOSEST_ZOOM } from '../../../domain/places/camera';
import type { Position } from '../../../domain/places/place';
import { Text } from '../../../src/components/ui';
import type { MapMarkerProps, MapViewProps } from '../../../src/services/map';
import { space } from '../../../src/theme';
import { PREVIEW_STYLE } from './style';

const MapContext = createContext<MapLibre | undefined>(undefined);
const FILL = { position: 'absolute', inset: 0 } as const;

export function MapLibreView(props: MapViewProps): ReactNode {
  const { camera, moveMs, bottomInset = 0, children } = props;
  const container = useRef<HTMLDivElement>(null);
  const [firstCamera] = useState(camera);
  const [map, setMap] = useState<MapLibre>();

  const reportMove = useEffectEvent((moved: MapLibre) => {
    const [[west, south], [east, north]] = moved.getBounds().toArray();
    const { lat, lng } = moved.getCenter();
    props.onMove?.({
      centre: { lat, lng },
      zoom: moved.getZoom(),
      bounds: { south, west, north, east },
    });
  });
  const reportPress = useEffectEvent(({ lat, lng }: Position) =>
    props.onPressPosition?.({ lat, lng }),
  );
  const reportError = useEffectEvent(() => props.onLoadError?.());

  useEffect(() => {
    if (!container.current) {
      return;
    }
    const created = new MapLibre({
      container: container.current,
      style: PREVIEW_STYLE,
      center: firstCamera.centre,
      zoom: firstCamera.zoom,
      maxZoom: CLOSEST_ZOOM,
      dragRotate: false,
      attributionControl: false,
    });
    created.on('move', () => reportMove(created));
    created.on('click', ({ lngLat }) => reportPress(lngLat));
    created.on('webglcontextlost', () => reportError());
    setMap(created);
    return () => created.remove();
  }, [firstCamera]);

  useEffect(() => {
    map?.easeTo({ center: camera.centre, zoom: camera.zoom, duration: moveMs });
  }, [map, camera, moveMs]);

  return (
    <View style={styles.map}>
      <div ref={container} style={FILL} />
      <MapContext value={map}>{map && children}</MapContext>
      <Text
        variant="caption"
        color="secondary"
        style={[styles.credit, { bottom: bottomInset + space.sm }]}
      >
        Preview: made-up relief · Natural Earth
      </Text>
    </View>
  );
}

export function MapLibreMarker({
  lat,
  lng,
  onDrop,
  children,
}: MapMarkerProps & { onDrop?: (position: Position) => void }): ReactNode {
  const map = useContext(MapContext);
  const element = useRef<HTMLDivElement>(null);
  const draggable = onDrop !== undefined;
  const reportDrop = useEffectEvent((at: Position) =>
    onDrop?.({ lat: at.lat, lng: at.lng }),
  );

  useEffect(() => {
    if (!map || !element.current) {
      return;
    }
    const marker = new Marker({ element: element.current, draggable });
    marker.setLngLat({ lat, lng }).addTo(map);
    marker.on('dragend', () => reportDrop(marker.getLngLat()));
    return () => {
      marker.remove();
    };
  }, [map, lat, lng, draggable]);

  // MapLibre takes the inner element away. React removes only the outer one.
  return (
    <div>
      <div ref={element}>{children}</div>
    </div>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  credit: { position: 'absolute', left: space.gutter },
});
