import isEqual from 'fast-deep-equal';
import { formatDayWithYear } from '../../calendar/format';
import { goalAhead, goalOf, hasPassed, type Goal } from '../objective/goal';
import { withChange, type Cycle } from './cycle';
import { daysForLongDay } from './defaultDays';
import { rereadPlan, type Plan } from './plan';
import { isReassessmentDue, planDay } from './progress';
import { reassessmentEffect, replan } from './reschedule';
import { laterOf, scheduledDay, slotsOf } from './slots';
import { lastTargetDay } from './target';
import type { Stamp } from './turns';
import { allowedWeeks } from './weeks';

export const PLAN_UPDATE_NOTE =
  'The workouts ahead can follow your new goal. There is no retest, and all that you have done stays.';

/** Whether the profile now names another goal, date or start than the plan follows. */
export function hasNewGoal(plan: Plan, profile: Goal): boolean {
  return (
    !isReassessmentDue(plan) &&
    !hasPassed(profile, laterOf(plan.today, plan.cycle.startDate)) &&
    !isEqual(goalAhead(profile, plan.today), goalOf(plan.cycle))
  );
}

/** Aims the rest of the cycle at the profile's goal. All that was done stays. */
export function changeGoal(plan: Plan, profile: Goal, stamp: Stamp): Cycle {
  if (!hasNewGoal(plan, profile)) {
    return plan.cycle;
  }
  const aimed = { ...plan.cycle, ...goalAhead(profile, plan.today) };
  const { goal, targetDate } = aimed;
  const days = daysForLongDay(rereadPlan(plan, aimed));
  const hasNewDates =
    targetDate !== plan.cycle.targetDate ||
    lastTargetDay(aimed) !== lastTargetDay(plan.cycle);
  const cycle =
    days || hasNewDates ? reachingTarget(plan, { ...aimed, ...days }) : aimed;
  const date = targetDate ? `, on ${formatDayWithYear(targetDate)}` : '';
  return withChange(cycle, {
    ...stamp,
    kind: 'goal',
    title: 'Plan updated',
    reason: `It now prepares you for “${goal}”${date}.`,
    effect: reassessmentEffect(cycle),
  });
}

/** The cycle ends with the week of the target, and keeps every week that has begun. */
function reachingTarget(plan: Plan, aimed: Cycle): Cycle {
  const lasting = (weeks: number): Cycle =>
    replan(plan, { ...aimed, weeks: allowedWeeks(weeks) }, planDay(plan));
  const { targetDate } = aimed;
  if (!targetDate) {
    return lasting(aimed.weeks);
  }
  const longest = lasting(Infinity);
  const kept = [
    ...slotsOf(longest.weeks).filter(
      slot => scheduledDay(longest, slot) < targetDate,
    ),
    ...plan.workouts.filter(
      workout => workout.state === 'done' || workout === plan.next,
    ),
  ];
  return lasting(Math.max(...kept.map(({ week }) => week)));
}
