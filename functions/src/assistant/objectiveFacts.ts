import { describeObjective } from '../../../domain/coach/objective/describe';
import { isOpen } from '../../../domain/coach/plan/cycle';
import type { Plan } from '../../../domain/coach/plan/plan';
import { measuresOf } from '../../../domain/coach/road/describe';
import { readinessOf } from '../../../domain/coach/road/readiness';
import type { Profile } from '../../../domain/profile/profile';
import { gradeScaleOf } from '../../../domain/units/grades';
import type { Units } from '../../../domain/units/quantities';

/** What a profile or a cycle aims at, in the member's units and grades. */
export function aimFacts(
  {
    goal,
    targetDate,
    objective,
  }: Pick<Profile, 'goal' | 'targetDate' | 'objective'>,
  profile: Profile,
): object {
  return {
    goal,
    targetDate,
    objective:
      objective &&
      describeObjective(objective, profile.units, gradeScaleOf(profile)),
  };
}

/** The same figures that Home sets against an objective on foot. */
export function readinessFacts(plan: Plan, units: Units): object | undefined {
  const readiness = readinessOf(plan);
  return (
    readiness && {
      biggestRecentDay: measuresOf(readiness.done, units),
      dayThatPrepares: measuresOf(readiness.prepares, units),
      // A cycle that has ended leads nowhere further.
      ...(isOpen(plan.cycle) && {
        planReaches: measuresOf(readiness.reaches, units),
        isOnCourse: readiness.isOnCourse,
        moreWeeksNeeded: readiness.weeksShort,
      }),
    }
  );
}
