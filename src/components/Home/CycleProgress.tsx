import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Plan } from '../../../domain/coach/plan/plan';
import { doneCount } from '../../../domain/coach/plan/progress';
import { formatPercent } from '../../../domain/units/format';
import { space } from '../../theme';
import { Card, ProgressRing, Tappable, Text } from '../ui';
import { WeekStrip } from './WeekStrip';

export function CycleProgress({ plan }: { plan: Plan }): ReactNode {
  const { navigate } = useNavigation();
  const done = doneCount(plan);
  const share = done / plan.workouts.length;

  return (
    <Tappable onPress={() => navigate('Tabs', { screen: 'Plan' })}>
      <Card style={styles.card}>
        <ProgressRing share={share} size={64} thickness={7}>
          <Text variant="title" maxFontSizeMultiplier={1.2}>
            {formatPercent(share)}
          </Text>
        </ProgressRing>
        <View style={styles.words}>
          <View style={styles.heading}>
            <Text variant="title">Your cycle</Text>
            <Text variant="meta" color="meta">
              {done} of {plan.workouts.length} done
            </Text>
          </View>
          <WeekStrip plan={plan} />
        </View>
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.gutter },
  words: { flex: 1, gap: space.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
