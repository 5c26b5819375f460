import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme';
import { GradientRect } from './GradientRect';

/** Fills its parent with the brand's gradient, and a faint ridge if asked. */
export function NavyBackdrop({ hasRidge }: { hasRidge?: boolean }): ReactNode {
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <GradientRect
          width={100}
          height={100}
          slant={hasRidge ? 0.8 : 0}
          stops={[
            { offset: 0, stopColor: colors.navyLight },
            { offset: 1, stopColor: colors.navy },
          ]}
        />
      </Svg>
      {hasRidge && (
        <View style={styles.ridge}>
          <Svg
            width="100%"
            height="100%"
            viewBox="0 0 280 130"
            preserveAspectRatio="xMaxYMax meet"
          >
            <Path
              d="M0 130 70 62l30 24 62-86 50 62 24-22 44 40v50z"
              fill={colors.white}
              opacity={0.06}
            />
            <Path
              d="M70 130 140 84l26 16 48-46 66 58v18z"
              fill={colors.white}
              opacity={0.06}
            />
          </Svg>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  ridge: { position: 'absolute', top: '22%', right: 0, bottom: 0, left: 0 },
});
