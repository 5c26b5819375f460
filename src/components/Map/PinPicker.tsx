import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  PLACE_ZOOM,
  WHOLE_WORLD,
  type Camera,
} from '../../../domain/places/camera';
import { wrapLng } from '../../../domain/places/geometry';
import type { PlaceKind, Position } from '../../../domain/places/place';
import { roundTo } from '../../../domain/units/quantities';
import { useServices } from '../../hooks/app/useServices';
import { useMapStores } from '../../hooks/map/useMapStores';
import { colors, placeColors, radius, TOUCH_TARGET } from '../../theme';

/** About a metre. */
const DECIMALS = 5;

interface Props {
  position?: Position;
  /** Where the map opens while there is no pin. */
  near?: Position;
  kind: PlaceKind;
  onChange: (position: Position) => void;
}

/** A small map. A tap puts the pin there, and the pin can be dragged. */
export function PinPicker({
  position,
  near,
  kind,
  onChange,
}: Props): ReactNode {
  const { MapView, DraggableMarker } = useServices();
  const { state } = useMapStores();
  const picked = useRef(position);
  const [camera, setCamera] = useState<Camera>(() => {
    const centre = position ?? near;
    return centre
      ? { centre, zoom: PLACE_ZOOM }
      : (state.getState().viewport ?? WHOLE_WORLD);
  });

  // The map follows a position that came from elsewhere, such as the GPS.
  useEffect(() => {
    const { lat, lng } = picked.current ?? {};
    if (position && (position.lat !== lat || position.lng !== lng)) {
      picked.current = position;
      setCamera({ centre: position, zoom: PLACE_ZOOM });
    }
  }, [position]);

  function pick({ lat, lng }: Position): void {
    picked.current = {
      lat: roundTo(lat, DECIMALS),
      lng: roundTo(wrapLng(lng), DECIMALS),
    };
    onChange(picked.current);
  }

  return (
    <View style={styles.frame}>
      <MapView camera={camera} moveMs={0} onPressPosition={pick}>
        {position && (
          // Android draws the pin into a bitmap once, so a new kind is a new pin.
          <DraggableMarker
            key={kind}
            lat={position.lat}
            lng={position.lng}
            onDrop={pick}
          >
            <View collapsable={false} aria-label="Pin" style={styles.grip}>
              <View style={[styles.pin, { borderColor: placeColors[kind] }]} />
            </View>
          </DraggableMarker>
        )}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 220,
    backgroundColor: colors.fill,
    borderRadius: radius.tile,
    overflow: 'hidden',
  },
  grip: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: 4,
    backgroundColor: colors.white,
    borderRadius: radius.pill,
  },
  pin: { flex: 1, borderWidth: 13, borderRadius: radius.pill },
});
