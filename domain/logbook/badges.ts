import type { Instant } from '../calendar/days';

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
