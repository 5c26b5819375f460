import type { Instant } from '../../calendar/days';
import type { WorkoutExercise } from '../workout';
import {
  catchUp,
  currentStep,
  endStep,
  isTimedHold,
  moveTo,
  secondsLeft,
  type Run,
} from './run';
import { stepsOf } from './steps';

/** What one of the player's buttons does to a run. */
export type Control = (run: Run, now: Instant) => Run;

export function pause(run: Run, now: Instant): Run {
  return { ...run, pausedAt: run.pausedAt ?? now };
}

export function resume(run: Run, now: Instant): Run {
  const pausedMs = now - (run.pausedAt ?? now);
  return {
    ...run,
    stepStartedAt: run.stepStartedAt + pausedMs,
    pausedAt: undefined,
  };
}

export function adjustRest(run: Run, seconds: number, now: Instant): Run {
  return secondsLeft(run, now) + seconds > 0
    ? { ...run, extraSec: run.extraSec + seconds }
    : endStep(run, now);
}

/** Moves on by one step. A set of reps that is skipped does not count. */
export function skipStep(run: Run, now: Instant): Run {
  const next = endStep(run, now);
  return currentStep(run)?.seconds === undefined
    ? { ...next, done: run.done }
    : next;
}

export function skipExercise(run: Run, now: Instant): Run {
  return moveTo(skipStep(run, now), run.exercise + 1, 0, now);
}

export function endEarly(run: Run, now: Instant): Run {
  return moveTo(skipStep(run, now), run.exercises.length, 0, now);
}

/** Returns to the last set that was started, which then no longer counts. */
export function backOneSet(run: Run, now: Instant): Run {
  const step = currentStep(run);
  const set = step?.kind === 'rest' ? step.set : (step?.set ?? 1) - 1;
  if (set > 0) {
    return restartSet(run, run.exercise, set, now);
  }
  const previous = run.exercises[run.exercise - 1];
  return previous
    ? restartSet(run, run.exercise - 1, previous.sets, now)
    : restartSet(run, 0, 1, now);
}

/** Sets that were done stay as they were. The new exercise takes the rest. */
export function swapExercise(
  run: Run,
  replacement: WorkoutExercise,
  now: Instant,
): Run {
  const setsDone = run.done.filter(
    ({ exercise }) => exercise === run.exercise,
  ).length;
  const place = setsDone > 0 ? run.exercise + 1 : run.exercise;
  const exercises = [
    ...run.exercises.slice(0, place),
    { ...replacement, sets: Math.max(1, replacement.sets - setsDone) },
    ...run.exercises.slice(run.exercise + 1),
  ];
  return { ...moveTo(run, place, 0, now), exercises };
}

/** Picks a run up after the app was killed. A hold that was cut off starts again. */
export function reopen(run: Run, now: Instant): Run {
  const step = currentStep(run);
  return step && isTimedHold(run)
    ? restartSet(run, run.exercise, step.set, now)
    : catchUp(run, now);
}

function restartSet(
  run: Run,
  exercise: number,
  set: number,
  now: Instant,
): Run {
  const step = stepsOf(run.exercises, exercise).findIndex(
    other => other.kind === 'work' && other.set === set,
  );
  const done = run.done.filter(
    other =>
      other.exercise < exercise ||
      (other.exercise === exercise && other.set < set),
  );
  const restarted = { ...moveTo(run, exercise, step, now), done };
  return currentStep(restarted)?.seconds === undefined
    ? restarted
    : pause(restarted, now);
}
