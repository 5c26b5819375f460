import CircleCheck from 'lucide-react-native/icons/circle-check';
import Gauge from 'lucide-react-native/icons/gauge';
import Mountain from 'lucide-react-native/icons/mountain';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { SPORT_SLOT } from '../../../domain/coach/plan/slots';
import { aimedEffort, describeAim } from '../../../domain/coach/workouts/aim';
import { climbsWithoutWall } from '../../../domain/coach/workouts/athlete';
import { isLoggedAfterwards } from '../../../domain/coach/workouts/longDay';
import { effortWord } from '../../../domain/logbook/effort';
import { WorkoutEffect } from '../Plan/WorkoutEffect';
import type { WorkoutProps } from '../Plan/workoutProps';
import { AdvisoryBanner } from '../Profile/AdvisoryBanner';
import { Notice, Row, RowGroup } from '../ui';
import { AlarmNotice } from './AlarmNotice';
import { NewBests } from './NewBests';

/** Before a workout, why it is lighter. After it, how it went and what it changed. */
export function WorkoutNotes({ plan, workout }: WorkoutProps): ReactNode {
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
  if (workout.state === 'done') {
    const effort = workout.rpe
      ? `Effort ${workout.rpe}, ${effortWord(workout.rpe).toLowerCase()}. `
      : '';
    return (
      <>
        <Notice
          tone="green"
          icon={CircleCheck}
          title="Workout done"
          message={`${effort}It is in your history.`}
        />
        <WorkoutEffect plan={plan} workout={workout} />
        <NewBests exercises={workout.exercises} />
      </>
    );
  }
  const aim = aimedEffort(workout);
  return (
    <>
      <AdvisoryBanner />
      {!isLoggedAfterwards(workout) && <AlarmNotice />}
      <WorkoutEffect plan={plan} workout={workout} />
      <RowGroup>
        <Row
          icon={Gauge}
          title={`Aim for ${describeAim(aim)}`}
          detail={aim.feeling}
        />
        {workout.day === SPORT_SLOT && climbsWithoutWall(plan.athlete) && (
          <Row
            icon={Mountain}
            title="Climb whenever you can"
            detail="Climb instead, and tap “I did this”. Add a wall to your equipment to have climbing sessions planned."
          />
        )}
      </RowGroup>
    </>
  );
}
