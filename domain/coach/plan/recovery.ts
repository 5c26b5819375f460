import { millisecondsInMinute } from 'date-fns/constants';
import {
  addDays,
  DAYS_IN_WEEK,
  daysBetween,
  type Day,
} from '../../calendar/days';
import { formatWeekday } from '../../calendar/format';
import { sessionDay } from '../../logbook/localTime';
import { formatMinutes } from '../../units/format';
import { wasDone } from '../workouts/doneSets';
import { demands } from '../workouts/library';
import type { Workout } from '../workouts/workout';
import { changesInOrder } from './cycle';
import type { Easing } from './easing';
import type { PlanFacts } from './facts';
import type { Logged } from './history';
import type { ScheduledWorkout } from './plan';
import { laterOf } from './slots';

// What the member's own days ask of the workouts that follow them.

const DAYS_OFF_FOR_COMEBACK = 10;
const HARD_EFFORT = 8;
const LONG_OUTING_MIN = 120;
const EASY_DAYS_AFTER_OUTING = 2;
const FINGER_REST_DAYS = 2;
const HARD_FINGER_DAYS_IN_WEEK = 2;
const AFTER_ILLNESS: Easing[] = ['firstAfterIllness', 'secondAfterIllness'];

/** One easing for each of the next workouts, while the member comes back. */
export function wayBack({ cycle, plays, logged, today }: PlanFacts): Easing[] {
  const recovery = changesInOrder(cycle.changes)
    .filter(({ kind }) => kind === 'recovery')
    .at(-1);
  const since = plays.filter(({ turn = 0 }) => turn > (recovery?.turn ?? 0));
  if (recovery && since.length < AFTER_ILLNESS.length) {
    return AFTER_ILLNESS.slice(since.length);
  }
  const lastActive = laterOf(logged.at(-1)?.date ?? '', cycle.startDate);
  return daysBetween(lastActive, today) >= DAYS_OFF_FOR_COMEBACK
    ? ['comeback']
    : [];
}

/** The latest long, hard outing that ended in the 48 hours before some hour of this day. */
export function hardOutingBefore(
  logged: Logged[],
  day: Day,
): Logged | undefined {
  return logged
    .filter(({ date, session }) => {
      const { startedAt, durationMin, rpe = 0 } = session;
      if (rpe < HARD_EFFORT || durationMin < LONG_OUTING_MIN || date > day) {
        return false;
      }
      const endedAt = startedAt + durationMin * millisecondsInMinute;
      const lastDay = sessionDay({ ...session, startedAt: endedAt });
      return daysBetween(lastDay, day) <= EASY_DAYS_AFTER_OUTING;
    })
    .at(-1);
}

/** "You logged a 3 h climb at effort 9 the day before." */
export function describeHardOuting(
  { date, session }: Logged,
  workoutDay: Day,
): string {
  const when =
    ['that day', 'the day before'][daysBetween(date, workoutDay)] ??
    `on ${formatWeekday(date)}`;
  const length = formatMinutes(session.durationMin);
  const article = /^(8\d?|11|18)\b/.test(length) ? 'an' : 'a';
  const sport = session.type === 'training' ? 'session' : session.type;
  return `You logged ${article} ${length} ${sport} at effort ${session.rpe} ${when}.`;
}

export function isHardOnFingers({
  exercises,
}: Pick<Workout, 'exercises'>): boolean {
  return exercises.some(
    exercise =>
      demands(exercise.exerciseId, 'hardFingers') && wasDone(exercise),
  );
}

/** Whether these workouts and the member's hard climbs leave no room for hard finger work. */
export function needsFingerRest(
  workouts: ScheduledWorkout[],
  logged: Logged[],
  day: Day,
): boolean {
  const weekAgo = addDays(day, -DAYS_IN_WEEK);
  const isRecent = ({ date }: { date: Day }): boolean =>
    date > weekAgo && date <= day;
  const hardWorkouts = workouts.filter(isRecent).filter(isHardOnFingers);
  const hardClimbs = logged
    .filter(isRecent)
    .filter(
      ({ session: { type, rpe = 0 } }) =>
        type === 'climb' && rpe >= HARD_EFFORT,
    );
  const hardDays = [
    ...new Set([...hardWorkouts, ...hardClimbs].map(({ date }) => date)),
  ];
  return (
    hardDays.length >= HARD_FINGER_DAYS_IN_WEEK ||
    hardDays.some(date => daysBetween(date, day) < FINGER_REST_DAYS)
  );
}
