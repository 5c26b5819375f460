import { useState, type ReactNode } from 'react';
import { formatWeekdays, WEEKDAY_NAMES } from '../../../domain/calendar/format';
import {
  EQUIPMENT,
  EQUIPMENT_LABELS,
  type Cycle,
} from '../../../domain/coach/plan/cycle';
import { describeEquipment } from '../../../domain/coach/plan/reschedule';
import { WORKOUTS_IN_WEEK } from '../../../domain/coach/plan/weeks';
import { useCycleActions } from '../../hooks/plan/useCycleActions';
import { Row, RowGroup } from '../ui';
import { CHANGE_ICONS } from './ChangeNotice';
import { ChoicesSheet } from './ChoicesSheet';

const DAY_OPTIONS = WEEKDAY_NAMES.map((label, index) => ({
  value: index + 1,
  label,
}));
const EQUIPMENT_OPTIONS = EQUIPMENT.map(value => ({
  value,
  label: EQUIPMENT_LABELS[value],
}));

export function PlanSetup({ cycle }: { cycle: Cycle }): ReactNode {
  const actions = useCycleActions();
  const [editing, setEditing] = useState<'days' | 'equipment'>();

  return (
    <>
      <RowGroup title="How you train">
        <Row
          icon={CHANGE_ICONS.days}
          title="Training days"
          detail={formatWeekdays(cycle.trainingDays)}
          onPress={() => setEditing('days')}
        />
        <Row
          icon={CHANGE_ICONS.equipment}
          title="Equipment"
          detail={describeEquipment(cycle.equipment)}
          onPress={() => setEditing('equipment')}
        />
      </RowGroup>
      {editing === 'days' && (
        <ChoicesSheet
          title="Training days"
          hint="Choose three, with a rest day between them if you can. Only planned workouts move."
          options={DAY_OPTIONS}
          initial={cycle.trainingDays}
          count={WORKOUTS_IN_WEEK}
          onSave={actions.chooseDays}
          onClose={() => setEditing(undefined)}
        />
      )}
      {editing === 'equipment' && (
        <ChoicesSheet
          title="Equipment"
          hint="Choose what you have at hand. Only planned workouts change."
          options={EQUIPMENT_OPTIONS}
          initial={cycle.equipment}
          onSave={actions.chooseEquipment}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
