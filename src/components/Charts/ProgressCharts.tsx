import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SessionType } from '../../../domain/logbook/session';
import type { Period } from '../../../domain/logbook/volumeChart';
import { colors, space, TOUCH_TARGET } from '../../theme';
import { FilterChips } from '../Logbook/FilterChips';
import { Card, Segmented, Tappable, Text } from '../ui';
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
          <VolumeChart
            key={`${period} ${type}`}
            amount={shown ?? 'minutes'}
            period={period}
            type={type}
          />
        )}
        <View style={styles.line}>
          <View style={styles.periods}>
            {shown !== 'scores' && (
              <Segmented
                options={PERIODS}
                value={period}
                onChange={setPeriod}
              />
            )}
          </View>
          <Tappable onPress={() => navigate('Bests')} style={styles.link}>
            <Text variant="control">Totals and bests</Text>
            <ChevronRight size={16} color={colors.meta} />
          </Tappable>
        </View>
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  periods: { flexGrow: 1, flexBasis: 120 },
  link: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
  },
});
