import type { ReactNode } from 'react';
import { formatDayRange } from '../../../domain/calendar/format';
import type {
  AgendaEntry,
  AgendaWeek,
} from '../../../domain/coach/plan/agenda';
import type { Plan } from '../../../domain/coach/plan/plan';
import { isDeload } from '../../../domain/coach/plan/weeks';
import { RowGroup } from '../ui';
import { DayAfterRow, OwnOutingRow, OwnTimeRow } from './OwnRows';
import { TargetRow } from './TargetRow';
import { WorkoutRow } from './WorkoutRow';

export function WeekList({
  plan,
  weeks,
}: {
  plan: Plan;
  weeks: AgendaWeek[];
}): ReactNode {
  return weeks.map(({ week, first, last, entries, ownTime }) => (
    <RowGroup
      key={week}
      title={`Week ${week} · ${formatDayRange(first, last)}${isDeloaded(week, entries) ? ' · Deload' : ''}`}
    >
      {entries.map(entry => rowOf(plan, entry))}
      {ownTime && <OwnTimeRow {...ownTime} />}
    </RowGroup>
  ));
}

/** A taper takes the place of a deload. */
function isDeloaded(week: number, entries: AgendaEntry[]): boolean {
  return (
    isDeload(week) &&
    !entries.some(
      entry =>
        entry.kind === 'workout' && entry.workout.easings.includes('taper'),
    )
  );
}

function rowOf(plan: Plan, entry: AgendaEntry): ReactNode {
  switch (entry.kind) {
    case 'workout':
      return (
        <WorkoutRow
          key={entry.workout.id}
          plan={plan}
          workout={entry.workout}
        />
      );
    case 'own':
      return (
        <OwnOutingRow
          key={`own-${entry.session.id}`}
          date={entry.date}
          session={entry.session}
        />
      );
    case 'dayAfter':
      return (
        <DayAfterRow
          key={`after-${entry.date}`}
          date={entry.date}
          minutes={entry.minutes}
        />
      );
    case 'target':
      return <TargetRow key="target" cycle={plan.cycle} />;
  }
}
