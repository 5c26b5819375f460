import { useNavigation } from '@react-navigation/native';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { isOpen } from '../../../domain/coach/plan/cycle';
import type { Plan, ScheduledWorkout } from '../../../domain/coach/plan/plan';
import { terrainsOf } from '../../../domain/coach/workouts/terrain';
import { useCycleActions } from '../../hooks/plan/useCycleActions';
import { ExerciseList } from '../Plan/ExerciseList';
import { WorkoutHeadline } from '../Plan/WorkoutHeadline';
import {
  Button,
  Footer,
  RidgeCard,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  TopBar,
} from '../ui';
import { WorkoutNotes } from './WorkoutNotes';

interface Props {
  plan: Plan;
  workout: ScheduledWorkout;
  onStart: () => Promise<void>;
}

export function WorkoutOverview({ plan, workout, onStart }: Props): ReactNode {
  const { navigate } = useNavigation();
  const actions = useCycleActions();
  const isAhead = workout.state === 'planned' && isOpen(plan.cycle);

  return (
    <Screen>
      <TopBar title="Workout" exit="close" />
      <ScrollBody>
        <RidgeCard>
          <WorkoutHeadline plan={plan} workout={workout} />
        </RidgeCard>
        <WorkoutNotes cycle={plan.cycle} workout={workout} />
        {isAhead && terrainsOf(workout).length > 0 && (
          <RowGroup>
            <Row
              icon={MapPinned}
              title="Where to train"
              detail="Nearby places that suit this workout"
              onPress={() => navigate('PlaceList', { workoutId: workout.id })}
            />
          </RowGroup>
        )}
        <ExerciseList exercises={workout.exercises} />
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
  return <Button icon={Play} label="Begin" onPress={onStart} />;
}
