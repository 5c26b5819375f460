import type { Plan, ScheduledWorkout } from '../../../domain/coach/plan/plan';

export interface WorkoutProps {
  plan: Plan;
  workout: ScheduledWorkout;
}
