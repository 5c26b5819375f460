import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space, textStyles, tones } from '../../theme';
import { Text } from '../ui';

export interface WeekBar {
  key: string;
  /** Left empty where there is no room for every label. */
  label: string;
  height: number;
  look: keyof typeof BAR_COLORS;
}

const BAR_COLORS = {
  past: colors.navy,
  current: colors.orange,
  ahead: colors.fieldBorder,
  light: tones.blue.fill,
};
const MOST_WIDE_BARS = 13;

interface Props {
  bars: WeekBar[];
  /** What a screen reader says. */
  summary: string;
  /** Stands after the last bar. */
  end?: ReactNode;
}

/** One bar a week, with its label below. */
export function WeekBars({ bars, summary, end }: Props): ReactNode {
  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      {bars.map(({ key, label, height, look }) => (
        <View key={key} style={styles.week}>
          <View
            style={[
              styles.bar,
              bars.length > MOST_WIDE_BARS && styles.thin,
              { height, backgroundColor: BAR_COLORS[look] },
            ]}
          />
          <Text
            variant={look === 'current' ? 'label' : 'caption'}
            color={look === 'current' ? 'text' : 'meta'}
            align="center"
            maxFontSizeMultiplier={1}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
      ))}
      {end && <View style={styles.end}>{end}</View>}
    </View>
  );
}

/** From the chart's foot to the foot of its bars. */
export const LABEL_ROOM = textStyles.caption.lineHeight + space.xs;

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -2 },
  week: { flex: 1, gap: space.xs },
  bar: { marginHorizontal: 2.5, borderRadius: 6 },
  thin: { marginHorizontal: 1, borderRadius: 3 },
  label: { height: textStyles.caption.lineHeight, marginHorizontal: -space.sm },
  end: { marginHorizontal: 2, marginBottom: LABEL_ROOM },
});
