import { useState, type ReactNode } from 'react';
import {
  pause,
  undoOfPause,
  workLeft,
  type Control,
} from '../../../domain/coach/player/controls';
import { setToCorrect } from '../../../domain/coach/player/corrections';
import { setsBehind, type Run } from '../../../domain/coach/player/run';
import type { Athlete } from '../../../domain/coach/workouts/athlete';
import { describeLastTime } from '../../../domain/coach/workouts/describeSets';
import type { Load } from '../../../domain/coach/workouts/dose';
import { swapsFor } from '../../../domain/coach/workouts/swaps';
import { useServices } from '../../hooks/app/useServices';
import { useRunClock } from '../../hooks/player/useRunClock';
import { useUnits } from '../../hooks/profile/useUnits';
import { colors } from '../../theme';
import { NavyBackdrop, Screen, StepBar, TopBar } from '../ui';
import { ExerciseSheet } from './ExerciseSheet';
import { MuteButton } from './MuteButton';
import { PlayerControls } from './PlayerControls';
import { PlayerStage } from './PlayerStage';
import { RestControls } from './RestControls';
import { RestStage } from './RestStage';
import type { StepProps } from './StepDial';

/** What a member's workout knows, and a visitor's does not. */
export interface Coaching {
  athlete: Athlete;
  load: Load;
}

interface Props extends StepProps {
  coaching?: Coaching;
  onChange: (run: Run) => void;
}

export function Playing({
  run,
  step,
  exercise,
  coaching,
  onChange,
}: Props): ReactNode {
  const { now } = useServices();
  const [options, setOptions] = useState<{ onDismiss: Control }>();
  const lastTime = describeLastTime(
    exercise,
    coaching?.athlete.pastSets,
    useUnits(),
  );
  const isResting = step.kind === 'rest' || setToCorrect(run) !== undefined;
  const Stage = isResting ? RestStage : PlayerStage;
  const Controls = isResting ? RestControls : PlayerControls;
  useRunClock(run, onChange);

  function apply(control: Control): void {
    setOptions(undefined);
    onChange(control(run, now()));
  }

  // The clock waits, so that the exercise cannot change under the sheet.
  function openOptions(): void {
    onChange(pause(run, now()));
    setOptions({ onDismiss: undoOfPause(run) });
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
      <Stage
        lastTime={lastTime}
        run={run}
        step={step}
        exercise={exercise}
        onControl={apply}
      />
      <Controls run={run} onControl={apply} onOptions={openOptions} />
      {options && (
        <ExerciseSheet
          exercise={exercise}
          swaps={
            coaching
              ? swapsFor(
                  workLeft(run, exercise, now()),
                  run.exercises,
                  coaching.athlete,
                  coaching.load,
                )
              : []
          }
          onControl={apply}
          onClose={() => apply(options.onDismiss)}
        />
      )}
    </Screen>
  );
}
