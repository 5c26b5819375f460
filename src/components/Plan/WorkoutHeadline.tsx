import type { ReactNode } from 'react';
import { formatRelativeDay } from '../../../domain/calendar/format';
import { AXIS_LABELS } from '../../../domain/coach/assessment/scoring';
import { formatAscent } from '../../../domain/coach/objective/describe';
import { describeLongDay } from '../../../domain/coach/road/describe';
import { formatCount, formatMinutes } from '../../../domain/units/format';
import { useUnits } from '../../hooks/profile/useUnits';
import { Headline } from '../ui';
import type { WorkoutProps } from './workoutProps';

export function WorkoutHeadline({ plan, workout }: WorkoutProps): ReactNode {
  const units = useUnits();
  const { date, week, title, minutes, exercises, focus, longDay } = workout;
  const day = formatRelativeDay(date, plan.today);

  if (longDay) {
    return (
      <Headline
        overline={`${day} · ${title}`}
        title={describeLongDay(longDay, units)}
        detail={
          longDay.ascentM > 0
            ? `${formatAscent(longDay.ascentM, units)} of ascent · easy enough to talk`
            : 'Easy enough to talk'
        }
      />
    );
  }
  const details = [
    formatMinutes(minutes),
    formatCount(exercises.length, 'exercise'),
    focus && AXIS_LABELS[focus],
  ];
  return (
    <Headline
      overline={`${day} · Week ${week} of ${plan.cycle.weeks}`}
      title={title}
      detail={details.filter(Boolean).join(' · ')}
    />
  );
}
