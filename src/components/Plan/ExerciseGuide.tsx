import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  EXERCISES,
  type ExerciseId,
} from '../../../domain/coach/workouts/library';
import { ExerciseFigure } from '../Figure/ExerciseFigure';
import { Notice, Text } from '../ui';

export function ExerciseGuide({
  exerciseId,
}: {
  exerciseId: ExerciseId;
}): ReactNode {
  const { instructions, cue } = EXERCISES[exerciseId];
  return (
    <>
      <ExerciseFigure exerciseId={exerciseId} style={styles.figure} />
      <Text variant="lead">{instructions}</Text>
      <Notice tone="blue" icon={Lightbulb} message={cue} />
    </>
  );
}

const styles = StyleSheet.create({
  figure: { height: 190 },
});
