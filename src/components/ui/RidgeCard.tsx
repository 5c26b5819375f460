import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, space } from '../../theme';
import { NavyBackdrop } from './NavyBackdrop';

/** The navy card that carries a screen's main message. */
export function RidgeCard({ style, children, ...props }: ViewProps): ReactNode {
  return (
    <View style={[styles.card, style]} {...props}>
      <NavyBackdrop hasRidge />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.gutter,
    padding: space.gutter,
    backgroundColor: colors.navy,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
