import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { artColors, colors } from '../../theme';
import { GradientRect } from '../ui';

const WIDTH = 390;
const HEIGHT = 260;
export const RIDGE_ASPECT_RATIO = WIDTH / HEIGHT;

/** Fills its parent with an evening sky, and the ridge and sun along its foot. */
export function RidgeScene(): ReactNode {
  return (
    <View aria-hidden style={styles.scene}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <GradientRect
          width={1}
          height={1}
          stops={[
            { offset: 0, stopColor: colors.navy },
            { offset: 0.7, stopColor: artColors.sky },
          ]}
        />
      </Svg>
      <View style={styles.ridge}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
          preserveAspectRatio="none"
        >
          <GradientRect
            y={60}
            width={WIDTH}
            height={90}
            stops={[
              { offset: 0, stopColor: artColors.dusk, stopOpacity: 0 },
              { offset: 1, stopColor: artColors.dusk },
            ]}
          />
          <Circle cx={268} cy={88} r={34} fill={colors.orange} />
          <Path
            d="M0 134 58 86l34 26 72-104 58 84 22-14 46 50 46-48 54 46v134H0z"
            fill={artColors.farRidge}
          />
          <Path d="m164 8 58 84-36-26-8 24-10-34-32-5z" fill={artColors.snow} />
          <Path
            d="M0 194 70 146l50 32 76-46 66 58 58-28 70 48v50H0z"
            fill={artColors.nearRidge}
          />
          <Path d="m0 220 96 26 88-40 92 40 114-28v42H0z" fill={colors.navy} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  // One point lower than the sky, so that no line of it shows beneath.
  ridge: {
    position: 'absolute',
    bottom: -1,
    width: '100%',
    aspectRatio: RIDGE_ASPECT_RATIO,
  },
});
