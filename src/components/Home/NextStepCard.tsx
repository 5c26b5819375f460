import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { formatDay } from '../../../domain/calendar/format';
import { hasPassed } from '../../../domain/coach/objective/goal';
import type { Plan } from '../../../domain/coach/plan/plan';
import {
  isRestingForTarget,
  REASSESSMENT_ADVICE,
} from '../../../domain/coach/plan/progress';
import { firstDayForTests } from '../../../domain/coach/plan/target';
import { useRecords } from '../../hooks/account/useRecords';
import { useBuildCycle } from '../../hooks/plan/useBuildCycle';
import { useCycleActions } from '../../hooks/plan/useCycleActions';
import { selectLatestAssessment } from '../../stores/assessmentHistory';
import { Button, Headline, RidgeCard } from '../ui';
import { WorkoutCard } from './WorkoutCard';

const PAUSED = {
  title: 'Your cycle is paused',
  detail: 'Take the time that you need. The plan moves when you come back.',
  label: 'Resume cycle',
};
const ILL = {
  title: 'Rest and get well',
  detail: 'Your plan waits. The first two workouts back will be easy.',
  label: 'I’m well again',
};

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
    const { label, ...words } = plan.cycle.isIll ? ILL : PAUSED;
    return (
      <RidgeCard>
        <Headline
          overline={`Since ${formatDay(plan.cycle.pausedOn)}`}
          {...words}
        />
        <Button variant="accent" label={label} onPress={actions.resume} />
      </RidgeCard>
    );
  }
  if (isRestingForTarget(plan)) {
    const isOver = hasPassed(plan.cycle, plan.today);
    return (
      <RidgeCard>
        <Headline
          overline={isOver ? 'After your target' : 'Before your target'}
          title={isOver ? 'Time to recover' : 'Time to rest'}
          detail={
            isOver
              ? `The tests can wait until ${formatDay(firstDayForTests(plan.cycle, plan.today))}.`
              : 'The training is done. Sleep and eat well, and arrive fresh.'
          }
        />
      </RidgeCard>
    );
  }
  if (plan.next) {
    return <WorkoutCard plan={plan} workout={plan.next} />;
  }
  return (
    <RidgeCard>
      <Headline
        overline="End of the cycle"
        title="Time to reassess"
        detail={REASSESSMENT_ADVICE}
      />
      {takeTests}
    </RidgeCard>
  );
}
