import { nameByDay, workoutFitting } from '../../../domain/coach/plan/counting';
import type { Session } from '../../../domain/logbook/session';
import { currentPlan } from '../../stores/plan';
import { useAccount } from '../account/useAccount';
import { useServices } from '../app/useServices';
import { useCycleActions } from './useCycleActions';

/**
 * For a session that was just saved. With a workout's id it counts at once.
 * Without one it asks, if a planned or missed workout fits.
 */
export function useCountOffer(): (
  session: Session,
  workoutId?: string,
) => Promise<void> {
  const account = useAccount();
  const actions = useCycleActions();
  const { confirm } = useServices();

  return async (session, workoutId) => {
    if (workoutId) {
      return actions.count(session.id, workoutId);
    }
    const plan = currentPlan(account);
    const workout = plan && workoutFitting(plan, session);
    const isWanted =
      workout &&
      (await confirm({
        title: `Count it as ${nameByDay(workout)}?`,
        message:
          'The workout is marked done, and your plan follows what you did. You can undo this.',
        confirmLabel: 'Count it',
        cancelLabel: 'Keep it separate',
      }));
    if (isWanted) {
      actions.count(session.id, workout.id);
    }
  };
}
