import type { ReactNode } from 'react';
import { formatRelativeDay } from '../../../domain/calendar/format';
import { AXIS_LABELS } from '../../../domain/coach/assessment/scoring';
import type { Plan, ScheduledWorkout } from '../../../domain/coach/plan/plan';
import { formatCount } from '../../../domain/units/format';
import { useWorkoutLength } from '../../hooks/plan/useWorkoutLength';
import { Headline } from '../ui';

export function WorkoutHeadline({
  plan,
  workout,
}: {
  plan: Plan;
  workout: ScheduledWorkout;
}): ReactNode {
  const details = [
    useWorkoutLength(workout),
    formatCount(workout.exercises.length, 'exercise'),
    workout.focus ? AXIS_LABELS[workout.focus] : 'All-round',
  ];
  return (
    <Headline
      overline={`${formatRelativeDay(workout.date, plan.today)} · Week ${workout.week} of ${plan.cycle.weeks}`}
      title={workout.title}
      detail={details.join(' · ')}
    />
  );
}
