import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Viewport } from '../../../domain/places/camera';
import { wrapBounds, wrapLng } from '../../../domain/places/geometry';
import { useServices } from '../../hooks/app/useServices';
import { useMapState, useMapStores } from '../../hooks/map/useMapStores';
import { colors, radius } from '../../theme';
import { Chip } from '../ui';

const MOVE_MS = 400;
const SETTLE_MS = 120;

/** The map itself. It runs on under the rounded corners of the sheet below it. */
export function MapCanvas({ children }: { children: ReactNode }): ReactNode {
  const { MapView } = useServices();
  const camera = useMapState(state => state.camera);
  const isMotionReduced = useReducedMotion();
  const settle = useSettle();
  const [style, setStyle] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );
  const [attempt, setAttempt] = useState(0);

  function retry(): void {
    setStyle('loading');
    setAttempt(attempt + 1);
  }

  return (
    <View style={styles.canvas}>
      {camera && (
        <MapView
          key={attempt}
          camera={camera}
          moveMs={camera.isAnimated && !isMotionReduced ? MOVE_MS : 0}
          bottomInset={radius.sheet}
          onMove={settle}
          onStyleLoad={() => setStyle('loaded')}
          // Once the style is there, an error is only a missing tile.
          onLoadError={() =>
            setStyle(was => (was === 'loaded' ? was : 'failed'))
          }
        >
          {children}
        </MapView>
      )}
      {style === 'failed' && (
        <View style={[StyleSheet.absoluteFill, styles.failed]}>
          <Chip
            role="button"
            icon={RotateCw}
            label="The map can’t be drawn. Retry"
            onPress={retry}
          />
        </View>
      )}
    </View>
  );
}

/** Nothing renders, and nothing is read, until the map has come to rest. */
function useSettle(): (viewport: Viewport) => void {
  const { state, live } = useMapStores();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  return useCallback(
    ({ centre, zoom, bounds }) => {
      const viewport = {
        centre: { lat: centre.lat, lng: wrapLng(centre.lng) },
        zoom,
        bounds: wrapBounds(bounds),
      };
      live.viewport = viewport;
      clearTimeout(timer.current);
      timer.current = setTimeout(() => state.setState({ viewport }), SETTLE_MS);
    },
    [state, live],
  );
}

const styles = StyleSheet.create({
  canvas: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: -radius.sheet,
    left: 0,
    backgroundColor: colors.fill,
  },
  // The attribution's strip is the one part that no control covers.
  failed: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: radius.sheet,
    backgroundColor: colors.mist,
  },
});
