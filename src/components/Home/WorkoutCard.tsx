import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import type { Plan, ScheduledWorkout } from '../../../domain/coach/plan/plan';
import { WorkoutHeadline } from '../Plan/WorkoutHeadline';
import { Button, RidgeCard } from '../ui';

export function WorkoutCard({
  plan,
  workout,
}: {
  plan: Plan;
  workout: ScheduledWorkout;
}): ReactNode {
  const { navigate } = useNavigation();
  const open = (): void => navigate('WorkoutPlayer', { workoutId: workout.id });

  return (
    <RidgeCard>
      <WorkoutHeadline plan={plan} workout={workout} />
      {workout.date <= plan.today ? (
        <Button
          variant="accent"
          icon={Play}
          label="Start workout"
          onPress={open}
        />
      ) : (
        <Button variant="onNavy" label="See the workout" onPress={open} />
      )}
    </RidgeCard>
  );
}
