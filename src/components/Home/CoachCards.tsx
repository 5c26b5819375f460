import type { ReactNode } from 'react';
import { usePlan } from '../../hooks/plan/usePlan';
import { MissedNotice } from '../Plan/MissedNotice';
import { CycleProgress } from './CycleProgress';
import { NextStepCard } from './NextStepCard';

export function CoachCards(): ReactNode {
  const plan = usePlan();
  return (
    <>
      {plan && <MissedNotice plan={plan} />}
      <NextStepCard plan={plan} />
      {plan && <CycleProgress plan={plan} />}
    </>
  );
}
