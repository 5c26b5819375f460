import { millisecondsInMinute } from 'date-fns/constants';
import {
  atTimeOfDay,
  daysBetween,
  type Day,
  type Instant,
} from '../../calendar/days';
import { formatWeekday } from '../../calendar/format';
import { sortBy } from '../../lists';
import { sessionDay } from '../../logbook/localTime';
import type { Session, SessionType } from '../../logbook/session';
import type { SessionDetails } from '../../logbook/sessionDetails';
import { sessionTypeOf } from '../workouts/sessionType';
import { readPlan, type Plan, type ScheduledWorkout } from './plan';
import { SPORT_SLOT } from './slots';

// A logged outing can count as a planned or missed workout.

const DAYS_TO_COUNT = 3;
/** A stroll is not offered as a long day. The member can still count it. */
const LEAST_SHARE_TO_OFFER = 0.5;
const ON_FOOT: SessionType[] = ['run', 'hike'];
const MORNING = { hours: 9, minutes: 0 };

/** The workout that a session is most like, in its day and its length. */
export function workoutFitting(
  plan: Plan,
  session: Session,
): ScheduledWorkout | undefined {
  const fitting = plan.workouts.filter(
    workout =>
      canCountAs(plan, session, workout) &&
      session.durationMin >= workout.minutes * LEAST_SHARE_TO_OFFER,
  );
  // Twice or half the length weighs as much as two days apart.
  const [best] = sortBy(
    fitting,
    workout =>
      daysApart(session, workout) +
      2 * Math.abs(Math.log2(session.durationMin / workout.minutes)),
  );
  return best?.easings.includes('hardOuting')
    ? asPlannedBefore(plan, session.id, best.id)
    : best;
}

/** The logged sessions that could count as this workout, newest first. */
export function sessionsFitting(
  plan: Plan,
  workout: ScheduledWorkout,
): Session[] {
  return plan.logged
    .map(({ session }) => session)
    .filter(session => canCountAs(plan, session, workout))
    .reverse();
}

/** The workout as it stood before this session was logged, and eased it. */
export function asPlannedBefore(
  plan: Plan,
  sessionId: string,
  workoutId: string,
): ScheduledWorkout | undefined {
  const { cycle, history, athlete, today } = plan;
  const sessions = history.sessions.filter(({ id }) => id !== sessionId);
  const before = readPlan(
    cycle,
    { workouts: history.workouts, sessions },
    athlete,
    today,
  );
  return before.workouts.find(({ id }) => id === workoutId);
}

/** The logged session that was counted as a workout, if one was. */
export function countedSession(
  { plays }: Plan,
  workout: ScheduledWorkout,
): Session | undefined {
  return workout.isCounted
    ? plays.find(({ session }) => session.id === workout.sessionId)?.session
    : undefined;
}

/** "Sunday’s long day" */
export function nameByDay({ date, title }: ScheduledWorkout): string {
  return `${formatWeekday(date)}’s ${title.toLowerCase()}`;
}

/** What "I did this" fills in. The effort is left for the member. */
export function detailsAsPlanned(
  workout: ScheduledWorkout,
  now: Instant,
): Partial<SessionDetails> {
  return {
    type: sessionTypeOf(workout.exercises),
    startedAt: likelyStart(workout.date, workout.minutes, now),
    durationMin: workout.minutes,
    elevationGainM: workout.longDay?.ascentM || undefined,
  };
}

/** That day's morning, or earlier if the outing would not be over yet. */
export function likelyStart(day: Day, minutes: number, now: Instant): Instant {
  return Math.min(
    atTimeOfDay(day, MORNING),
    now - minutes * millisecondsInMinute,
  );
}

function canCountAs(
  plan: Plan,
  session: Session,
  workout: ScheduledWorkout,
): boolean {
  return (
    plan.cycle.state === 'active' &&
    workout.state === 'planned' &&
    !session.workoutId &&
    daysApart(session, workout) <= DAYS_TO_COUNT &&
    isSameKind(session, workout)
  );
}

/**
 * Any day on foot can be a long day or a walk, and any climb a climbing day, even one
 * that was written for no wall. A ride is not a strength workout.
 */
function isSameKind(session: Session, workout: ScheduledWorkout): boolean {
  const kind = sessionTypeOf(workout.exercises);
  if (workout.longDay || kind === 'hike') {
    return ON_FOOT.includes(session.type);
  }
  if (workout.day === SPORT_SLOT && session.type === 'climb') {
    return true;
  }
  return session.type === kind && !(kind === 'training' && session.distanceKm);
}

function daysApart(session: Session, { date }: ScheduledWorkout): number {
  return Math.abs(daysBetween(sessionDay(session), date));
}
