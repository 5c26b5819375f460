import type { ScheduledWorkout } from '../../../domain/coach/plan/plan';
import { formatMinutes } from '../../../domain/units/format';
import { useSession } from '../logbook/useSessions';

/** How long a finished workout took, or else the estimate. */
export function useWorkoutLength({
  sessionId,
  minutes,
}: ScheduledWorkout): string {
  const session = useSession(sessionId);
  return formatMinutes(session?.durationMin ?? minutes);
}
