import { useState, type ReactNode } from 'react';
import type {
  WorkoutExercise,
  WorkoutPart,
} from '../../../domain/coach/workouts/workoutExercise';
import { sortBy } from '../../../domain/lists';
import { SwapChoices } from '../Player/SwapChoices';
import { RowGroup, Sheet } from '../ui';
import { ExerciseGuide } from './ExerciseGuide';
import { ExerciseRow } from './ExerciseRow';
import type { WorkoutProps } from './workoutProps';

const PARTS: { part: WorkoutPart; title: string }[] = [
  { part: 'warmUp', title: 'Warm-up' },
  { part: 'main', title: 'Main work' },
  { part: 'coolDown', title: 'Cool-down' },
];

interface Props {
  exercises: WorkoutExercise[];
  /** The workout, while it is still ahead. Its exercises can then be swapped. */
  plannedIn?: WorkoutProps;
}

/** A workout's exercises, by part. Tapping one shows how it is done. */
export function ExerciseList({ exercises, plannedIn }: Props): ReactNode {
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
          {plannedIn && (
            <SwapChoices {...plannedIn} exercise={opened} onSwapped={close} />
          )}
        </Sheet>
      )}
    </>
  );
}
