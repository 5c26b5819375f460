import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { describeSeconds } from '../../../domain/coach/workouts/describeDose';
import { describeSets } from '../../../domain/coach/workouts/describeSets';
import { wasAsPlanned } from '../../../domain/coach/workouts/doneSets';
import type { WorkoutExercise } from '../../../domain/coach/workouts/workoutExercise';
import { useExerciseWords } from '../../hooks/player/useExerciseWords';
import { useUnits } from '../../hooks/profile/useUnits';
import { ExerciseFigure } from '../Figure/ExerciseFigure';
import { Row } from '../ui';

interface Props {
  exercise: WorkoutExercise;
  onPress: () => void;
  trailing?: ReactNode;
}

export function ExerciseRow({ exercise, onPress, trailing }: Props): ReactNode {
  const { dose, adjustment } = useExerciseWords(exercise);
  const units = useUnits();
  const { exerciseId, sets, restSec, done } = exercise;

  function lines(): (string | undefined)[] {
    if (!done) {
      return [
        sets > 1 ? `${dose} · rest ${describeSeconds(restSec)}` : dose,
        adjustment,
      ];
    }
    if (wasAsPlanned(exercise)) {
      return [`${dose} · as planned`];
    }
    return [
      `Planned: ${dose}`,
      done.length > 0
        ? `Done: ${describeSets(exerciseId, done, units)}`
        : 'Not done',
    ];
  }

  return (
    <Row
      leading={<ExerciseFigure exerciseId={exerciseId} style={styles.figure} />}
      title={exercise.name}
      detail={lines().filter(Boolean).join('\n')}
      trailing={trailing}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  figure: { width: 56, height: 52 },
});
