import type { ReactNode } from 'react';
import { formatDay, formatDayWithYear } from '../../../domain/calendar/format';
import { isOpen } from '../../../domain/coach/plan/cycle';
import type { Plan } from '../../../domain/coach/plan/plan';
import { doneCount } from '../../../domain/coach/plan/progress';
import { formatPercent } from '../../../domain/units/format';
import { Card } from '../ui';
import { CycleStatePill } from './CycleStatePill';
import { GoalHeading } from './GoalHeading';
import { LongDayChart } from './LongDayChart';
import { VolumeBars } from './VolumeBars';

export function CycleHeader({ plan }: { plan: Plan }): ReactNode {
  const { cycle } = plan;
  const facts = isOpen(cycle)
    ? `Reassessment on ${formatDay(plan.reassessOn)} · Intensity\u00a0${formatPercent(cycle.intensityFactor)}`
    : `From ${formatDayWithYear(cycle.startDate)} · ${doneCount(plan)} of ${plan.workouts.length} done`;

  return (
    <Card>
      <GoalHeading goal={cycle.goal} detail={facts}>
        <CycleStatePill state={cycle.state} />
      </GoalHeading>
      {plan.road?.prepares ? (
        <LongDayChart
          plan={plan}
          road={plan.road}
          prepares={plan.road.prepares}
        />
      ) : (
        <VolumeBars plan={plan} />
      )}
    </Card>
  );
}
