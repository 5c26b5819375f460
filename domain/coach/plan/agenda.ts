import { addDays, DAYS_IN_WEEK, type Day } from '../../calendar/days';
import { daysAfterPeak, type DayAfter } from '../road/daysAfter';
import { ownTimeIn, type OwnTime } from '../road/usualWeek';
import { isOpen } from './cycle';
import type { Logged } from './history';
import type { Plan, ScheduledWorkout } from './plan';
import { firstDayOfWeek, inDateOrder, laterOf } from './slots';

export type AgendaEntry =
  | { kind: 'workout'; date: Day; workout: ScheduledWorkout }
  | ({ kind: 'own' } & Logged)
  | ({ kind: 'dayAfter' } & DayAfter)
  | { kind: 'target'; date: Day };

/** A week as it was lived and as it is planned. */
export interface AgendaWeek {
  week: number;
  first: Day;
  last: Day;
  /** In date order. A workout that was moved, or played early, is in the week of its day. */
  entries: AgendaEntry[];
  ownTime?: OwnTime;
}

export function agendaOf(plan: Plan): AgendaWeek[] {
  const { cycle } = plan;
  const starts = Array.from({ length: cycle.weeks }, (_, index) =>
    firstDayOfWeek(cycle, index + 1),
  );
  const entries = entriesOf(plan);

  const weeks = starts.map((first, index) => {
    const next = starts[index + 1];
    const inWeek = entries.filter(
      ({ date }) => weekIndexOf(date, starts) === index,
    );
    const last = next
      ? addDays(next, -1)
      : laterOf(addDays(first, DAYS_IN_WEEK - 1), inWeek.at(-1)?.date ?? first);
    return { week: index + 1, first, last, entries: inWeek };
  });
  const ownTimes = ownTimeIn(plan, weeks);
  return weeks
    .map((week, index) => ({ ...week, ownTime: ownTimes[index] }))
    .filter(week => week.entries.length > 0);
}

/** A target after the reassessment is reached by later cycles. */
export function isTargetBeyond({ cycle, reassessOn }: Plan): boolean {
  return cycle.targetDate !== undefined && cycle.targetDate > reassessOn;
}

function entriesOf(plan: Plan): AgendaEntry[] {
  const { cycle, workouts, logged } = plan;
  const entries: AgendaEntry[] = [];
  if (cycle.targetDate && !isTargetBeyond(plan)) {
    entries.push({ kind: 'target', date: cycle.targetDate });
  }

  const shown = new Set(workouts.map(({ sessionId }) => sessionId));
  for (const { date, session } of logged) {
    const isInCycle =
      date >= cycle.startDate &&
      (isOpen(cycle) || session.startedAt < (cycle.endedAt ?? 0));
    if (isInCycle && !shown.has(session.id)) {
      entries.push({ kind: 'own', date, session });
    }
  }
  for (const workout of workouts) {
    entries.push({ kind: 'workout', date: workout.date, workout });
  }
  for (const walk of daysAfterPeak(plan)) {
    if (!entries.some(({ date }) => date === walk.date)) {
      entries.push({ kind: 'dayAfter', ...walk });
    }
  }
  return inDateOrder(entries);
}

function weekIndexOf(date: Day, starts: Day[]): number {
  return Math.max(0, starts.filter(start => start <= date).length - 1);
}
