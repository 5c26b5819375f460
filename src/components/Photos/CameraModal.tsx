import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../../hooks/app/useAction';
import { useServices } from '../../hooks/app/useServices';
import type { Shutter } from '../../services/photos';
import { colors, radius, space } from '../../theme';
import { IconButton, Tappable, Text } from '../ui';

const HINTS = {
  starting: 'Starting the camera…',
  ready: 'Tap to focus, pinch to zoom.',
  failed: 'The camera isn’t working. You can still choose from the gallery.',
};

interface Props {
  onTaken: (uri: string) => void;
  onClose: () => void;
}

export function CameraModal({ onTaken, onClose }: Props): ReactNode {
  const { Viewfinder, vibrate } = useServices();
  const { top, bottom } = useSafeAreaInsets();
  const shutter = useRef<Shutter>(null);
  const [state, setState] = useState<keyof typeof HINTS>('starting');

  // A toast would be hidden behind this modal, so a failure shows in the hint.
  const capture = useAction(() => {
    vibrate('tick');
    return shutter.current?.takePhoto().then(onTaken, () => setState('failed'));
  });
  const isDisabled = state === 'starting' || capture.isRunning;

  return (
    <Modal animationType="fade" statusBarTranslucent onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
        <IconButton
          icon={X}
          label="Close the camera"
          variant="onNavy"
          onPress={onClose}
        />
        <View style={styles.viewfinder}>
          <Viewfinder
            ref={shutter}
            onReady={() => setState('ready')}
            onError={() => setState('failed')}
          />
        </View>
        <View style={styles.controls}>
          <Text aria-live="polite" variant="meta" color="onNavy" align="center">
            {HINTS[state]}
          </Text>
          <Tappable
            aria-label="Take the photo"
            disabled={isDisabled}
            onPress={capture.run}
            style={[styles.ring, isDisabled && styles.disabled]}
          >
            <View style={styles.shutter} />
          </Tappable>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.black },
  viewfinder: { flex: 1 },
  controls: { alignItems: 'center', gap: space.gutter, padding: space.gutter },
  ring: {
    padding: space.xs,
    borderWidth: 3,
    borderColor: colors.white,
    borderRadius: radius.pill,
  },
  shutter: {
    width: 58,
    height: 58,
    backgroundColor: colors.white,
    borderRadius: radius.pill,
  },
  disabled: { opacity: 0.45 },
});
