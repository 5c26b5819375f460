import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { isOpen } from '../../../domain/coach/plan/cycle';
import { isLoggedAfterwards } from '../../../domain/coach/workouts/longDay';
import { useCycleActions } from '../../hooks/plan/useCycleActions';
import { DidThisButton } from '../Plan/DidThisButton';
import { ExerciseList } from '../Plan/ExerciseList';
import { WorkoutHeadline } from '../Plan/WorkoutHeadline';
import { WorkoutPlanRows } from '../Plan/WorkoutPlanRows';
import type { WorkoutProps } from '../Plan/workoutProps';
import {
  Button,
  Columns,
  Footer,
  RidgeCard,
  Screen,
  ScrollBody,
  TopBar,
} from '../ui';
import { WorkoutNotes } from './WorkoutNotes';
import { WorkoutOptions } from './WorkoutOptions';

interface Props extends WorkoutProps {
  onStart: () => Promise<void>;
}

export function WorkoutOverview({ plan, workout, onStart }: Props): ReactNode {
  const actions = useCycleActions();
  const isAhead = workout.state === 'planned' && isOpen(plan.cycle);

  return (
    <Screen>
      <TopBar title="Workout" exit="close" />
      <ScrollBody>
        <RidgeCard>
          <WorkoutHeadline plan={plan} workout={workout} />
        </RidgeCard>
        <WorkoutNotes plan={plan} workout={workout} />
        {isAhead && <WorkoutOptions workout={workout} />}
        <WorkoutPlanRows plan={plan} workout={workout} />
        <ExerciseList
          exercises={workout.exercises}
          plannedIn={isAhead ? { plan, workout } : undefined}
        />
        {isAhead && (
          <Button
            variant="quiet"
            icon={SkipForward}
            label="Skip this workout"
            onPress={() => actions.skip([workout])}
          />
        )}
      </ScrollBody>
      <Footer>
        <MainAction plan={plan} workout={workout} onStart={onStart} />
      </Footer>
    </Screen>
  );
}

function MainAction({ plan, workout, onStart }: Props): ReactNode {
  const { goBack } = useNavigation();
  const actions = useCycleActions();

  if (workout.state === 'done' || !isOpen(plan.cycle)) {
    return <Button label="Back to training" onPress={goBack} />;
  }
  if (workout.state === 'skipped') {
    return (
      <Button
        variant="outline"
        label="Put it back in the plan"
        onPress={() => actions.putBack(workout)}
      />
    );
  }
  if (plan.cycle.state === 'paused') {
    return <Button label="Resume cycle" onPress={actions.resume} />;
  }
  if (isLoggedAfterwards(workout)) {
    return <DidThisButton plan={plan} workout={workout} />;
  }
  return (
    <Columns>
      <DidThisButton plan={plan} workout={workout} variant="outline" />
      <Button icon={Play} label="Begin" onPress={onStart} />
    </Columns>
  );
}
