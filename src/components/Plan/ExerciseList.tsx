import { useState, type ReactNode } from 'react';
import type {
  WorkoutExercise,
  WorkoutPart,
} from '../../../domain/coach/workouts/workoutExercise';
import { sortBy } from '../../../domain/lists';
import { RowGroup, Sheet } from '../ui';
import { ExerciseGuide } from './ExerciseGuide';
import { ExerciseRow } from './ExerciseRow';

const PARTS: { part: WorkoutPart; title: string }[] = [
  { part: 'warmUp', title: 'Warm-up' },
  { part: 'main', title: 'Main work' },
  { part: 'coolDown', title: 'Cool-down' },
];

interface Props {
  exercises: WorkoutExercise[];
  /** What an exercise's sheet holds below its guide. */
  optionsFor?: (exercise: WorkoutExercise, close: () => void) => ReactNode;
}

/** A workout's exercises, by part. Tapping one shows how it is done. */
export function ExerciseList({ exercises, optionsFor }: Props): ReactNode {
  const [opened, setOpened] = useState<WorkoutExercise>();
  const close = (): void => setOpened(undefined);
  // Once it is played, the main work is what the member looks for.
  const parts = exercises.some(({ done }) => done)
    ? sortBy(PARTS, ({ part }) => (part === 'main' ? 0 : 1))
    : PARTS;

  return (
    <>
      {parts.map(({ part, title }) => {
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
        <Sheet title={opened.name} onClose={close}>
          <ExerciseGuide exerciseId={opened.exerciseId} />
          {optionsFor?.(opened, close)}
        </Sheet>
      )}
    </>
  );
}
