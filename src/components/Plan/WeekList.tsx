import type { ReactNode } from 'react';
import { formatDayRange } from '../../../domain/calendar/format';
import type { Plan } from '../../../domain/coach/plan/plan';
import { isDeload, WORKOUTS_IN_WEEK } from '../../../domain/coach/plan/weeks';
import { inChunks } from '../../../domain/lists';
import { RowGroup } from '../ui';
import { WorkoutRow } from './WorkoutRow';

export function WeekList({
  plan,
  fromWeek = 1,
}: {
  plan: Plan;
  fromWeek?: number;
}): ReactNode {
  return inChunks(plan.workouts, WORKOUTS_IN_WEEK).map((workouts, index) => {
    const week = index + 1;
    const [first = plan.today, , last = first] = workouts
      .map(({ date }) => date)
      .sort();
    const title = `Week ${week} · ${formatDayRange(first, last)}${isDeload(week) ? ' · Deload' : ''}`;

    return (
      week >= fromWeek && (
        <RowGroup key={week} title={title}>
          {workouts.map(workout => (
            <WorkoutRow key={workout.id} plan={plan} workout={workout} />
          ))}
        </RowGroup>
      )
    );
  });
}
