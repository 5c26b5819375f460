import type { ReactNode } from 'react';
import { agendaOf } from '../../../domain/coach/plan/agenda';
import { CycleHeader } from '../../components/Plan/CycleHeader';
import { PlanStory } from '../../components/Plan/PlanStory';
import { WeekList } from '../../components/Plan/WeekList';
import { Screen, ScrollBody, TopBar } from '../../components/ui';
import { usePlanOf } from '../../hooks/plan/usePlan';
import type { ScreenProps } from '../../routes';

export function PastCycle({ route }: ScreenProps<'PastCycle'>): ReactNode {
  const plan = usePlanOf(route.params.cycleId);

  return (
    <Screen>
      <TopBar title="Past cycle" exit="back" />
      {plan && (
        <ScrollBody>
          <CycleHeader plan={plan} />
          <WeekList plan={plan} weeks={agendaOf(plan)} />
          <PlanStory plan={plan} />
        </ScrollBody>
      )}
    </Screen>
  );
}
