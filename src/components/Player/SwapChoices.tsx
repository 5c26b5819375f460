import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import {
  loadOfWorkout,
  type Plan,
  type ScheduledWorkout,
} from '../../../domain/coach/plan/plan';
import {
  EXERCISES,
  type ExerciseId,
} from '../../../domain/coach/workouts/library';
import { swapsFor } from '../../../domain/coach/workouts/swaps';
import type { WorkoutExercise } from '../../../domain/coach/workouts/workoutExercise';
import { useAccount } from '../../hooks/account/useAccount';
import { useCycleActions } from '../../hooks/plan/useCycleActions';
import { swapFromNowOn } from '../../stores/exercisePreferences';
import { Button, Segmented } from '../ui';
import { SwapRows } from './SwapRows';

const SPANS = [
  { value: false, label: 'This workout' },
  { value: true, label: 'From now on' },
];

interface Props {
  plan: Plan;
  workout: ScheduledWorkout;
  exercise: WorkoutExercise;
  onSwapped: () => void;
}

/** Swaps an exercise before the workout starts. */
export function SwapChoices({
  plan,
  workout,
  exercise,
  onSwapped,
}: Props): ReactNode {
  const account = useAccount();
  const actions = useCycleActions();
  const { exerciseId, insteadOf } = exercise;
  const planned = insteadOf ?? exerciseId;
  const [isForGood, setIsForGood] = useState(
    insteadOf !== undefined && !workout.choices?.swaps?.[planned],
  );

  function swapTo(id: ExerciseId): void {
    if (isForGood) {
      swapFromNowOn(account, planned, id);
    }
    const swaps = {
      ...workout.choices?.swaps,
      [planned]: isForGood ? undefined : id,
    };
    actions.choose(workout, { swaps });
    onSwapped();
  }

  return (
    <>
      <Segmented options={SPANS} value={isForGood} onChange={setIsForGood} />
      <SwapRows
        swaps={swapsFor(
          exercise,
          workout.exercises,
          plan.athlete,
          loadOfWorkout(plan, workout),
        )}
        onChoose={swap => swapTo(swap.exerciseId)}
      />
      {insteadOf && (
        <Button
          variant="outline"
          icon={Undo2}
          label={`Back to ${EXERCISES[insteadOf].name.toLowerCase()}`}
          onPress={() => swapTo(insteadOf)}
        />
      )}
    </>
  );
}
