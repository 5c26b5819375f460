import { workoutFitting } from '../../../domain/coach/plan/counting';
import type { ScheduledWorkout } from '../../../domain/coach/plan/plan';
import { cycleIdOf } from '../../../domain/coach/plan/slots';
import type { Session } from '../../../domain/logbook/session';
import { usePlan, usePlanOf } from './usePlan';

/** The workout that a session counts as or, if it is the member's own, could count as. */
export function useWorkoutOf(session: Session): ScheduledWorkout | undefined {
  const { workoutId } = session;
  const openPlan = usePlan();
  const itsPlan = usePlanOf(workoutId && cycleIdOf(workoutId));
  return workoutId
    ? itsPlan?.workouts.find(({ id }) => id === workoutId)
    : openPlan && workoutFitting(openPlan, session);
}
