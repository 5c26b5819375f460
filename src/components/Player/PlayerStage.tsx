import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  lengthenRest,
  shortenRest,
  type Control,
} from '../../../domain/coach/player/controls';
import { useIsShortPhone } from '../../hooks/player/useIsShortPhone';
import { useHasAdvisory } from '../../hooks/profile/useHasAdvisory';
import { colors, radius, space } from '../../theme';
import { ExerciseFigure } from '../Figure/ExerciseFigure';
import { AdvisoryBanner } from '../Profile/AdvisoryBanner';
import { ExerciseHeading } from './ExerciseHeading';
import { RoundButton } from './RoundButton';
import { StepDial, type StepProps } from './StepDial';

export interface StageProps extends StepProps {
  lastTime?: string;
  onControl: (control: Control) => void;
}

export function PlayerStage({
  run,
  step,
  exercise,
  lastTime,
  onControl,
}: StageProps): ReactNode {
  const isResting = step.kind === 'ready';
  const isShort = useIsShortPhone();
  const isCrowded = useHasAdvisory() && isShort;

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
        <ExerciseHeading
          run={run}
          step={step}
          exercise={exercise}
          lastTime={lastTime}
        />
      </ScrollView>
      <View style={styles.dial}>
        {isResting && (
          <RoundButton
            isRepeatable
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
            isRepeatable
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
  dial: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    marginBottom: space.sm,
  },
});
