import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeLevel } from '../../../domain/coach/assessment/assessment';
import { TOP_LEVEL } from '../../../domain/coach/assessment/scoring';
import { colors } from '../../theme';
import { Headline, RidgeCard } from '../ui';
import type { ResultProps } from './ScoresCard';

export function LevelCard({ assessment, previous }: ResultProps): ReactNode {
  return (
    <RidgeCard style={styles.card}>
      <Headline
        overline="Overall"
        title={`Level ${assessment.level} of ${TOP_LEVEL}`}
        detail={describeLevel(assessment, previous)}
      />
      <View style={styles.bars}>
        {Array.from({ length: TOP_LEVEL }, (_, index) => {
          const backgroundColor =
            index < assessment.level ? colors.orange : colors.trackOnNavy;
          return (
            <View
              key={index}
              style={[styles.bar, { height: 18 + index * 9, backgroundColor }]}
            />
          );
        })}
      </View>
    </RidgeCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 5 },
  bar: { width: 11, borderRadius: 4 },
});
