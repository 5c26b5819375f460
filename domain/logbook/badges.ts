import {
  addDays,
  daysBetween,
  DAYS_IN_WEEK,
  mondayOf,
  type Instant,
} from '../calendar/days';
import { hasLevelledUp, type Assessment } from '../coach/assessment/assessment';
import { assessmentsInOrder } from '../coach/assessment/history';
import type { Cycle } from '../coach/plan/cycle';
import { cycleIdOf } from '../coach/plan/slots';
import { maxBy, sortBy } from '../lists';
import { sessionDay } from './localTime';
import { endOf, type Session } from './session';
import { lastCountedDay, totalsByPeriod } from './totals';

export const BADGE_KEYS = [
  'firstSession',
  'tenSessions',
  'firstPlace',
  'elevationWeek',
  'cycleCompleted',
  'levelUp',
] as const;
export type BadgeKey = (typeof BADGE_KEYS)[number];

export interface EarnedBadge {
  id: BadgeKey;
  earnedAt: Instant;
}

export const SESSIONS_GOAL = 10;
export const WEEK_GAIN_GOAL_M = 1000;

interface Training {
  sessions: readonly Session[];
  cycles: readonly Cycle[];
  assessments: readonly Assessment[];
  badges: readonly EarnedBadge[];
}

/**
 * The badges whose rule is met and that the member lacks. Only the weeks around
 * `newSessions` are added up again. Sharing a place leaves no record on the
 * phone, so that badge is awarded where a place is published.
 */
export function dueBadges(
  { sessions, cycles, assessments, badges }: Training,
  newSessions: readonly Session[],
  sessionsAround = sessions,
): BadgeKey[] {
  const rules: Partial<Record<BadgeKey, () => boolean>> = {
    firstSession: () => sessions.length > 0,
    tenSessions: () => sessions.length >= SESSIONS_GOAL,
    elevationWeek: () => reachesWeekGain(sessionsAround, newSessions),
    cycleCompleted: () =>
      cycles.some(cycle => wasTrainedToItsEnd(cycle, sessions)),
    levelUp: () => hasEverLevelledUp(assessments),
  };
  return BADGE_KEYS.filter(
    key => !badges.some(badge => badge.id === key) && rules[key]?.(),
  );
}

/** Of badges earned in the same moment, the later in `BADGE_KEYS` is newer. */
export function newestBadge(
  badges: readonly EarnedBadge[],
): EarnedBadge | undefined {
  const laterFirst = sortBy(badges, badge => -BADGE_KEYS.indexOf(badge.id));
  return maxBy(laterFirst, badge => badge.earnedAt);
}

function reachesWeekGain(
  sessions: readonly Session[],
  newSessions: readonly Session[],
): boolean {
  const uphill = newSessions.filter(session => session.elevationGainM);
  const first = maxBy(uphill, session => -session.startedAt);
  const last = maxBy(uphill, endOf);
  if (!first || !last) {
    return false;
  }
  const monday = mondayOf(sessionDay(first));
  const weeks =
    Math.floor(daysBetween(monday, lastCountedDay(last)) / DAYS_IN_WEEK) + 1;
  const mondays = Array.from({ length: weeks }, (_, week) =>
    addDays(monday, week * DAYS_IN_WEEK),
  );
  return totalsByPeriod(
    sessions,
    mondays,
    addDays(monday, weeks * DAYS_IN_WEEK),
  ).some(week => week.elevationM >= WEEK_GAIN_GOAL_M);
}

function wasTrainedToItsEnd(
  { id, state }: Cycle,
  sessions: readonly Session[],
): boolean {
  return (
    state === 'completed' &&
    sessions.some(({ workoutId }) => workoutId && cycleIdOf(workoutId) === id)
  );
}

function hasEverLevelledUp(assessments: readonly Assessment[]): boolean {
  const inOrder = assessmentsInOrder(assessments);
  return inOrder.some((after, index) => {
    const before = inOrder[index - 1];
    return before !== undefined && hasLevelledUp(before, after);
  });
}
