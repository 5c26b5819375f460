import type { Instant } from '../calendar/days';
import { hasLevelledUp, type Assessment } from '../coach/assessment/assessment';
import type { Cycle } from '../coach/plan/cycle';
import { maxBy, sortBy } from '../lists';
import type { Session } from './session';
import { sessionsInWeeks, totalsByWeek } from './weeks';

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
): BadgeKey[] {
  const rules: Partial<Record<BadgeKey, () => boolean>> = {
    firstSession: () => sessions.length > 0,
    tenSessions: () => sessions.length >= SESSIONS_GOAL,
    elevationWeek: () => reachesWeekGain(sessions, newSessions),
    cycleCompleted: () => cycles.some(cycle => cycle.state === 'completed'),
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
  const first = maxBy(newSessions, session => -session.startedAt);
  const last = maxBy(newSessions, session => session.startedAt);
  if (!first || !last) {
    return false;
  }
  const around = sessionsInWeeks(sessions, first.startedAt, last.startedAt);
  return totalsByWeek(around).some(week => week.elevationM >= WEEK_GAIN_GOAL_M);
}

function hasEverLevelledUp(assessments: readonly Assessment[]): boolean {
  const inOrder = sortBy(assessments, assessment => assessment.takenAt);
  return inOrder.some((after, index) => {
    const before = inOrder[index - 1];
    return before !== undefined && hasLevelledUp(before, after);
  });
}
