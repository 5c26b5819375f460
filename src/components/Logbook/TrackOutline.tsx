import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { OUTLINE_SIZE } from '../../../domain/logbook/session';
import { colors } from '../../theme';

const SIDE = 104;
const DOT_RADIUS = 5;
const BOX = OUTLINE_SIZE + 2 * DOT_RADIUS;

/** The shape of a track, with north up and a dot at its start. */
export function TrackOutline({ outline }: { outline: string }): ReactNode {
  const [startX, startY] = outline.split(/[ ,]/, 2);
  return (
    <View accessible role="img" aria-label="Outline of the track">
      <Svg
        width={SIDE}
        height={SIDE}
        viewBox={`${-DOT_RADIUS} ${-DOT_RADIUS} ${BOX} ${BOX}`}
      >
        <Polyline
          points={outline}
          fill="none"
          stroke={colors.orange}
          strokeWidth={3}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        <Circle cx={startX} cy={startY} r={DOT_RADIUS} fill={colors.white} />
      </Svg>
    </View>
  );
}
