import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FitnessTest } from '../../../domain/coach/assessment/fitnessTests';
import { space } from '../../theme';
import { ExerciseFigure } from '../Figure/ExerciseFigure';
import { Card, Text } from '../ui';

interface Props {
  test: FitnessTest;
  position: string;
  children: ReactNode;
}

export function TestInstructions({
  test,
  position,
  children,
}: Props): ReactNode {
  return (
    <Card>
      <View style={styles.heading}>
        <ExerciseFigure exerciseId={test.figure} style={styles.figure} />
        <View style={styles.words}>
          <Text variant="overline" color="meta">
            {position}
          </Text>
          <Text role="heading" variant="hero">
            {test.name}
          </Text>
        </View>
      </View>
      {test.steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <Text variant="title">{index + 1}.</Text>
          <Text color="secondary" style={styles.words}>
            {step}
          </Text>
        </View>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.gutter },
  figure: { width: 112, height: 104 },
  step: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
