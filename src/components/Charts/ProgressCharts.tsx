import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SessionType } from '../../../domain/logbook/session';
import type { Period } from '../../../domain/logbook/volumeChart';
import { space } from '../../theme';
import { FilterChips } from '../Logbook/FilterChips';
import { Card, Row, RowGroup, Segmented } from '../ui';
import { ScoresChart } from './ScoresChart';
import { VolumeChart } from './VolumeChart';

const OTHER_CHARTS = ['distanceKm', 'elevationM', 'scores'] as const;
const LABELS = {
  distanceKm: 'Distance',
  elevationM: 'Ascent',
  scores: 'Scores',
};
const PERIODS = [
  { value: 'week', label: 'Weeks' },
  { value: 'month', label: 'Months' },
] as const;

export const ProgressCharts = memo(
  ({ type }: { type: SessionType | undefined }): ReactNode => {
    const { navigate } = useNavigation();
    const [shown, setShown] = useState<(typeof OTHER_CHARTS)[number]>();
    const [period, setPeriod] = useState<Period>('week');

    return (
      <>
        <Card style={styles.card}>
          <FilterChips
            allLabel="Time"
            options={OTHER_CHARTS}
            labels={LABELS}
            value={shown}
            onChange={setShown}
          />
          {shown === 'scores' ? (
            <ScoresChart />
          ) : (
            <>
              <VolumeChart
                key={`${period} ${type}`}
                amount={shown ?? 'minutes'}
                period={period}
                type={type}
              />
              <Segmented
                options={PERIODS}
                value={period}
                onChange={setPeriod}
              />
            </>
          )}
        </Card>
        <RowGroup>
          <Row
            icon={Trophy}
            title="Totals and bests"
            onPress={() => navigate('Bests')}
          />
        </RowGroup>
      </>
    );
  },
);

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
});
