import { isSteady } from '../workouts/library';
import type { SetResult, WorkoutExercise } from '../workouts/workoutExercise';
import { currentStep, type DoneSet, type Run } from './run';

const EDGE_MM = { least: 6, most: 45 };
const TIME_STEPS = [
  { upToSec: 60, stepSec: 1 },
  { upToSec: 300, stepSec: 5 },
  { upToSec: Infinity, stepSec: 300 },
];

export interface LastSet {
  exercise: WorkoutExercise;
  set: number;
  result: SetResult;
}

export function resultOf(set: DoneSet, exercise: WorkoutExercise): SetResult {
  const amount =
    exercise.reps === undefined
      ? { seconds: set.seconds }
      : { reps: set.reps ?? exercise.reps };
  return {
    ...amount,
    addedKg: set.addedKg ?? exercise.addedKg,
    edgeMm: set.edgeMm ?? exercise.edgeMm,
  };
}

export function lastSetOf({ done, exercises }: Run): LastSet | undefined {
  const last = done.at(-1);
  const exercise = last && exercises[last.exercise];
  return (
    exercise && { exercise, set: last.set, result: resultOf(last, exercise) }
  );
}

/** The set that this rest follows. After an exercise's last, the rest is the next one's lead-in. */
export function setToCorrect(run: Run): LastSet | undefined {
  const step = currentStep(run);
  const last = lastSetOf(run);
  if (last?.exercise.part !== 'main' || isSteady(last.exercise.exerciseId)) {
    return undefined;
  }
  const index = run.done.at(-1)?.exercise;
  const isJustDone =
    (step?.kind === 'rest' &&
      index === run.exercise &&
      last.set === step.set) ||
    (step?.kind === 'ready' && index === run.exercise - 1);
  return isJustDone ? last : undefined;
}

export function correctLastSet(run: Run, correction: SetResult): Run {
  const last = run.done.at(-1);
  if (!last) {
    return run;
  }
  const corrected = { ...last, ...correction };
  const extraSec = (corrected.seconds ?? 0) - (last.seconds ?? 0);
  return {
    ...run,
    done: [...run.done.slice(0, -1), corrected],
    spentMs: run.spentMs + extraSec * 1000,
  };
}

/** The next round length. Longer sets move in larger steps. */
export function stepSeconds(seconds: number, direction: 1 | -1): number {
  const next = seconds + direction;
  const step = TIME_STEPS.find(({ upToSec }) => next <= upToSec)?.stepSec ?? 1;
  const round = direction > 0 ? Math.ceil : Math.floor;
  return Math.max(1, round(next / step) * step);
}

export function stepEdge(edgeMm: number, direction: 1 | -1): number {
  return Math.min(EDGE_MM.most, Math.max(EDGE_MM.least, edgeMm + direction));
}
