import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import {
  dayOf,
  DAYS_IN_WEEK,
  daysBetween,
} from '../../../domain/calendar/days';
import type { Plan } from '../../../domain/coach/plan/plan';
import { isReassessmentDue } from '../../../domain/coach/plan/progress';
import { NextStepCard } from '../Home/NextStepCard';
import { Button } from '../ui';
import { ChangeNotice } from './ChangeNotice';
import { CycleHeader } from './CycleHeader';
import { MissedNotice } from './MissedNotice';
import { WeekList } from './WeekList';

/** The open cycle, from the first week that still has something to do. */
export function OpenWeeks({ plan }: { plan: Plan }): ReactNode {
  const [showsFinished, setShowsFinished] = useState(false);
  const firstOpenWeek =
    plan.workouts.find(({ state }) => state === 'planned')?.week ?? 1;
  const fromWeek = showsFinished ? 1 : firstOpenWeek;
  const change = plan.cycle.changes.at(-1);
  const isNews =
    change && daysBetween(dayOf(change.at), plan.today) < DAYS_IN_WEEK;

  return (
    <>
      <CycleHeader plan={plan} />
      {(plan.cycle.state === 'paused' || isReassessmentDue(plan)) && (
        <NextStepCard plan={plan} />
      )}
      <MissedNotice plan={plan} />
      {isNews && <ChangeNotice change={change} />}
      {fromWeek > 1 && (
        <Button
          variant="outline"
          icon={ChevronUp}
          label="Show finished weeks"
          onPress={() => setShowsFinished(true)}
        />
      )}
      <WeekList plan={plan} fromWeek={fromWeek} />
    </>
  );
}
