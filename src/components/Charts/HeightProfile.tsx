import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon, Polyline } from 'react-native-svg';
import { formatTotal } from '../../../domain/logbook/totals';
import { formatNumber, formatQuantity } from '../../../domain/units/format';
import { toShown, unitOf } from '../../../domain/units/quantities';
import { useUnits } from '../../hooks/profile/useUnits';
import { colors, space, tones } from '../../theme';
import { Card, Text } from '../ui';

const WIDTH = 320;
const HEIGHT = 104;
const MARGIN = 8;
/** A flatter profile is not stretched to look like a mountain. */
const LEAST_RANGE_M = 100;

interface Props {
  heightsM: number[];
  distanceKm?: number;
}

export function HeightProfile({ heightsM, distanceKm }: Props): ReactNode {
  const units = useUnits();
  const lowest = Math.min(...heightsM);
  const highest = Math.max(...heightsM);
  const range = `${formatNumber(toShown(lowest, unitOf('elevationM', units)))} to ${formatQuantity(highest, 'elevationM', units)}`;
  const line = heightsM
    .map((height, index) => {
      const share =
        (height - lowest) / Math.max(highest - lowest, LEAST_RANGE_M);
      return `${(index * WIDTH) / (heightsM.length - 1)},${HEIGHT - MARGIN - share * (HEIGHT - 2 * MARGIN)}`;
    })
    .join(' ');

  return (
    <Card
      accessible
      role="img"
      aria-label={`Height profile, from ${range}`}
      style={styles.card}
    >
      <View style={styles.line}>
        <Text variant="title">Profile</Text>
        <Text variant="meta" color="meta">
          {range}
        </Text>
      </View>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Polygon
          points={`0,${HEIGHT} ${line} ${WIDTH},${HEIGHT}`}
          fill={tones.amber.fill}
        />
        <Polyline
          points={line}
          fill="none"
          stroke={colors.orange}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      {distanceKm ? (
        <View style={styles.line}>
          {(['left', 'center', 'right'] as const).map((textAlign, half) => (
            <Text
              key={half}
              variant="caption"
              color="meta"
              style={[styles.mark, { textAlign }]}
            >
              {half
                ? formatTotal((distanceKm * half) / 2, 'distanceKm', units)
                : '0'}
            </Text>
          ))}
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  mark: { flex: 1 },
});
