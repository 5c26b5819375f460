import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import {
  dayOf,
  DAYS_IN_WEEK,
  daysBetween,
} from '../../../domain/calendar/days';
import { agendaOf, isTargetBeyond } from '../../../domain/coach/plan/agenda';
import { changesInOrder } from '../../../domain/coach/plan/cycle';
import type { Plan } from '../../../domain/coach/plan/plan';
import {
  isMissed,
  isReassessmentDue,
  planDay,
} from '../../../domain/coach/plan/progress';
import { NextStepCard } from '../Home/NextStepCard';
import { Button, RowGroup } from '../ui';
import { ChangeNotice } from './ChangeNotice';
import { CycleHeader } from './CycleHeader';
import { EasedNotice } from './EasedNotice';
import { MissedNotice } from './MissedNotice';
import { NewGoalNotice } from './NewGoalNotice';
import { TargetRow } from './TargetRow';
import { WeekList } from './WeekList';

const DAYS_A_MISS_IS_SHOWN = 3;

/** The open cycle, from this week or from the week of a workout that was just missed. */
export function OpenWeeks({ plan }: { plan: Plan }): ReactNode {
  const [showsEarlier, setShowsEarlier] = useState(false);
  const justMissed = plan.workouts.find(
    workout =>
      isMissed(plan, workout) &&
      daysBetween(workout.date, plan.today) <= DAYS_A_MISS_IS_SHOWN,
  );
  const weeks = agendaOf(plan);
  const current = weeks.filter(
    week =>
      week.last >= (justMissed?.date ?? planDay(plan)) || week === weeks.at(-1),
  );
  const change = changesInOrder(plan.cycle.changes).at(-1);
  const isNews =
    change &&
    Math.abs(daysBetween(dayOf(change.at), plan.today)) < DAYS_IN_WEEK;

  return (
    <>
      <CycleHeader plan={plan} />
      {(plan.cycle.state === 'paused' || isReassessmentDue(plan)) && (
        <NextStepCard plan={plan} />
      )}
      <NewGoalNotice plan={plan} />
      <MissedNotice plan={plan} />
      {plan.next && <EasedNotice plan={plan} workout={plan.next} />}
      {isNews && <ChangeNotice change={change} />}
      {!showsEarlier && current.length < weeks.length && (
        <Button
          variant="outline"
          icon={ChevronUp}
          label="Show earlier weeks"
          onPress={() => setShowsEarlier(true)}
        />
      )}
      <WeekList plan={plan} weeks={showsEarlier ? weeks : current} />
      {isTargetBeyond(plan) && (
        <RowGroup title="After this cycle">
          <TargetRow cycle={plan.cycle} />
        </RowGroup>
      )}
    </>
  );
}
