import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { StepBar, Text } from '../ui';

const STEPS = 3;

/** Goes in the `TopBar` of the profile, the health check and the assessment. */
export function OnboardingProgress({ step }: { step: 1 | 2 | 3 }): ReactNode {
  return (
    <View style={styles.progress}>
      <StepBar steps={STEPS} filled={step} />
      <Text variant="overline" color="meta">
        Step {step} of {STEPS}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.sm },
});
