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
import { ExerciseRow } from '../Plan/ExerciseRow';
import { Button, Pill, RowGroup, Sheet } from '../ui';

const MARKS = {
  easier: <Pill label="Easier" tone="green" />,
  different: <Pill label="Different" tone="blue" />,
  harder: <Pill label="Harder" tone="amber" />,
};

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
      {swaps.length > 0 && (
        <RowGroup title="Swap for">
          {swaps.map(swap => (
            <ExerciseRow
              key={swap.direction}
              exercise={swap.exercise}
              trailing={MARKS[swap.direction]}
              onPress={() =>
                onControl((run, now) => swapExercise(run, swap.exercise, now))
              }
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
