import type { Reminder } from '../../domain/coach/plan/reminders';
import type { PlannedNotification } from '../services/phone';

// A notification's id says which screen it opens.
const WORKOUT_PREFIX = 'workout:';
export const REASSESSMENT_ID = 'reassessment';

export function toNotification({
  workoutId,
  ...content
}: Reminder): PlannedNotification {
  return {
    id: workoutId ? WORKOUT_PREFIX + workoutId : REASSESSMENT_ID,
    ...content,
  };
}

export function workoutIdIn(notificationId: string): string | undefined {
  return notificationId.split(WORKOUT_PREFIX)[1];
}
