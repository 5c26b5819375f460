import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cameraOn, sizeOnScreen } from '../../../domain/places/camera';
import type { Bounds } from '../../../domain/places/geometry';
import { useServices } from '../../hooks/app/useServices';
import { colors, radius } from '../../theme';

const MAP_HEIGHT = 200;
const ROOM_FOR_OUTLINE = { width: 220, height: 150 };

/** A small, still map with a frame round the area. */
export function AreaOutline({ bounds }: { bounds: Bounds }): ReactNode {
  const { MapView } = useServices();
  const camera = useMemo(() => cameraOn(bounds, ROOM_FOR_OUTLINE), [bounds]);

  return (
    <View
      accessible
      role="img"
      aria-label="Outline of the area"
      style={styles.map}
    >
      <MapView camera={camera} moveMs={0} />
      <View style={[StyleSheet.absoluteFill, styles.centred]}>
        <View style={[styles.outline, sizeOnScreen(bounds, camera.zoom)]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    height: MAP_HEIGHT,
    backgroundColor: colors.fill,
    borderRadius: radius.tile,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  centred: { alignItems: 'center', justifyContent: 'center' },
  outline: { borderWidth: 3, borderColor: colors.navy, borderRadius: 4 },
});
