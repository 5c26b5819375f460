import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isDeload } from '../../../domain/coach/plan/weeks';
import { formatPercent } from '../../../domain/units/format';
import { colors, space, tones } from '../../theme';
import { Text } from '../ui';

const HEIGHT_AT_FULL_VOLUME = 60;
const MOST_WEEKS_WITH_WORDS = 6;

interface Props {
  /** One for each week. 1 is the usual work. */
  volumes: number[];
  /** Past the last week once the cycle has ended. */
  currentWeek: number;
}

export function VolumeBars({ volumes, currentWeek }: Props): ReactNode {
  const weeks = volumes.map((volume, index) => ({ volume, week: index + 1 }));

  function colorOf(week: number): string {
    if (week <= currentWeek) {
      return week === currentWeek ? colors.orange : colors.navy;
    }
    return isDeload(week) ? tones.blue.fill : colors.fieldBorder;
  }

  function labelOf(week: number): string {
    if (weeks.length > MOST_WEEKS_WITH_WORDS) {
      return String(week);
    }
    return isDeload(week) ? 'Deload' : `Wk ${week}`;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Weekly volume: ${volumes.map(formatPercent).join(', ')}`}
      style={styles.chart}
    >
      {weeks.map(({ week, volume }) => (
        <View key={week} style={styles.week}>
          <View
            style={[
              styles.bar,
              {
                height: volume * HEIGHT_AT_FULL_VOLUME,
                backgroundColor: colorOf(week),
              },
            ]}
          />
          <Text
            variant={week === currentWeek ? 'label' : 'caption'}
            color={week === currentWeek ? 'text' : 'meta'}
            align="center"
            maxFontSizeMultiplier={1}
          >
            {labelOf(week)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -3 },
  week: { flex: 1, gap: space.xs },
  bar: { marginHorizontal: 3, borderRadius: 6 },
});
