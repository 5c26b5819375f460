import { dayOf } from '../../calendar/days';
import { sessionDay, utcOffsetAt } from '../../logbook/localTime';
import type { Session } from '../../logbook/session';
import type { Outcome } from '../player/outcome';
import { estimateMinutes } from '../player/steps';
import { titleAfterSwaps } from '../workouts/outline';
import type { Workout } from '../workouts/workout';
import { isOpen } from './cycle';
import type { PlanFacts } from './facts';
import type { ScheduledWorkout } from './plan';
import { workoutIdOf, type Appointment } from './slots';
import type { Stamp } from './turns';

/** What is known of a workout that was done. One of the two is always there. */
interface Finish {
  session?: Session;
  record?: Workout;
}

/**
 * By workout id. A workout is done while a session points at it, and shows its
 * first play. In an ended cycle it stays done after that session is deleted.
 */
export function finishesOf({
  cycle,
  history,
  plays,
}: PlanFacts): Map<string, Finish> {
  const finishes = new Map<string, Finish>();
  for (const record of isOpen(cycle) ? [] : history.workouts) {
    if (record.cycleId === cycle.id && record.state === 'done') {
      finishes.set(workoutIdOf(record), { record });
    }
  }
  for (const play of [...plays].reverse()) {
    finishes.set(play.workoutId, play);
  }
  return finishes;
}

export function skipsOf({ cycle, history }: PlanFacts): Workout[] {
  return history.workouts.filter(
    ({ cycleId, state }) => cycleId === cycle.id && state === 'skipped',
  );
}

export function asDone(
  { today }: PlanFacts,
  appointment: Appointment,
  { session, record }: Finish,
): ScheduledWorkout {
  const exercises = record?.exercises ?? [];
  const doneOn = session ? sessionDay(session) : dayOf(record?.finishedAt ?? 0);
  return {
    title: session?.workoutTitle ?? 'Workout',
    ...record,
    ...appointment,
    // A clock that ran ahead gave it a day that has not come yet.
    date: doneOn <= today ? doneOn : appointment.date,
    state: 'done',
    exercises,
    easings: record?.easings ?? [],
    minutes: session?.durationMin ?? estimateMinutes(exercises),
    sessionId: session?.id,
    rpe: session ? session.rpe : record?.rpe,
  };
}

/** What is stored of one play, beside its session. `stamp` has the session's id. */
export function toPlayRecord(
  workout: Workout,
  { id, at, turn }: Stamp,
): Workout {
  return {
    id,
    cycleId: workout.cycleId,
    week: workout.week,
    day: workout.day,
    title: workout.title,
    focus: workout.focus,
    exercises: workout.exercises,
    longDay: workout.longDay,
    easings: workout.easings,
    intensityFactor: workout.intensityFactor,
    isCounted: workout.isCounted,
    state: 'done',
    sessionId: id,
    finishedAt: at,
    turn,
  };
}

/** A skip is a record of its own, so that it can never undo another phone's play. */
export function toSkipRecord({
  id,
  cycleId,
  week,
  day,
  title,
}: Workout): Workout {
  return {
    id: `${id}-skip`,
    cycleId,
    week,
    day,
    title,
    exercises: [],
    state: 'skipped',
  };
}

/** The two records that one play of a workout leaves. */
export function recordsOfPlay(
  workout: Workout,
  { exercises, ...outcome }: Outcome,
  rpe: number,
  stamp: Stamp,
): { session: Session; record: Workout } {
  const { startedAt, durationMin } = outcome;
  // The rating may come much later, even the next morning.
  const at = Math.min(stamp.at, startedAt + durationMin * 60_000);
  const title = titleAfterSwaps(workout.title, exercises);
  return {
    record: toPlayRecord({ ...workout, title, exercises }, { ...stamp, at }),
    session: {
      ...outcome,
      id: stamp.id,
      utcOffsetMin: utcOffsetAt(startedAt),
      rpe,
      notes: '',
      photoIds: [],
      workoutId: workout.id,
      workoutTitle: title,
    },
  };
}
