import { hasCurrentConsent } from '../../../domain/assistant/consent';
import { describeObjective } from '../../../domain/coach/objective/describe';
import { isOpen } from '../../../domain/coach/plan/cycle';
import type { Plan } from '../../../domain/coach/plan/plan';
import { measuresOf } from '../../../domain/coach/road/describe';
import { readinessOf } from '../../../domain/coach/road/readiness';
import type { Profile } from '../../../domain/profile/profile';
import { gradeScaleOf } from '../../../domain/units/grades';

// The consent that release 1.0.0 asked for covers neither an objective nor readiness.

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
      objective && hasCurrentConsent(profile)
        ? describeObjective(objective, profile.units, gradeScaleOf(profile))
        : undefined,
  };
}

/** The same figures that Home sets against an objective on foot. */
export function readinessFacts(
  plan: Plan,
  profile: Profile,
): object | undefined {
  const { units } = profile;
  const readiness = hasCurrentConsent(profile) ? readinessOf(plan) : undefined;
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
