import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { formatWeekday } from '../../../domain/calendar/format';
import {
  describeHardOuting,
  hardOutingBefore,
} from '../../../domain/coach/plan/recovery';
import { laterOf } from '../../../domain/coach/plan/slots';
import { useCycleActions } from '../../hooks/plan/useCycleActions';
import { Button, Notice } from '../ui';
import type { WorkoutProps } from './workoutProps';

/** Says which hard outing made a planned workout easy, and lets the member undo that. */
export function EasedNotice({ plan, workout }: WorkoutProps): ReactNode {
  const actions = useCycleActions();
  const day = laterOf(workout.date, plan.today);
  const outing = hardOutingBefore(plan.logged, day);
  if (!outing || !workout.easings.includes('hardOuting')) {
    return null;
  }
  return (
    <Notice
      tone="blue"
      icon={Gauge}
      title={`${day === workout.date ? formatWeekday(day) : 'This workout'} was made easy`}
      message={describeHardOuting(outing, day)}
    >
      <Button
        variant="outline"
        label="Keep it as planned"
        onPress={() => actions.choose(workout, { keepsEffort: true })}
      />
    </Notice>
  );
}
