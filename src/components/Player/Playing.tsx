import { useState, type ReactNode } from 'react';
import type { Control } from '../../../domain/coach/player/controls';
import type { Run } from '../../../domain/coach/player/run';
import type { Swap } from '../../../domain/coach/swaps';
import type { WorkoutExercise } from '../../../domain/coach/workout';
import { useRunClock } from '../../hooks/useRunClock';
import { useServices } from '../../hooks/useRuntime';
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
  const [showsOptions, setShowsOptions] = useState(false);
  const setsBehind = step.kind === 'rest' ? step.set : step.set - 1;
  useRunClock(run, onChange);

  function apply(control: Control): void {
    setShowsOptions(false);
    onChange(control(run, now()));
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
          filled={run.exercise + setsBehind / exercise.sets}
          trackColor={colors.trackOnNavy}
        />
      </TopBar>
      <PlayerStage
        run={run}
        step={step}
        exercise={exercise}
        onControl={apply}
      />
      <PlayerControls
        run={run}
        onControl={apply}
        onOptions={() => setShowsOptions(true)}
      />
      {showsOptions && (
        <ExerciseSheet
          exercise={exercise}
          swaps={swapsFor?.(exercise) ?? []}
          onControl={apply}
          onClose={() => setShowsOptions(false)}
        />
      )}
    </Screen>
  );
}
