import { usePreventRemove } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import {
  endEarly,
  pause,
  undoOfPause,
  type Control,
} from '../../../domain/coach/player/controls';
import { lastSetOf } from '../../../domain/coach/player/corrections';
import { outcomeOf, type Outcome } from '../../../domain/coach/player/outcome';
import { currentStep, type Run } from '../../../domain/coach/player/run';
import type { Aim } from '../../../domain/coach/workouts/aim';
import { useServices } from '../../hooks/app/useServices';
import { useCue } from '../../hooks/player/useCues';
import { MenuSheet, type MenuItem } from '../ui';
import { EffortRating } from './EffortRating';
import { Playing, type Coaching } from './Playing';
import { UnseenWork } from './UnseenWork';

interface Props {
  run: Run;
  aim: Aim;
  coaching?: Coaching;
  /** Gets nothing once the run is finished, skipped or discarded. */
  onChange: (run: Run | undefined) => void;
  onFinish: (outcome: Outcome, rpe: number) => void;
  onAllSkipped?: () => void;
}

/** Plays a run to its end and takes the effort rating. Leaving asks first. */
export function Player({
  run,
  aim,
  coaching,
  onChange,
  onFinish,
  onAllSkipped,
}: Props): ReactNode {
  const { now } = useServices();
  const [leaving, setLeaving] = useState<{ onStay: Control }>();
  const step = currentStep(run);
  const exercise = run.exercises[run.exercise];
  const unseenSet = run.lastSeen && lastSetOf(run);

  usePreventRemove(true, askToLeave);
  useCue(step?.kind === 'work' ? 'go' : 'done', `${run.exercise}/${run.step}`);

  // The clock stands still while the member decides.
  function askToLeave(): void {
    setLeaving(leaving ?? { onStay: undoOfPause(run) });
    onChange(pause(run, now()));
  }

  function stay(onStay: Control): void {
    setLeaving(undefined);
    onChange(onStay(run, now()));
  }

  function moveOn(next: Run): void {
    const wasAllSkipped = !currentStep(next) && next.done.length === 0;
    onChange(wasAllSkipped ? undefined : next);
    if (wasAllSkipped) {
      onAllSkipped?.();
    }
  }

  function finish(outcome: Outcome, rpe: number): void {
    onFinish(outcome, rpe);
    onChange(undefined);
  }

  function waysToLeave(): MenuItem[] {
    const save = {
      title: 'Save what I did',
      detail: 'Rate your effort, and it counts as done.',
      icon: Check,
      onPress: () => onChange(endEarly(run, now())),
    };
    const canSave = step && !unseenSet && endEarly(run, now()).done.length > 0;
    return [
      { title: 'Keep going', icon: Play, onPress: () => setLeaving(undefined) },
      ...(canSave ? [save] : []),
      {
        title: 'Discard this attempt',
        icon: Trash,
        isDestructive: true,
        onPress: () => onChange(undefined),
      },
    ];
  }

  function currentScreen(): ReactNode {
    if (unseenSet) {
      return <UnseenWork run={run} lastSet={unseenSet} onChange={onChange} />;
    }
    return step && exercise ? (
      <Playing
        run={run}
        step={step}
        exercise={exercise}
        onChange={moveOn}
        coaching={coaching}
      />
    ) : (
      <EffortRating outcome={outcomeOf(run)} aim={aim} onFinish={finish} />
    );
  }

  return (
    <>
      {currentScreen()}
      {leaving && (
        <MenuSheet
          title="Stop here?"
          items={waysToLeave()}
          onClose={() => stay(leaving.onStay)}
        />
      )}
    </>
  );
}
