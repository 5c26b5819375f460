import { useMemo } from 'react';
import { upcomingWorkouts } from '../../../domain/coach/plan/progress';
import { isWithinAWeek, needOf, type Need } from '../../../domain/map/need';
import type { Seeker } from '../../../domain/map/ranking';
import { selectLatestAssessment } from '../../stores/assessmentHistory';
import { useRecords } from '../account/useRecords';
import { useToday } from '../app/useToday';
import { useGradeScale } from '../logbook/useGradeScale';
import { usePlan } from '../plan/usePlan';
import { useProfile } from '../profile/useProfile';
import { useUnits } from '../profile/useUnits';

/** The user as discovery sees them, with this workout or else their next one. */
export function useSeeker(workoutId?: string): Seeker {
  const sports = useProfile()?.sports;
  const level = useRecords(lists => selectLatestAssessment(lists)?.level);
  const units = useUnits();
  const gradeScale = useGradeScale();
  const today = useToday();
  const plan = usePlan();
  const next = plan?.cycle.state === 'active' ? plan.next : undefined;
  const workout = plan?.workouts.find(({ id }) => id === workoutId) ?? next;

  return useMemo(
    () => ({
      sports: sports ?? [],
      level,
      units,
      gradeScale,
      need: workout && needOf(workout, today),
    }),
    [sports, level, units, gradeScale, workout, today],
  );
}

/** What each workout of the coming seven days asks of a place. */
export function useComingNeeds(): Need[] {
  const today = useToday();
  const plan = usePlan();
  const workouts = plan?.cycle.state === 'active' ? upcomingWorkouts(plan) : [];
  return workouts
    .filter(({ date }) => isWithinAWeek(date, today))
    .map(workout => needOf(workout, today));
}
