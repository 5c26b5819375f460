import { useState, type ReactNode } from 'react';
import type {
  WorkoutExercise,
  WorkoutPart,
} from '../../../domain/coach/workouts/workoutExercise';
import { RowGroup, Sheet } from '../ui';
import { ExerciseGuide } from './ExerciseGuide';
import { ExerciseRow } from './ExerciseRow';

const PARTS: { part: WorkoutPart; title: string }[] = [
  { part: 'warmUp', title: 'Warm-up' },
  { part: 'main', title: 'Main work' },
  { part: 'coolDown', title: 'Cool-down' },
];

/** A workout's exercises, by part. Tapping one shows how it is done. */
export function ExerciseList({
  exercises,
}: {
  exercises: WorkoutExercise[];
}): ReactNode {
  const [opened, setOpened] = useState<WorkoutExercise>();

  return (
    <>
      {PARTS.map(({ part, title }) => {
        const ofPart = exercises.filter(exercise => exercise.part === part);
        return (
          ofPart.length > 0 && (
            <RowGroup key={part} title={title}>
              {ofPart.map((exercise, index) => (
                <ExerciseRow
                  key={index}
                  exercise={exercise}
                  onPress={() => setOpened(exercise)}
                />
              ))}
            </RowGroup>
          )
        );
      })}
      {opened && (
        <Sheet title={opened.name} onClose={() => setOpened(undefined)}>
          <ExerciseGuide exerciseId={opened.exerciseId} />
        </Sheet>
      )}
    </>
  );
}
