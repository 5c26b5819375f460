import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';

interface Props {
  steps: number;
  /** How many steps are filled. 2.5 fills half of the third. */
  filled: number;
  trackColor?: string;
}

/** Decoration for a "Step 2 of 3" that is also said in words. */
export function StepBar({
  steps,
  filled,
  trackColor = colors.fieldBorder,
}: Props): ReactNode {
  return (
    <View aria-hidden style={styles.bar}>
      {Array.from({ length: steps }, (_, step) => {
        const share = Math.min(1, Math.max(0, filled - step));
        return (
          <View
            key={step}
            style={[styles.step, { backgroundColor: trackColor }]}
          >
            <View style={[styles.fill, { width: `${share * 100}%` }]} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.xs },
  step: { flex: 1, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { height: 4, backgroundColor: colors.orange },
});
