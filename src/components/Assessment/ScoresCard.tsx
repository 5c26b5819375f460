import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { dayOf } from '../../../domain/calendar/days';
import { formatShortDay } from '../../../domain/calendar/format';
import type { Assessment } from '../../../domain/coach/assessment/assessment';
import { colors, space } from '../../theme';
import { Card, Text } from '../ui';
import { RadarChart } from './RadarChart';

export interface ResultProps {
  assessment: Assessment;
  previous?: Assessment;
}

export function ScoresCard({ assessment, previous }: ResultProps): ReactNode {
  return (
    <Card>
      <RadarChart
        scores={assessment.axisScores}
        earlier={previous?.axisScores}
      />
      {previous && (
        <View style={styles.legend}>
          <LegendItem assessment={assessment} />
          <LegendItem assessment={previous} isDashed />
        </View>
      )}
    </Card>
  );
}

function LegendItem({
  assessment,
  isDashed,
}: {
  assessment: Assessment;
  isDashed?: boolean;
}): ReactNode {
  return (
    <View style={styles.item}>
      <Svg width={16} height={4}>
        <Path
          d="M0 2H16"
          stroke={isDashed ? colors.meta : colors.orange}
          strokeWidth={2.5}
          strokeDasharray={isDashed ? '6 4' : undefined}
        />
      </Svg>
      <Text variant="meta" color="meta">
        {formatShortDay(dayOf(assessment.takenAt))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', justifyContent: 'center', gap: space.gutter },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
