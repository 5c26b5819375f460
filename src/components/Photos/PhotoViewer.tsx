import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../theme';
import { IconButton } from '../ui';
import { PhotoPager } from './PhotoPager';

interface Props {
  ids: string[];
  /** The index of the photo that it opens on. */
  first: number;
  onClose: () => void;
}

/** Photos, whole, on the full screen. */
export function PhotoViewer({ ids, first, onClose }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal animationType="fade" statusBarTranslucent onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <PhotoPager ids={ids} first={first} fit="contain" />
        <View style={[styles.close, { top: top + space.xs }]}>
          <IconButton
            variant="floating"
            icon={X}
            label="Close"
            onPress={onClose}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.black },
  close: { position: 'absolute', left: space.gutter },
});
