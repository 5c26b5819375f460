import type { Instant } from '../../calendar/days';
import { isSteady } from '../workouts/library';
import type { WorkoutExercise } from '../workouts/workoutExercise';
import {
  catchUp,
  currentStep,
  endStep,
  isTimedHold,
  lasting,
  moveTo,
  secondsLeft,
  setsBehind,
  withCountIn,
  type Run,
} from './run';
import { LEAD_IN_SEC, stepsOf } from './steps';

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
    : skipStep(run, now);
}

/** Moves on by one step. A set of reps that is skipped does not count. */
export function skipStep(run: Run, now: Instant): Run {
  const next = endStep(run, now);
  if (currentStep(run)?.seconds === undefined) {
    return { ...next, done: run.done };
  }
  const isSudden = isTimedHold(next) && secondsLeft(run, now) > LEAD_IN_SEC;
  return isSudden ? withCountIn(next) : next;
}

export function skipExercise(run: Run, now: Instant): Run {
  const next = moveTo(skipStep(run, now), run.exercise + 1, 0, now);
  return withRestOf(run, next, now);
}

export function endEarly(run: Run, now: Instant): Run {
  return moveTo(skipStep(run, now), run.exercises.length, 0, now);
}

/** Returns to the last set that was started, which then no longer counts. */
export function backOneSet(run: Run, now: Instant): Run {
  const set = setsBehind(run);
  if (set > 0) {
    return restartSet(run, run.exercise, set, now);
  }
  const previous = run.exercises[run.exercise - 1];
  return previous
    ? restartSet(run, run.exercise - 1, previous.sets, now)
    : restartSet(run, 0, 1, now);
}

/** The part of the current exercise that a swap has to replace. */
export function workLeft(
  run: Run,
  exercise: WorkoutExercise,
  now: Instant,
): WorkoutExercise {
  return isSteady(exercise.exerciseId) && currentStep(run)?.kind === 'work'
    ? { ...exercise, durationSec: secondsLeft(run, now) }
    : { ...exercise, sets: exercise.sets - setsBehind(run) };
}

/** What was done stays, as a shorter exercise. The replacement follows it. */
export function swapExercise(
  run: Run,
  replacement: WorkoutExercise,
  now: Instant,
): Run {
  const left = skipStep(run, now);
  const current = run.exercises[run.exercise];
  const lastSet = left.done.at(-1);
  const kept =
    current && lastSet?.exercise === run.exercise
      ? [{ ...current, sets: lastSet.set }]
      : [];
  const exercises = [
    ...run.exercises.slice(0, run.exercise),
    ...kept,
    replacement,
    ...run.exercises.slice(run.exercise + 1),
  ];
  const next = moveTo(left, run.exercise + kept.length, 0, now);
  return withRestOf(run, { ...next, exercises }, now);
}

/** Picks a run up after the app was killed. A hold that was cut off starts again. */
export function reopen(run: Run, now: Instant): Run {
  const step = currentStep(run);
  return step && isTimedHold(run)
    ? restartSet(run, run.exercise, step.set, now)
    : catchUp(run, now);
}

/** A rest that is under way runs on into the next lead-in, and does not start again. */
function withRestOf(run: Run, next: Run, now: Instant): Run {
  return currentStep(run)?.kind === 'work'
    ? next
    : lasting(next, Math.max(LEAD_IN_SEC, secondsLeft(run, now)));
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
    : pause(withCountIn(restarted), now);
}
