import type { ReactNode } from 'react';
import { isJustOver } from '../../../domain/coach/objective/bigDay';
import { gradeStandingOf } from '../../../domain/coach/objective/grades';
import { daysFromTarget, isTargetDay } from '../../../domain/coach/plan/target';
import { useToday } from '../../hooks/app/useToday';
import { usePlan } from '../../hooks/plan/usePlan';
import { useProfile } from '../../hooks/profile/useProfile';
import { CarryOnAssessment } from '../Assessment/CarryOnAssessment';
import { CycleBasis } from '../Plan/CycleBasis';
import { EasedNotice } from '../Plan/EasedNotice';
import { MissedNotice } from '../Plan/MissedNotice';
import { CycleProgress } from './CycleProgress';
import { NextStepCard } from './NextStepCard';
import { ObjectiveCard } from './ObjectiveCard';
import { LogTargetNotice, TargetDayCard } from './TargetCards';

/** Home's cards about the plan. The shortcuts come after the first two of them. */
export function CoachCards({ shortcuts }: { shortcuts: ReactNode }): ReactNode {
  const plan = usePlan();
  const profile = useProfile();
  const today = useToday();
  // A cycle can end before its target, and the profile can move on to the next goal.
  const goals = [plan?.cycle, profile].flatMap(goal => goal ?? []);
  const underWay = goals.find(goal => isTargetDay(goal, today));
  const justOver = goals.find(goal => isJustOver(goal, today));
  const countsDown =
    plan &&
    Boolean(
      plan.cycle.targetDate ?? plan.road?.prepares ?? gradeStandingOf(plan),
    ) &&
    daysFromTarget(plan.cycle, today) < 0;

  return (
    <>
      {underWay ? (
        <TargetDayCard goal={underWay} />
      ) : (
        <>
          <CarryOnAssessment />
          {justOver && <LogTargetNotice goal={justOver} />}
          {plan && <MissedNotice plan={plan} />}
          <NextStepCard plan={plan} />
          {plan?.next && <EasedNotice plan={plan} workout={plan.next} />}
          {!plan && <CycleBasis />}
        </>
      )}
      {plan &&
        (countsDown ? (
          <ObjectiveCard plan={plan} />
        ) : (
          <CycleProgress plan={plan} />
        ))}
      {shortcuts}
      {countsDown && <CycleProgress plan={plan} />}
    </>
  );
}
