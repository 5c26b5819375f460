import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState, type ReactNode } from 'react';
import {
  AXES,
  AXIS_LABELS,
  type Axis,
} from '../../../domain/coach/assessment/scoring';
import { scoresChart } from '../../../domain/logbook/charts';
import { useRecords } from '../../hooks/account/useRecords';
import { FilterChips } from '../Logbook/FilterChips';
import { EmptyState } from '../ui';
import { Chart } from './Chart';

export function ScoresChart(): ReactNode {
  const { navigate } = useNavigation();
  const assessments = useRecords(lists => lists.assessments);
  const [axis, setAxis] = useState<Axis>();
  const [page, setPage] = useState(0);

  if (assessments.length === 0) {
    return (
      <EmptyState
        icon={Gauge}
        title="No scores yet"
        hint="Each assessment adds a point to this chart."
        action={{
          label: 'Take an assessment',
          onPress: () => navigate('Assessment'),
        }}
      />
    );
  }
  return (
    <>
      <Chart
        name={`${axis ? AXIS_LABELS[axis] : 'Overall'} scores`}
        shape="line"
        chart={scoresChart(assessments, axis, page)}
        page={page}
        onTurn={setPage}
      />
      <FilterChips
        allLabel="Overall"
        options={AXES}
        labels={AXIS_LABELS}
        value={axis}
        onChange={setAxis}
      />
    </>
  );
}
