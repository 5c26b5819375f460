import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import { useState, type ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import { formatDayWithYear } from '../../../domain/calendar/format';
import { describeObjective } from '../../../domain/coach/objective/describe';
import { kindFor } from '../../../domain/coach/objective/goal';
import {
  describeEquipment,
  type Cycle,
  type Equipment,
  type TrainingDays,
} from '../../../domain/coach/plan/cycle';
import { describeDays } from '../../../domain/coach/plan/reschedule';
import { daysOf } from '../../../domain/coach/plan/schedule';
import { describeStart, knownStart } from '../../../domain/coach/road/start';
import { useRecords } from '../../hooks/account/useRecords';
import { useToday } from '../../hooks/app/useToday';
import { useGradeScale } from '../../hooks/logbook/useGradeScale';
import { useUnits } from '../../hooks/profile/useUnits';
import { Row, RowGroup, Text } from '../ui';
import { CHANGE_ICONS } from './ChangeNotice';
import { DaysSheet } from './DaysSheet';
import { EquipmentSheet } from './EquipmentSheet';

interface Props {
  title: string;
  cycle: Cycle;
  onChooseDays: (days: TrainingDays) => void;
  onChooseEquipment: (equipment: Equipment[]) => void;
}

/** What a cycle is built on, each with a way to change it. */
export function PlanSetup({
  title,
  cycle,
  onChooseDays,
  onChooseEquipment,
}: Props): ReactNode {
  const { navigate } = useNavigation();
  const units = useUnits();
  const scale = useGradeScale();
  const today = useToday();
  const history = useRecords(lists => lists);
  const [editing, setEditing] = useState<'days' | 'equipment'>();
  const { goal, targetDate, objective, start, equipment } = cycle;
  const kind = kindFor(cycle.goalSport);
  const change = <Text variant="control">Change</Text>;

  return (
    <>
      <RowGroup title={title}>
        <Row
          icon={Flag}
          title={goal}
          detail={
            targetDate
              ? `On ${formatDayWithYear(targetDate)}`
              : 'No target date'
          }
          trailing={change}
          onPress={() => navigate('Objective', { goal })}
        />
        <Row
          icon={Route}
          title="Objective"
          detail={
            objective
              ? describeObjective(objective, units, scale)
              : 'None yet. With one, the plan builds up to it.'
          }
          trailing={change}
          onPress={() => navigate('Objective')}
        />
        {kind !== 'climb' && (
          <Row
            icon={Footprints}
            title="Where you start"
            detail={describeStart(
              knownStart(start, history, kind, today),
              units,
            )}
            trailing={change}
            onPress={() => navigate('Objective')}
          />
        )}
        <Row
          icon={CHANGE_ICONS.days}
          title="Training days"
          detail={describeDays(daysOf(cycle), cycle)}
          trailing={change}
          onPress={() => setEditing('days')}
        />
        <Row
          icon={CHANGE_ICONS.equipment}
          title="Equipment"
          detail={describeEquipment(equipment)}
          trailing={change}
          onPress={() => setEditing('equipment')}
        />
      </RowGroup>
      {editing === 'days' && (
        <DaysSheet
          cycle={cycle}
          onSave={onChooseDays}
          onClose={() => setEditing(undefined)}
        />
      )}
      {editing === 'equipment' && (
        <EquipmentSheet
          initial={equipment}
          onSave={onChooseEquipment}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
