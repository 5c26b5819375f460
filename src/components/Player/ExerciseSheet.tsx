import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import {
  skipExercise,
  swapExercise,
  type Control,
} from '../../../domain/coach/player/controls';
import type { Swap } from '../../../domain/coach/workouts/swaps';
import type { WorkoutExercise } from '../../../domain/coach/workouts/workoutExercise';
import { ExerciseGuide } from '../Plan/ExerciseGuide';
import { Button, Sheet } from '../ui';
import { SwapRows } from './SwapRows';

interface Props {
  exercise: WorkoutExercise;
  swaps: Swap[];
  onControl: (control: Control) => void;
  onClose: () => void;
}

export function ExerciseSheet({
  exercise,
  swaps,
  onControl,
  onClose,
}: Props): ReactNode {
  return (
    <Sheet
      title={exercise.name}
      onClose={onClose}
      footer={
        <Button
          variant="outline"
          icon={SkipForward}
          label="Skip this exercise"
          onPress={() => onControl(skipExercise)}
        />
      }
    >
      <ExerciseGuide exerciseId={exercise.exerciseId} />
      <SwapRows
        swaps={swaps}
        onChoose={swap => onControl((run, now) => swapExercise(run, swap, now))}
      />
    </Sheet>
  );
}
