import { formatDayWithYear, formatShortDay } from '../calendar/format';
import { describeSeconds, withLoad } from '../coach/workouts/describeDose';
import { amountOf, setsDone } from '../coach/workouts/doneSets';
import { isOnTheMove, type ExerciseId } from '../coach/workouts/library';
import type { Workout } from '../coach/workouts/workout';
import { mainWorkOf, type SetResult } from '../coach/workouts/workoutExercise';
import { maxBy, sortBy } from '../lists';
import { formatCount } from '../units/format';
import { toShown, unitOf, type Units } from '../units/quantities';
import { pageFromEnd, roundTop, type ChartPage } from './charts';
import { sessionDay } from './localTime';
import type { Session } from './session';
import { wasPlayed } from './sessionDetails';

/** The best set of one exercise in one session. */
export interface Attempt {
  session: Session;
  set: SetResult;
}

export interface ExerciseHistory {
  exerciseId: ExerciseId;
  name: string;
  /** Oldest first. */
  attempts: Attempt[];
  best: Attempt;
}

/** Each main exercise that was done in the player, the latest first. */
export function exerciseHistories(
  sessions: readonly Session[],
  workouts: readonly Workout[],
): ExerciseHistory[] {
  const bySession = new Map(
    workouts.map(workout => [workout.sessionId, workout]),
  );
  const histories = new Map<ExerciseId, ExerciseHistory>();

  for (const session of sortBy(
    sessions.filter(wasPlayed),
    ({ startedAt }) => startedAt,
  )) {
    for (const exercise of mainWorkOf(
      bySession.get(session.id)?.exercises ?? [],
    )) {
      const { exerciseId, name } = exercise;
      const set = maxBy(setsDone(exercise), strengthOf);
      if (!set || isOnTheMove(exerciseId)) {
        continue;
      }
      const attempt = { session, set };
      const history = histories.get(exerciseId) ?? {
        exerciseId,
        name,
        attempts: [],
        best: attempt,
      };
      history.attempts.push(attempt);
      if (strengthOf(set) > strengthOf(history.best.set)) {
        history.best = attempt;
      }
      histories.set(exerciseId, history);
    }
  }
  return sortBy(
    [...histories.values()],
    ({ attempts }) => -(attempts.at(-1)?.session.startedAt ?? 0),
  );
}

/** It plots the added load if there ever was one, and otherwise the reps or seconds. */
export function exerciseChart(
  { attempts }: ExerciseHistory,
  units: Units,
  page: number,
): ChartPage {
  const weight = unitOf('weightKg', units);
  const isLoaded = attempts.some(({ set }) => set.addedKg);
  const { items, hasEarlier } = pageFromEnd(attempts, page);
  const points = items.map(({ session, set }) => ({
    value: isLoaded ? toShown(set.addedKg ?? 0, weight) : amountOf(set),
    label: formatShortDay(sessionDay(session)),
    reading: describeResult(set, units),
    caption: formatDayWithYear(sessionDay(session)),
  }));
  return {
    points,
    top: roundTop(points),
    scaleUnit: isLoaded ? weight.symbol : undefined,
    hasEarlier,
  };
}

/** "12 reps", or "10 s on 20 mm, +6 kg" */
export function describeResult(set: SetResult, units: Units): string {
  const amount =
    set.reps === undefined
      ? describeSeconds(amountOf(set))
      : formatCount(set.reps, 'rep');
  return withLoad(amount, set, units);
}

/** More load beats a smaller edge, which beats more reps or seconds. */
function strengthOf(set: SetResult): number {
  return (set.addedKg ?? 0) * 1e8 - (set.edgeMm ?? 0) * 1e4 + amountOf(set);
}
