import { useMemo } from 'react';
import { formatWeekday } from '../../../domain/calendar/format';
import { terrainsOf } from '../../../domain/coach/workouts/terrain';
import type { Seeker } from '../../../domain/places/ranking';
import { selectLatestAssessment } from '../../stores/profile';
import { useRecords } from '../account/useRecords';
import { useToday } from '../app/useToday';
import { usePlan } from '../plan/usePlan';
import { useProfile } from '../profile/useProfile';

/** The user as discovery sees them, with this workout or else their next one. */
export function useSeeker(workoutId?: string): Seeker {
  const sports = useProfile()?.sports;
  const level = useRecords(lists => selectLatestAssessment(lists)?.level);
  const today = useToday();
  const plan = usePlan();
  const next = plan?.cycle.state === 'active' ? plan.next : undefined;
  const workout = plan?.workouts.find(({ id }) => id === workoutId) ?? next;

  return useMemo(
    () => ({
      sports: sports ?? [],
      level,
      workout: workout && {
        terrains: terrainsOf(workout),
        when: workout.date === today ? 'today' : formatWeekday(workout.date),
      },
    }),
    [sports, level, workout, today],
  );
}
