import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  describeDose,
  describePace,
  describeSeconds,
} from '../../../domain/coach/workouts/describeDose';
import type { WorkoutExercise } from '../../../domain/coach/workouts/workoutExercise';
import { useUnits } from '../../hooks/profile/useUnits';
import { ExerciseFigure } from '../Figure/ExerciseFigure';
import { Row } from '../ui';

interface Props {
  exercise: WorkoutExercise;
  onPress: () => void;
  trailing?: ReactNode;
}

export function ExerciseRow({ exercise, onPress, trailing }: Props): ReactNode {
  const details = [
    describeDose(exercise),
    describePace(exercise, useUnits()),
    exercise.sets > 1 && `rest ${describeSeconds(exercise.restSec)}`,
  ];

  return (
    <Row
      leading={
        <ExerciseFigure
          exerciseId={exercise.exerciseId}
          style={styles.figure}
        />
      }
      title={exercise.name}
      detail={details.filter(Boolean).join(' · ')}
      trailing={trailing}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  figure: { width: 56, height: 52 },
});
