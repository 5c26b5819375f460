import type { Instant } from '../../calendar/days';
import type { SessionType } from '../../logbook/session';
import { sessionTypeOf } from '../workouts/sessionType';
import type { WorkoutExercise } from '../workouts/workoutExercise';
import { resultOf } from './corrections';
import type { Run } from './run';

/** A run that stood still for longer than this was picked up on another occasion. */
const LONGEST_BREAK_MS = 3 * 3_600_000;

/** What a run came to. Each exercise has its planned dose and the sets that were done. */
export interface Outcome {
  exercises: WorkoutExercise[];
  startedAt: Instant;
  durationMin: number;
  type: SessionType;
  distanceKm?: number;
  elevationGainM?: number;
}

export function outcomeOf(run: Run): Outcome {
  const exercises = run.exercises.map((exercise, index) => ({
    ...exercise,
    done: run.done
      .filter(set => set.exercise === index)
      .map(set => resultOf(set, exercise)),
  }));

  const durationMin = Math.max(1, Math.round(run.spentMs / 60_000));
  const lastWork = run.done
    .filter(set => run.exercises[set.exercise]?.part !== 'coolDown')
    .at(-1);
  const unbrokenStart = (lastWork?.endedAt ?? 0) - run.spentMs;
  const wasPickedUp = unbrokenStart - run.startedAt > LONGEST_BREAK_MS;
  const startedAt = wasPickedUp ? unbrokenStart : run.startedAt;
  return { exercises, startedAt, durationMin, type: sessionTypeOf(exercises) };
}
