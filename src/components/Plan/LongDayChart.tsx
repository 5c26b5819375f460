import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { formatAscent } from '../../../domain/coach/objective/describe';
import { isOpen } from '../../../domain/coach/plan/cycle';
import type { Plan } from '../../../domain/coach/plan/plan';
import { daysFromTarget } from '../../../domain/coach/plan/target';
import type { DaySize } from '../../../domain/coach/road/limits';
import type { Road, RoadDay } from '../../../domain/coach/road/road';
import { formatMinutes } from '../../../domain/units/format';
import { useUnits } from '../../hooks/profile/useUnits';
import { colors, space } from '../../theme';
import { Chip, ChipGroup, Text } from '../ui';
import { LABEL_ROOM, WeekBars, type WeekBar } from './WeekBars';

const TALLEST = 92;
const STUB = 3;
const MOST_BARS = 28;
const MOST_LABELS = 13;

interface Props {
  plan: Plan;
  road: Road;
  prepares: DaySize;
}

/** The long days up to the target, against the day that prepares for it. */
export function LongDayChart({ plan, road, prepares }: Props): ReactNode {
  const units = useUnits();
  const [measure, setMeasure] = useState<'minutes' | 'ascentM'>('minutes');
  const describe = (value: number): string =>
    measure === 'minutes' ? formatMinutes(value) : formatAscent(value, units);

  const toTarget = road.days.filter(
    ({ date }) => daysFromTarget(plan.cycle, date) < 0,
  );
  const days = toTarget.slice(0, MOST_BARS);
  const next = isOpen(plan.cycle)
    ? days.find(({ standing }) => standing === 'ahead')
    : undefined;
  const valueOf = ({ standing, longDay }: RoadDay): number =>
    standing === 'notDone' ? 0 : longDay[measure];
  const top = Math.max(1, prepares[measure], ...days.map(valueOf));
  const labelEvery = Math.ceil(days.length / MOST_LABELS);

  function lookOf(day: RoadDay): WeekBar['look'] {
    if (day === next || day.standing === 'done') {
      return day === next ? 'current' : 'past';
    }
    return day.standing === 'ahead' && day.easings.length > 0
      ? 'light'
      : 'ahead';
  }

  const bars = days.map(day => ({
    key: String(day.week),
    label:
      (day.week - (next?.week ?? 1)) % labelEvery === 0 ? String(day.week) : '',
    height: Math.max(STUB, (valueOf(day) / top) * TALLEST),
    look: lookOf(day),
  }));
  const spoken = days.map(day =>
    day.standing === 'notDone' ? 'not done' : describe(valueOf(day)),
  );
  const endsAtTarget =
    plan.cycle.targetDate !== undefined && days.length === toTarget.length;

  return (
    <View>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          Your long days
        </Text>
        <ChipGroup>
          <Chip
            label="Time"
            isSelected={measure === 'minutes'}
            onPress={() => setMeasure('minutes')}
          />
          <Chip
            label="Ascent"
            isSelected={measure === 'ascentM'}
            onPress={() => setMeasure('ascentM')}
          />
        </ChipGroup>
      </View>
      <Text variant="caption" color="meta">
        {describe(prepares[measure])} prepares you
      </Text>
      <View style={styles.plot}>
        <Svg
          width="100%"
          height={2}
          style={[
            styles.line,
            { bottom: LABEL_ROOM + (prepares[measure] / top) * TALLEST },
          ]}
        >
          <Line
            x1="0"
            x2="100%"
            y1={1}
            y2={1}
            stroke={colors.faint}
            strokeDasharray="3 3"
          />
        </Svg>
        <WeekBars
          bars={bars}
          summary={`Long days: ${spoken.join(', ')}`}
          end={endsAtTarget && <Flag size={20} color={colors.navy} />}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  plot: { height: TALLEST + LABEL_ROOM + space.xs, justifyContent: 'flex-end' },
  line: { position: 'absolute' },
});
