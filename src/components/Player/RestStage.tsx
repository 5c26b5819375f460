import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  correctLastSet,
  setToCorrect,
} from '../../../domain/coach/player/corrections';
import { useIsShortPhone } from '../../hooks/player/useIsShortPhone';
import { colors, radius, space } from '../../theme';
import { ExerciseFigure } from '../Figure/ExerciseFigure';
import { AdvisoryBanner } from '../Profile/AdvisoryBanner';
import { ExerciseHeading } from './ExerciseHeading';
import type { StageProps } from './PlayerStage';
import { SetCard } from './SetCard';
import { StepDial } from './StepDial';

/** The rest after a set. After an exercise's last set, it shows the next exercise too. */
export function RestStage({
  lastTime,
  onControl,
  ...position
}: StageProps): ReactNode {
  const { run, step, exercise } = position;
  const lastSet = setToCorrect(run);
  const isLeadIn = step.kind === 'ready';
  const isShort = useIsShortPhone();

  return (
    <ScrollView contentContainerStyle={styles.stage}>
      <AdvisoryBanner isBrief />
      <ExerciseHeading {...position} lastTime={lastTime} />
      <View style={styles.dial}>
        {isLeadIn && (
          <ExerciseFigure
            exerciseId={exercise.exerciseId}
            style={styles.figure}
          />
        )}
        <StepDial {...position} size={isShort || isLeadIn ? 152 : 212} />
      </View>
      {lastSet && (
        <SetCard
          title={
            isLeadIn
              ? `${lastSet.exercise.name}, set ${lastSet.set}`
              : `Set ${lastSet.set}, as you did it`
          }
          lastSet={lastSet}
          onCorrect={correction =>
            onControl(current => correctLastSet(current, correction))
          }
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  dial: { flexDirection: 'row', justifyContent: 'center', gap: space.md },
  figure: {
    flex: 1,
    backgroundColor: colors.fillOnNavy,
    borderRadius: radius.card,
  },
});
