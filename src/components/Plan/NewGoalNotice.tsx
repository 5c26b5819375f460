import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import {
  hasNewGoal,
  PLAN_UPDATE_NOTE,
} from '../../../domain/coach/plan/changeGoal';
import type { Plan } from '../../../domain/coach/plan/plan';
import { useCycleActions } from '../../hooks/plan/useCycleActions';
import { useProfile } from '../../hooks/profile/useProfile';
import { Button, Notice } from '../ui';

/** Stays on the plan for as long as the profile has a goal that the cycle does not follow. */
export function NewGoalNotice({ plan }: { plan: Plan }): ReactNode {
  const profile = useProfile();
  const actions = useCycleActions();
  if (!profile || !hasNewGoal(plan, profile)) {
    return null;
  }
  return (
    <Notice
      tone="blue"
      icon={Flag}
      title="Your goal has changed"
      message={PLAN_UPDATE_NOTE}
    >
      <Button
        variant="outline"
        label="Update my plan"
        onPress={actions.followGoal}
      />
    </Notice>
  );
}
