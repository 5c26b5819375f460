import type { ReactNode } from 'react';
import type { Plan } from '../../../domain/coach/plan/plan';
import { missedInARow } from '../../../domain/coach/plan/progress';
import { useCycleActions } from '../../hooks/plan/useCycleActions';
import { Button, Columns, Notice } from '../ui';
import { CHANGE_ICONS } from './ChangeNotice';

export function MissedNotice({ plan }: { plan: Plan }): ReactNode {
  const actions = useCycleActions();
  const missed = missedInARow(plan);
  if (missed.length === 0 || plan.cycle.state !== 'active') {
    return null;
  }
  return (
    <Notice
      tone="amber"
      icon={CHANGE_ICONS.shift}
      title={`${missed.length} workouts slipped by`}
      message="It happens. Shift the plan to pick up where you left off, or skip them and carry on from today."
    >
      <Columns>
        <Button
          variant="outline"
          label="Skip them"
          onPress={() => actions.skip(missed)}
        />
        <Button label="Shift plan" onPress={actions.shift} />
      </Columns>
      <Button
        variant="quiet"
        label="I was ill"
        onPress={actions.shiftAfterIllness}
      />
    </Notice>
  );
}
