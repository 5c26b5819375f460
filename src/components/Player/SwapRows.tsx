import type { ReactNode } from 'react';
import type { Swap } from '../../../domain/coach/workouts/swaps';
import type { WorkoutExercise } from '../../../domain/coach/workouts/workoutExercise';
import { ExerciseRow } from '../Plan/ExerciseRow';
import { Pill, RowGroup } from '../ui';

const MARKS = {
  easier: <Pill label="Easier" tone="green" />,
  different: <Pill label="Different" tone="blue" />,
  harder: <Pill label="Harder" tone="amber" />,
};

interface Props {
  swaps: Swap[];
  onChoose: (exercise: WorkoutExercise) => void;
}

export function SwapRows({ swaps, onChoose }: Props): ReactNode {
  return (
    swaps.length > 0 && (
      <RowGroup title="Swap for">
        {swaps.map(({ direction, exercise }) => (
          <ExerciseRow
            key={direction}
            exercise={exercise}
            trailing={MARKS[direction]}
            onPress={() => onChoose(exercise)}
          />
        ))}
      </RowGroup>
    )
  );
}
