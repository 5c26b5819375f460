import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { space, tones } from '../../theme';
import { Text } from './Text';

interface Props {
  /** What being offline means on this screen. */
  meaning?: string;
}

export function OfflineBanner({
  meaning = 'Changes will sync later.',
}: Props): ReactNode {
  if (useIsOnline()) {
    return null;
  }
  return (
    <View aria-live="polite" style={styles.banner}>
      <CloudOff size={15} color={tones.amber.text} />
      <Text variant="meta" style={styles.words}>
        You’re offline. {meaning}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    backgroundColor: tones.amber.fill,
  },
  words: { flexShrink: 1, color: tones.amber.text },
});
