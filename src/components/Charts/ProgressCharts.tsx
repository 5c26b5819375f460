import { memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Card, Chip, ChipGroup } from '../ui';
import { ScoresChart } from './ScoresChart';
import { WeeklyChart } from './WeeklyChart';

const CHARTS = ['Volume', 'Elevation', 'Scores'] as const;

export const ProgressCharts = memo((): ReactNode => {
  const [shown, setShown] = useState<(typeof CHARTS)[number]>('Volume');

  return (
    <Card style={styles.card}>
      <ChipGroup>
        {CHARTS.map(name => (
          <Chip
            key={name}
            label={name}
            isSelected={name === shown}
            onPress={() => setShown(name)}
          />
        ))}
      </ChipGroup>
      {shown === 'Scores' ? (
        <ScoresChart />
      ) : (
        <WeeklyChart quantity={shown === 'Volume' ? 'minutes' : 'elevationM'} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
});
