import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { loadInUse } from '../../../domain/coach/player/run';
import { EXERCISES } from '../../../domain/coach/workouts/library';
import { useExerciseWords } from '../../hooks/player/useExerciseWords';
import { space } from '../../theme';
import { Text } from '../ui';
import type { StepProps } from './StepDial';

interface Props extends StepProps {
  lastTime?: string;
}

/** Before an exercise, its instructions or, once it is known, last time. During it, a cue. */
export function ExerciseHeading({
  run,
  step,
  exercise,
  lastTime,
}: Props): ReactNode {
  const { instructions, cue } = EXERCISES[exercise.exerciseId];
  const { dose, adjustment } = useExerciseWords({
    ...exercise,
    ...loadInUse(run),
  });
  const lines = {
    ready: [lastTime ?? instructions, adjustment],
    work: [cue],
    gap: [cue],
    rest: [lastTime ?? dose],
  };

  return (
    <View accessible aria-live="polite" style={styles.words}>
      <Text role="heading" variant="hero" color="white" align="center">
        {exercise.name}
      </Text>
      {exercise.part === 'main' && step.kind !== 'rest' && (
        <Text variant="title" color="orangeOnNavy" align="center">
          {dose}
        </Text>
      )}
      {lines[step.kind].filter(Boolean).map(line => (
        <Text key={line} color="onNavy" align="center">
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.xs },
});
