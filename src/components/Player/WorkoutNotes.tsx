import CircleCheck from 'lucide-react-native/icons/circle-check';
import Feather from 'lucide-react-native/icons/feather';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import type { Cycle } from '../../../domain/coach/plan/cycle';
import { EASING_NOTES } from '../../../domain/coach/plan/easing';
import type { ScheduledWorkout } from '../../../domain/coach/plan/plan';
import { effortWord } from '../../../domain/logbook/effort';
import { ChangeNotice } from '../Plan/ChangeNotice';
import { AdvisoryBanner } from '../Profile/AdvisoryBanner';
import { Notice } from '../ui';
import { AlarmNotice } from './AlarmNotice';

/** Before a workout, why it is lighter. After it, how it went and what it changed. */
export function WorkoutNotes({
  cycle,
  workout,
}: {
  cycle: Cycle;
  workout: ScheduledWorkout;
}): ReactNode {
  if (workout.state === 'skipped') {
    return (
      <Notice
        tone="blue"
        icon={SkipForward}
        title="Skipped"
        message="Nothing was logged, and the plan goes on as it was."
      />
    );
  }
  if (workout.rpe) {
    const change = cycle.changes.find(({ at }) => at === workout.finishedAt);
    return (
      <>
        <Notice
          tone="green"
          icon={CircleCheck}
          title="Workout done"
          message={`Effort ${workout.rpe}, ${effortWord(workout.rpe).toLowerCase()}. It is in your history.`}
        />
        {change && <ChangeNotice change={change} />}
      </>
    );
  }
  return (
    <>
      <AdvisoryBanner />
      <AlarmNotice />
      {workout.easings.map(easing => (
        <Notice
          key={easing}
          tone="blue"
          icon={Feather}
          message={EASING_NOTES[easing]}
        />
      ))}
    </>
  );
}
