import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';
import { Text } from '../ui';

interface Props {
  label: string;
  /** "4 h 05 of 7 h" */
  text: string;
  share: number;
}

export function Meter({ label, text, share }: Props): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${text}`} style={styles.meter}>
      <View style={styles.words}>
        <Text variant="control">{label}</Text>
        <Text variant="meta" color="meta">
          {text}
        </Text>
      </View>
      <View style={styles.track}>
        <View
          style={[styles.fill, { width: `${Math.min(1, share) * 100}%` }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: 6 },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  track: { backgroundColor: colors.fill, borderRadius: radius.pill },
  fill: {
    height: 8,
    backgroundColor: colors.orange,
    borderRadius: radius.pill,
  },
});
