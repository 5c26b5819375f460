import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { formatDay } from '../../../domain/calendar/format';
import { describeObjective } from '../../../domain/coach/objective/describe';
import type { Cycle } from '../../../domain/coach/plan/cycle';
import { useGradeScale } from '../../hooks/logbook/useGradeScale';
import { useUnits } from '../../hooks/profile/useUnits';
import { Pill, Row } from '../ui';

export function TargetRow({ cycle }: { cycle: Cycle }): ReactNode {
  const units = useUnits();
  const scale = useGradeScale();
  const { goal, targetDate, objective } = cycle;
  const details = [
    targetDate && formatDay(targetDate),
    objective && describeObjective(objective, units, scale),
  ];
  return (
    <Row
      icon={Flag}
      title={goal}
      detail={details.filter(Boolean).join(' · ')}
      trailing={<Pill label="Target" tone="blue" />}
    />
  );
}
