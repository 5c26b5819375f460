import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay, formatDayWithYear } from '../../../domain/calendar/format';
import { isOpen } from '../../../domain/coach/plan/cycle';
import { weeklyVolumes } from '../../../domain/coach/plan/easing';
import type { Plan } from '../../../domain/coach/plan/plan';
import { currentWeek, doneCount } from '../../../domain/coach/plan/progress';
import { formatPercent } from '../../../domain/units/format';
import { space } from '../../theme';
import { Card, Text } from '../ui';
import { CycleStatePill } from './CycleStatePill';
import { VolumeBars } from './VolumeBars';

export function CycleHeader({ plan }: { plan: Plan }): ReactNode {
  const { cycle } = plan;
  const facts = isOpen(cycle)
    ? `Reassessment on ${formatDay(cycle.nextReassessment)} · Intensity\u00a0${formatPercent(cycle.intensityFactor)}`
    : `From ${formatDayWithYear(cycle.startDate)} · ${doneCount(plan)} of ${plan.workouts.length} done`;

  return (
    <Card>
      <View>
        <View style={styles.heading}>
          <Text role="heading" variant="header" style={styles.goal}>
            {cycle.goal}
          </Text>
          <CycleStatePill state={cycle.state} />
        </View>
        <Text variant="meta" color="meta">
          {facts}
        </Text>
      </View>
      <VolumeBars
        volumes={weeklyVolumes(cycle)}
        currentWeek={isOpen(cycle) ? currentWeek(plan) : Infinity}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    marginBottom: 2,
  },
  goal: { flex: 1 },
});
