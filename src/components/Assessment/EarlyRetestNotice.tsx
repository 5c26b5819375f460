import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { formatDay } from '../../../domain/calendar/format';
import { isReassessmentDue } from '../../../domain/coach/plan/progress';
import { usePlan } from '../../hooks/plan/usePlan';
import { Notice } from '../ui';

export function EarlyRetestNotice(): ReactNode {
  const plan = usePlan();
  if (!plan || isReassessmentDue(plan)) {
    return null;
  }
  return (
    <Notice
      tone="blue"
      icon={CalendarClock}
      title="Testing now won’t complete your cycle"
      message={`You still have workouts ahead. The reassessment is due after the last one, or on ${formatDay(plan.reassessOn)}.`}
    />
  );
}
