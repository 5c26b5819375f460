import { dayOf, type Day, type Instant } from '../../calendar/days';
import { MAX_TITLE_LENGTH, type SessionType } from '../../logbook/session';
import type { SessionDetails } from '../../logbook/sessionDetails';
import type { TestResults } from '../assessment/scoring';
import { likelyStart } from '../plan/counting';
import { loggedBetween, type History } from '../plan/history';
import { daysFromTarget, isTargetDay, lastTargetDay } from '../plan/target';
import { objectiveMinutes } from './estimate';
import { kindFor, type Goal } from './goal';
import { onFoot, type Objective } from './objective';

const DAYS_TO_OFFER_LOGGING = 14;
const SESSION_TYPE_OF: Record<Objective['kind'], SessionType> = {
  run: 'run',
  walk: 'hike',
  climb: 'climb',
};

/** Whether the logbook has an outing on one of the target's own days. */
export function isTargetLogged(goal: Goal, history: History): boolean {
  const lastDay = lastTargetDay(goal);
  return Boolean(
    goal.targetDate &&
    lastDay &&
    loggedBetween(history, goal.targetDate, lastDay).length > 0,
  );
}

export function isJustOver(goal: Goal, today: Day): boolean {
  const days = daysFromTarget(goal, today);
  return days > 0 && days <= DAYS_TO_OFFER_LOGGING;
}

/** What "Log it" fills in, for the member to correct. */
export function targetAsSession(
  goal: Goal,
  results: TestResults,
  now: Instant,
): Partial<SessionDetails> {
  const today = dayOf(now);
  const day = isTargetDay(goal, today) ? today : (goal.targetDate ?? today);
  const biggestDay = onFoot(goal.objective);
  const durationMin = biggestDay && objectiveMinutes(biggestDay, results);
  return {
    type: SESSION_TYPE_OF[goal.objective?.kind ?? kindFor(goal.goalSport)],
    title: goal.goal.length <= MAX_TITLE_LENGTH ? goal.goal : undefined,
    startedAt: likelyStart(day, durationMin ?? 0, now),
    durationMin,
    distanceKm: biggestDay?.distanceKm,
    elevationGainM: biggestDay?.ascentM,
  };
}
