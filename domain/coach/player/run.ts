import type { Instant } from '../../calendar/days';
import { isClimbing, isOnTheMove } from '../workouts/library';
import type { SetResult, WorkoutExercise } from '../workouts/workoutExercise';
import { stepsOf, type Step } from './steps';

/** A set of reps that was left open counts for no more than this. */
const LONGEST_UNTIMED_STEP_MS = 5 * 60_000;
const LONGEST_CLIMB_MS = 30 * 60_000;
/** A timed set that is cut shorter than this was skipped, not done. */
const SHORTEST_COUNTED_SEC = 3;
/** From a tap on a phone on the ground to hands on the bar. */
const GET_SET_SEC = 5;

/** What it leaves out was as planned. */
export interface DoneSet extends SetResult {
  exercise: number;
  set: number;
  endedAt: Instant;
}

/** A workout in progress. It is plain data, and times come from the clock. */
export interface Run {
  exercises: WorkoutExercise[];
  startedAt: Instant;
  /** Past the last exercise, the run is over. */
  exercise: number;
  step: number;
  /** Moves later with each pause, so that `now` less this is the time in the step. */
  stepStartedAt: Instant;
  pausedAt?: Instant;
  /** What the user added to this rest, or took off it. */
  extraSec: number;
  spentMs: number;
  done: DoneSet[];
  /** The set that the member went back to. Its corrected load still holds. */
  undone?: DoneSet;
  /** How long the last stretch of work lasted. A two-sided set counts for its shorter side. */
  lastWorkSec?: number;
  /** Where it stood before work that nobody saw. Kept until the member says if they did it. */
  lastSeen?: Pick<Run, 'exercise' | 'step' | 'spentMs' | 'done'>;
}

export function startRun(exercises: WorkoutExercise[], now: Instant): Run {
  return {
    exercises,
    startedAt: now,
    exercise: 0,
    step: 0,
    stepStartedAt: now,
    extraSec: 0,
    spentMs: 0,
    done: [],
  };
}

/** Nothing once the run is over. */
export function currentStep(run: Run): Step | undefined {
  return stepsOf(run.exercises, run.exercise)[run.step];
}

export function stepLengthMs(run: Run): number | undefined {
  const seconds = currentStep(run)?.seconds;
  return seconds === undefined ? undefined : (seconds + run.extraSec) * 1000;
}

export function elapsedMs(run: Run, now: Instant): number {
  return Math.max(0, (run.pausedAt ?? now) - run.stepStartedAt);
}

/** Nothing while the step is paused or waits for the user. */
export function stepEndsAt(run: Run): Instant | undefined {
  const lengthMs = stepLengthMs(run);
  return lengthMs === undefined || run.pausedAt !== undefined
    ? undefined
    : run.stepStartedAt + lengthMs;
}

export function secondsLeft(run: Run, now: Instant): number {
  return Math.max(
    0,
    Math.ceil(((stepLengthMs(run) ?? 0) - elapsedMs(run, now)) / 1000),
  );
}

/** Leaves the current step for another, and adds its time to the total. */
export function moveTo(
  run: Run,
  exercise: number,
  step: number,
  now: Instant,
): Run {
  const limitMs = stepLengthMs(run) ?? longestUntimedMs(run);
  const spentMs = run.spentMs + Math.min(elapsedMs(run, now), limitMs);
  return {
    ...run,
    exercise,
    step,
    stepStartedAt: now,
    pausedAt: undefined,
    extraSec: 0,
    spentMs,
  };
}

/** Ends the current step. A timed set that ends early counts for what it lasted. */
export function endStep(run: Run, now: Instant): Run {
  const lastWorkSec =
    currentStep(run)?.kind === 'work'
      ? Math.round(elapsedMs(run, now) / 1000)
      : run.lastWorkSec;
  const counted = {
    ...run,
    lastWorkSec,
    done: [...run.done, ...setEndedBy(run, now)],
  };
  const isLastStep =
    run.step + 1 >= stepsOf(run.exercises, run.exercise).length;
  return isLastStep
    ? moveTo(counted, run.exercise + 1, 0, now)
    : moveTo(counted, run.exercise, run.step + 1, now);
}

/** From the start of a hold, back to the last seconds of the break before it. */
export function withCountIn(run: Run): Run {
  return lasting({ ...run, step: run.step - 1 }, GET_SET_SEC);
}

export function lasting(run: Run, seconds: number): Run {
  return { ...run, extraSec: seconds - (currentStep(run)?.seconds ?? 0) };
}

/** The sets of the current exercise that were done or skipped. */
export function setsBehind(run: Run): number {
  const step = currentStep(run);
  return step?.kind === 'rest' ? step.set : (step?.set ?? 1) - 1;
}

/** Timed work that is done beside the phone, not with it in a pocket. */
export function isTimedHold(run: Run): boolean {
  const step = currentStep(run);
  const exercise = run.exercises[run.exercise];
  return (
    exercise !== undefined &&
    step?.kind === 'work' &&
    step.seconds !== undefined &&
    !isOnTheMove(exercise.exerciseId)
  );
}

/** A corrected load or edge holds for the exercise's later sets. */
export function loadInUse(run: Run): Pick<SetResult, 'addedKg' | 'edgeMm'> {
  const isRedone =
    run.undone?.exercise === run.exercise &&
    run.undone.set === currentStep(run)?.set;
  const last = isRedone ? run.undone : run.done.at(-1);
  const corrected = last?.exercise === run.exercise ? last : undefined;
  const planned = run.exercises[run.exercise];
  return {
    addedKg: corrected?.addedKg ?? planned?.addedKg,
    edgeMm: corrected?.edgeMm ?? planned?.edgeMm,
  };
}

function longestUntimedMs(run: Run): number {
  const exercise = run.exercises[run.exercise];
  return exercise && isClimbing(exercise.exerciseId)
    ? LONGEST_CLIMB_MS
    : LONGEST_UNTIMED_STEP_MS;
}

function setEndedBy(run: Run, now: Instant): DoneSet[] {
  const step = currentStep(run);
  if (!step?.endsSet) {
    return [];
  }
  const set = {
    exercise: run.exercise,
    set: step.set,
    endedAt: run.pausedAt ?? now,
    ...loadInUse(run),
  };
  if (step.seconds === undefined) {
    return [set];
  }
  const seconds = Math.min(
    step.seconds,
    Math.round(elapsedMs(run, now) / 1000),
    step.isSecondSide ? (run.lastWorkSec ?? Infinity) : Infinity,
  );
  return seconds >= Math.min(step.seconds, SHORTEST_COUNTED_SEC)
    ? [{ ...set, seconds }]
    : [];
}
