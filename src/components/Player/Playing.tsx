import { useState, type ReactNode } from 'react';
import {
  pause,
  resume,
  workLeft,
  type Control,
} from '../../../domain/coach/player/controls';
import { setsBehind, type Run } from '../../../domain/coach/player/run';
import type { Swap } from '../../../domain/coach/workouts/swaps';
import type { WorkoutExercise } from '../../../domain/coach/workouts/workoutExercise';
import { useServices } from '../../hooks/app/useServices';
import { useRunClock } from '../../hooks/player/useRunClock';
import { colors } from '../../theme';
import { NavyBackdrop, Screen, StepBar, TopBar } from '../ui';
import { ExerciseSheet } from './ExerciseSheet';
import { MuteButton } from './MuteButton';
import { PlayerControls } from './PlayerControls';
import { PlayerStage } from './PlayerStage';
import type { StepProps } from './StepDial';

interface Props extends StepProps {
  onChange: (run: Run) => void;
  swapsFor?: (exercise: WorkoutExercise) => Swap[];
}

export function Playing({
  run,
  step,
  exercise,
  onChange,
  swapsFor,
}: Props): ReactNode {
  const { now } = useServices();
  const [options, setOptions] = useState<{ onDismiss: Control }>();
  useRunClock(run, onChange);

  function apply(control: Control): void {
    setOptions(undefined);
    onChange(control(run, now()));
  }

  // The clock waits, so that the exercise cannot change under the sheet.
  function openOptions(): void {
    onChange(pause(run, now()));
    setOptions({ onDismiss: run.pausedAt === undefined ? resume : pause });
  }

  return (
    <Screen>
      <NavyBackdrop />
      <TopBar
        isOnNavy
        title={`Exercise ${run.exercise + 1} of ${run.exercises.length}`}
        exit="close"
        action={<MuteButton variant="onNavy" />}
      >
        <StepBar
          steps={run.exercises.length}
          filled={run.exercise + setsBehind(run) / exercise.sets}
          trackColor={colors.trackOnNavy}
        />
      </TopBar>
      <PlayerStage
        run={run}
        step={step}
        exercise={exercise}
        onControl={apply}
      />
      <PlayerControls run={run} onControl={apply} onOptions={openOptions} />
      {options && (
        <ExerciseSheet
          exercise={exercise}
          swaps={swapsFor?.(workLeft(run, exercise, now())) ?? []}
          onControl={apply}
          onClose={() => apply(options.onDismiss)}
        />
      )}
    </Screen>
  );
}
