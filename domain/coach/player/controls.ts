import type { Instant } from '../../calendar/days';
import { EXERCISES, isSteady } from '../workouts/library';
import type { WorkoutExercise } from '../workouts/workoutExercise';
import { catchUp, wasLeftLongAgo } from './catchUp';
import {
  currentStep,
  elapsedMs,
  endStep,
  isTimedHold,
  lasting,
  loadInUse,
  moveTo,
  secondsLeft,
  setsBehind,
  withCountIn,
  type Run,
} from './run';
import { LEAD_IN_SEC, stepsOf } from './steps';

const REST_CHANGE_SEC = 15;
const LONGEST_RESTARTED_MS = 60_000;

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

/** What puts the clock back as it is now, once a sheet has paused it. */
export function undoOfPause(run: Run): Control {
  return run.pausedAt === undefined ? resume : pause;
}

export function adjustRest(run: Run, seconds: number, now: Instant): Run {
  return secondsLeft(run, now) + seconds > 0
    ? { ...run, extraSec: run.extraSec + seconds }
    : skipStep(run, now);
}

export const shortenRest: Control = (run, now) =>
  adjustRest(run, -REST_CHANGE_SEC, now);
export const lengthenRest: Control = (run, now) =>
  adjustRest(run, REST_CHANGE_SEC, now);

/** Moves on by one step. A set of reps that is skipped does not count. */
export function skipStep(run: Run, now: Instant): Run {
  const next = endStep(run, now);
  if (currentStep(run)?.seconds === undefined) {
    return { ...next, done: run.done };
  }
  const isSudden = isTimedHold(next) && secondsLeft(run, now) > LEAD_IN_SEC;
  return isSudden ? withCountIn(next) : next;
}

/** Stops a timed set, which counts for the seconds or the hangs that were done. */
export function endSetEarly(run: Run, now: Instant): Run {
  const exercise = run.exercises[run.exercise];
  const step = currentStep(run);
  const isInSet = step?.kind === 'work' || step?.kind === 'gap';
  if (!exercise || !isInSet || !EXERCISES[exercise.exerciseId].interval) {
    return skipStep(run, now);
  }

  const steps = stepsOf(run.exercises, run.exercise);
  const reps = steps
    .slice(0, run.step)
    .filter(({ kind, set }) => kind === 'work' && set === step.set).length;
  const set = {
    exercise: run.exercise,
    set: step.set,
    endedAt: run.pausedAt ?? now,
    reps,
    ...loadInUse(run),
  };
  const counted = reps > 0 ? { ...run, done: [...run.done, set] } : run;
  const rest = steps.findIndex(
    other => other.kind === 'rest' && other.set === step.set,
  );
  return rest < 0
    ? moveTo(counted, run.exercise + 1, 0, now)
    : moveTo(counted, run.exercise, rest, now);
}

export function skipExercise(run: Run, now: Instant): Run {
  const next = moveTo(endSetEarly(run, now), run.exercise + 1, 0, now);
  return withRestOf(run, next, now);
}

export function endEarly(run: Run, now: Instant): Run {
  return moveTo(endSetEarly(run, now), run.exercises.length, 0, now);
}

/** Returns to the last set that was started, which then no longer counts. A run or a walk keeps its time. */
export function backOneSet(run: Run, now: Instant): Run {
  if (isInSteadyWork(run) && elapsedMs(run, now) > LONGEST_RESTARTED_MS) {
    return pause(run, now);
  }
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
  return isInSteadyWork(run)
    ? { ...exercise, durationSec: secondsLeft(run, now) }
    : { ...exercise, sets: exercise.sets - setsBehind(run) };
}

/** What was done stays, as a shorter exercise. The replacement follows it. */
export function swapExercise(
  run: Run,
  replacement: WorkoutExercise,
  now: Instant,
): Run {
  const left = endSetEarly(run, now);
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
  return withRestOf(run, { ...next, exercises, undone: undefined }, now);
}

/** Picks a run up after the app was killed. A hold that was cut off starts again. */
export function reopen(run: Run, now: Instant): Run {
  const step = currentStep(run);
  return step && isTimedHold(run)
    ? restartSet(run, run.exercise, step.set, now)
    : catchUp(run, now);
}

/** The member did the work that nobody saw. If that was long ago, only the rating is left. */
export function confirmUnseen(run: Run, now: Instant): Run {
  const confirmed = { ...run, lastSeen: undefined };
  return wasLeftLongAgo(run, now)
    ? { ...confirmed, exercise: run.exercises.length, step: 0 }
    : resume(confirmed, now);
}

/** They didn't, so the workout waits where they left it. */
export function withdrawUnseen(run: Run, now: Instant): Run {
  return {
    ...run,
    ...run.lastSeen,
    lastSeen: undefined,
    stepStartedAt: now,
    pausedAt: now,
    extraSec: 0,
  };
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
  const undone = run.done.find(
    other => other.exercise === exercise && other.set === set,
  );
  const restarted = { ...moveTo(run, exercise, step, now), done, undone };
  if (isInSteadyWork(restarted) && undone?.seconds) {
    const doneMs = undone.seconds * 1000;
    return {
      ...restarted,
      stepStartedAt: now - doneMs,
      pausedAt: now,
      spentMs: restarted.spentMs - doneMs,
    };
  }
  return currentStep(restarted)?.seconds === undefined
    ? restarted
    : pause(withCountIn(restarted), now);
}

function isInSteadyWork(run: Run): boolean {
  const exercise = run.exercises[run.exercise];
  return (
    exercise !== undefined &&
    isSteady(exercise.exerciseId) &&
    currentStep(run)?.kind === 'work'
  );
}
