import type { ScheduledWorkout } from '../../domain/coach/plan';
import { formatMinutes } from '../../domain/units/format';
import { useRecords } from './useAccount';

/** How long a finished workout took, or else the estimate. */
export function useWorkoutLength({
  sessionId,
  minutes,
}: ScheduledWorkout): string {
  const session = useRecords(lists =>
    sessionId ? lists.sessions.find(({ id }) => id === sessionId) : undefined,
  );
  return formatMinutes(session?.durationMin ?? minutes);
}
