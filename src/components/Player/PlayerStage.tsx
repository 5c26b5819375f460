import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  adjustRest,
  type Control,
} from '../../../domain/coach/player/controls';
import { describePace } from '../../../domain/coach/workouts/describeDose';
import { EXERCISES } from '../../../domain/coach/workouts/library';
import { useHasAdvisory } from '../../hooks/profile/useHasAdvisory';
import { useUnits } from '../../hooks/profile/useUnits';
import { colors, radius, space } from '../../theme';
import { ExerciseFigure } from '../Figure/ExerciseFigure';
import { AdvisoryBanner } from '../Profile/AdvisoryBanner';
import { Text } from '../ui';
import { RoundButton } from './RoundButton';
import { StepDial, type StepProps } from './StepDial';

const SHORT_PHONE_HEIGHT = 740;
const REST_CHANGE_SEC = 15;
const shortenRest: Control = (run, now) =>
  adjustRest(run, -REST_CHANGE_SEC, now);
const lengthenRest: Control = (run, now) =>
  adjustRest(run, REST_CHANGE_SEC, now);

interface Props extends StepProps {
  onControl: (control: Control) => void;
}

export function PlayerStage({
  run,
  step,
  exercise,
  onControl,
}: Props): ReactNode {
  const { instructions, cue } = EXERCISES[exercise.exerciseId];
  const pace = describePace(exercise, useUnits());
  const isResting = step.kind === 'rest' || step.kind === 'ready';
  const isShort = useWindowDimensions().height < SHORT_PHONE_HEIGHT;
  const isCrowded = useHasAdvisory() && isShort && step.kind === 'ready';

  return (
    <>
      <ScrollView contentContainerStyle={styles.stage}>
        <AdvisoryBanner isBrief />
        {!isCrowded && (
          <ExerciseFigure
            exerciseId={exercise.exerciseId}
            style={styles.figure}
          />
        )}
        <View accessible aria-live="polite" style={styles.words}>
          <Text role="heading" variant="hero" color="white" align="center">
            {exercise.name}
          </Text>
          <Text color="onNavy" align="center">
            {step.kind === 'ready' ? instructions : cue}
          </Text>
          {pace && (
            <Text variant="title" color="orangeOnNavy" align="center">
              {pace}
            </Text>
          )}
        </View>
      </ScrollView>
      <View style={styles.dial}>
        {isResting && (
          <RoundButton
            label="15 seconds less"
            face="−15 s"
            onPress={() => onControl(shortenRest)}
          />
        )}
        <StepDial
          run={run}
          step={step}
          exercise={exercise}
          size={isShort ? 164 : 196}
        />
        {isResting && (
          <RoundButton
            label="15 seconds more"
            face="+15 s"
            onPress={() => onControl(lengthenRest)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  figure: {
    flexGrow: 1,
    minHeight: 56,
    backgroundColor: colors.fillOnNavy,
    borderRadius: radius.card,
  },
  words: { gap: space.xs },
  dial: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    marginBottom: space.sm,
  },
});
