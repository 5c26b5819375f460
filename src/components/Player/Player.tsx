import { usePreventRemove } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { endEarly } from '../../../domain/coach/player/controls';
import { outcomeOf, type Outcome } from '../../../domain/coach/player/outcome';
import { currentStep, type Run } from '../../../domain/coach/player/run';
import type { Swap } from '../../../domain/coach/workouts/swaps';
import type { WorkoutExercise } from '../../../domain/coach/workouts/workoutExercise';
import { useServices } from '../../hooks/app/useServices';
import { useCue } from '../../hooks/player/useCues';
import { MenuSheet, type MenuItem } from '../ui';
import { EffortRating } from './EffortRating';
import { Playing } from './Playing';

interface Props {
  run: Run;
  /** Gets nothing once the run is finished, skipped or discarded. */
  onChange: (run: Run | undefined) => void;
  onFinish: (outcome: Outcome, rpe: number) => void;
  onAllSkipped?: () => void;
  swapsFor?: (exercise: WorkoutExercise) => Swap[];
}

/** Plays a run to its end and takes the effort rating. Leaving asks first. */
export function Player({
  run,
  onChange,
  onFinish,
  onAllSkipped,
  swapsFor,
}: Props): ReactNode {
  const { now } = useServices();
  const [isLeaving, setIsLeaving] = useState(false);
  const step = currentStep(run);
  const exercise = run.exercises[run.exercise];

  usePreventRemove(true, () => setIsLeaving(true));
  useCue(step?.kind === 'work' ? 'go' : 'done', `${run.exercise}/${run.step}`);

  function moveOn(next: Run): void {
    const wasAllSkipped = !currentStep(next) && next.done.length === 0;
    onChange(wasAllSkipped ? undefined : next);
    if (wasAllSkipped) {
      onAllSkipped?.();
    }
  }

  function finish(rpe: number): void {
    onFinish(outcomeOf(run), rpe);
    onChange(undefined);
  }

  function waysToLeave(): MenuItem[] {
    const save = {
      title: 'Save what I did',
      detail: 'Rate your effort, and it counts as done.',
      icon: Check,
      onPress: () => onChange(endEarly(run, now())),
    };
    const canSave = step && endEarly(run, now()).done.length > 0;
    return [
      { title: 'Keep going', icon: Play, onPress: () => setIsLeaving(false) },
      ...(canSave ? [save] : []),
      {
        title: 'Discard this attempt',
        icon: Trash,
        isDestructive: true,
        onPress: () => onChange(undefined),
      },
    ];
  }

  return (
    <>
      {step && exercise ? (
        <Playing
          run={run}
          step={step}
          exercise={exercise}
          onChange={moveOn}
          swapsFor={swapsFor}
        />
      ) : (
        <EffortRating outcome={outcomeOf(run)} onRate={finish} />
      )}
      {isLeaving && (
        <MenuSheet
          title="Stop here?"
          items={waysToLeave()}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </>
  );
}
