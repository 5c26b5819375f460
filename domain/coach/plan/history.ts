import {
  addDays,
  startOfDay,
  type Day,
  type Instant,
} from '../../calendar/days';
import { sessionDay } from '../../logbook/localTime';
import type { Session } from '../../logbook/session';
import type { Workout } from '../workouts/workout';
import { inDateOrder, workoutIdOf } from './slots';
import { inTurns, turnAfter, type InTurn } from './turns';

/** What the member has done. A plan is read from it and from its cycle. */
export interface History {
  workouts: readonly Workout[];
  sessions: readonly Session[];
}

/** One time that a workout was done. Two phones can each have a play of the same one. */
export interface Play extends InTurn {
  workoutId: string;
  at: Instant;
  session: Session;
  /** What was planned and done. It can reach a phone later than its session. */
  record?: Workout;
}

/** A session on the day that it began. */
export interface Logged {
  date: Day;
  session: Session;
  /** Where it was a workout, what was planned and done. */
  record?: Workout;
}

/** A few cycles' worth. Sets from before that say little about today. */
const TURNS_REMEMBERED = 150;

/** Oldest first. */
export function playsOf(
  { workouts, sessions }: History,
  cycleId: string,
): Play[] {
  const prefix = `${cycleId}-`;
  const records = new Map(
    workouts
      .filter(workout => workout.cycleId === cycleId)
      .map(workout => [workout.sessionId, workout]),
  );
  const plays: Play[] = [];
  for (const session of sessions) {
    const { workoutId } = session;
    if (workoutId?.startsWith(prefix)) {
      const stored = records.get(session.id);
      // Two phones may have counted one session as different workouts.
      const record =
        stored && workoutIdOf(stored) === workoutId ? stored : undefined;
      const at = record?.finishedAt ?? session.startedAt;
      plays.push({ workoutId, at, turn: stored?.turn, session, record });
    }
  }
  // Every phone must see the same order, even of plays at the same moment.
  plays.sort((one, other) => (one.session.id < other.session.id ? -1 : 1));
  return inTurns(plays, play => play.at);
}

/** The last workouts of any cycle, oldest first, each with its session's rating. */
export function latestPlayed({ workouts, sessions }: History): Workout[] {
  const firstTurn = Math.max(1, turnAfter(workouts) - TURNS_REMEMBERED);
  const records = new Map(
    workouts
      .filter(({ turn = 0 }) => turn >= firstTurn)
      .map(record => [record.id, record]),
  );
  const played = sessions
    .filter(({ id }) => records.has(id))
    .flatMap(({ id, rpe }) => {
      const record = records.get(id);
      return record ? { ...record, rpe } : [];
    });
  return inTurns(played, ({ finishedAt = 0 }) => finishedAt);
}

/** In date order, from `first` to `last`. */
export function loggedBetween(
  { sessions, workouts }: History,
  first: Day,
  last: Day,
): Logged[] {
  // A day on each side covers sessions from other time zones.
  const earliest = startOfDay(addDays(first, -1));
  const latest = startOfDay(addDays(last, 2));
  const near = sessions
    .filter(({ startedAt }) => startedAt >= earliest && startedAt < latest)
    .sort((one, other) => one.startedAt - other.startedAt);
  const ids = new Set(near.map(({ id }) => id));
  const records = new Map(
    workouts.filter(({ id }) => ids.has(id)).map(record => [record.id, record]),
  );
  const logged = near.map(session => ({
    date: sessionDay(session),
    session,
    record: session.workoutId ? records.get(session.id) : undefined,
  }));
  return inDateOrder(
    logged.filter(({ date }) => date >= first && date <= last),
  );
}
