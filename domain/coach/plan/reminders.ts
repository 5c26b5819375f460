import { atTimeOfDay, type Instant, type TimeOfDay } from '../../calendar/days';
import { formatMinutes } from '../../units/format';
import type { Plan } from './plan';
import { REASSESSMENT_ADVICE, upcomingWorkouts } from './progress';

/** Chosen on each phone, since each has its own permission. */
export interface ReminderChoice {
  isOn: boolean;
  time: TimeOfDay;
}

export interface Reminder {
  /** Absent for the reassessment. */
  workoutId?: string;
  at: Instant;
  title: string;
  body: string;
}

/** One for each workout ahead, and one for the reassessment. A paused plan has none. */
export function remindersFor(
  plan: Plan,
  time: TimeOfDay,
  now: Instant,
): Reminder[] {
  if (plan.cycle.state !== 'active') {
    return [];
  }
  const workouts = upcomingWorkouts(plan).map(
    ({ id, date, title, minutes }) => ({
      workoutId: id,
      at: atTimeOfDay(date, time),
      title,
      body: `Today’s workout takes about ${formatMinutes(minutes)}.`,
    }),
  );
  const reassessment = {
    at: atTimeOfDay(plan.reassessOn, time),
    title: 'Reassessment',
    body: REASSESSMENT_ADVICE,
  };
  return [...workouts, reassessment].filter(({ at }) => at > now);
}
