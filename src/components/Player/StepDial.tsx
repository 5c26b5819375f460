import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  elapsedMs,
  secondsLeft,
  setsBehind,
  stepEndsAt,
  stepLengthMs,
  type Run,
} from '../../../domain/coach/player/run';
import type { Step } from '../../../domain/coach/player/steps';
import type { WorkoutExercise } from '../../../domain/coach/workouts/workoutExercise';
import { formatClock } from '../../../domain/units/format';
import { useClock } from '../../hooks/app/useClock';
import { useCountdownCue } from '../../hooks/player/useCues';
import { colors } from '../../theme';
import { ProgressRing, Text } from '../ui';

const KIND_LABELS = {
  ready: 'Get ready',
  work: 'Go',
  gap: 'Pause',
  rest: 'Rest',
};

export interface StepProps {
  run: Run;
  step: Step;
  exercise: WorkoutExercise;
}

/** The countdown or the reps. Only this renders on a tick. */
export function StepDial({
  run,
  step,
  exercise,
  size,
}: StepProps & { size: number }): ReactNode {
  const isRunning = stepEndsAt(run) !== undefined;
  const now = useClock(isRunning);
  const lengthMs = stepLengthMs(run);
  const seconds = secondsLeft(run, now);
  useCountdownCue(isRunning ? seconds : 0);

  const label = step.detail ?? (lengthMs ? KIND_LABELS[step.kind] : 'Reps');
  const isWaiting = step.kind === 'ready' || step.kind === 'gap';
  const set = setsBehind(run) + 1;

  return (
    <View accessible role="timer">
      <ProgressRing
        share={lengthMs ? 1 - elapsedMs(run, now) / lengthMs : 1}
        size={size}
        thickness={9}
        color={isWaiting ? colors.onNavy : colors.orange}
        trackColor={colors.trackOnNavy}
      >
        <Text
          variant="overline"
          color="orangeOnNavy"
          maxFontSizeMultiplier={1.2}
        >
          {run.pausedAt === undefined ? label : 'Paused'}
        </Text>
        <Text variant="timer" color="white" maxFontSizeMultiplier={1}>
          {lengthMs ? formatClock(seconds) : exercise.reps}
        </Text>
        <Text variant="meta" color="onNavy" maxFontSizeMultiplier={1.1}>
          {step.kind === 'rest'
            ? `Before set ${set}`
            : `Set ${set} of ${exercise.sets}`}
        </Text>
      </ProgressRing>
    </View>
  );
}
