import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { formatDay } from '../../../domain/calendar/format';
import type { Plan } from '../../../domain/coach/plan/plan';
import {
  isReassessmentDue,
  reassessmentAdvice,
} from '../../../domain/coach/plan/progress';
import { useRecords } from '../../hooks/account/useRecords';
import { useBuildCycle } from '../../hooks/plan/useBuildCycle';
import { useCycleActions } from '../../hooks/plan/useCycleActions';
import { selectLatestAssessment } from '../../stores/profile';
import { Button, Headline, RidgeCard } from '../ui';
import { WorkoutCard } from './WorkoutCard';

/** The one thing that the coach loop asks for next. */
export function NextStepCard({ plan }: { plan: Plan | undefined }): ReactNode {
  const { navigate } = useNavigation();
  const assessment = useRecords(selectLatestAssessment);
  const buildCycle = useBuildCycle();
  const actions = useCycleActions();
  const takeTests = (
    <Button
      variant="accent"
      label="Start the tests"
      onPress={() => navigate('Assessment')}
    />
  );

  if (!assessment) {
    return (
      <RidgeCard>
        <Headline
          overline="Start here"
          title="Take your first assessment"
          detail="A few simple tests show your level. Your plan is built from them."
        />
        {takeTests}
      </RidgeCard>
    );
  }
  if (!plan) {
    return (
      <RidgeCard>
        <Headline
          overline={`Level ${assessment.level}`}
          title="Ready for a cycle"
          detail="Three workouts a week, built on your latest result."
        />
        <Button variant="accent" label="Build my cycle" onPress={buildCycle} />
      </RidgeCard>
    );
  }
  if (plan.cycle.pausedOn) {
    return (
      <RidgeCard>
        <Headline
          overline={`Since ${formatDay(plan.cycle.pausedOn)}`}
          title="Your cycle is paused"
          detail="Take the time that you need. The plan moves when you come back."
        />
        <Button
          variant="accent"
          label="Resume cycle"
          onPress={actions.resume}
        />
      </RidgeCard>
    );
  }
  if (!plan.next || isReassessmentDue(plan)) {
    return (
      <RidgeCard>
        <Headline
          overline="End of the cycle"
          title="Time to reassess"
          detail={reassessmentAdvice(plan.cycle, plan.today)}
        />
        {takeTests}
      </RidgeCard>
    );
  }
  return <WorkoutCard plan={plan} workout={plan.next} />;
}
