import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../../theme';

interface Props {
  /** From 0 to 1. */
  share: number;
  size: number;
  thickness: number;
  color?: string;
  trackColor?: string;
  children?: ReactNode;
}

export function ProgressRing({
  share,
  size,
  thickness,
  color = colors.orange,
  trackColor = colors.fill,
  children,
}: Props): ReactNode {
  const centre = size / 2;
  const circle = {
    cx: centre,
    cy: centre,
    r: centre - thickness / 2,
    strokeWidth: thickness,
    fill: 'none',
  };
  const length = 2 * Math.PI * circle.r;

  return (
    <View style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={trackColor} />
        {share > 0 && (
          <Circle
            {...circle}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[length * share, length]}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Svg>
      <View style={styles.centre}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
