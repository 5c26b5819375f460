import { goalOf } from '../../../domain/coach/objective/goal';
import {
  hasNewGoal,
  PLAN_UPDATE_NOTE,
} from '../../../domain/coach/plan/changeGoal';
import type { ProfileDetails } from '../../../domain/profile/profile';
import { currentPlan } from '../../stores/plan';
import { selectProfile } from '../../stores/profile';
import { useAccount } from '../account/useAccount';
import { useServices } from '../app/useServices';
import { useCycleActions } from './useCycleActions';

/** For a profile that was just saved. If its goal is new, it offers to aim the plan at it. */
export function usePlanUpdateOffer(): (
  changed: Partial<ProfileDetails>,
) => Promise<void> {
  const account = useAccount();
  const actions = useCycleActions();
  const { confirm } = useServices();

  return async changed => {
    const plan = currentPlan(account);
    const profile = selectProfile(account.records.lists.getState());
    if (!plan || !profile || !hasNewGoal(plan, profile)) {
      return;
    }
    // An offer that was turned down is not made again for a change of name.
    const touchesGoal = Object.keys(goalOf(profile)).some(
      name => name in changed,
    );
    const isWanted =
      touchesGoal &&
      (await confirm({
        title: 'Update your plan?',
        message: PLAN_UPDATE_NOTE,
        confirmLabel: 'Update my plan',
        cancelLabel: 'Not now',
      }));
    if (isWanted) {
      actions.followGoal();
    }
  };
}
