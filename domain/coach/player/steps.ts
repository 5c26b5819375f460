import { sumBy } from '../../lists';
import { EXERCISES } from '../workouts/library';
import type { WorkoutExercise } from '../workouts/workoutExercise';

const SECONDS_PER_REP = 3;
export const LEAD_IN_SEC = 10;
const CHANGE_SIDES_SEC = 5;
const LONGEST_WAIT_TO_STRETCH_SEC = 120;

/** One stretch of an exercise, as the player walks through it. */
export interface Step {
  /** `gap` is the short pause within a set: between sides, or between repeaters. */
  kind: 'ready' | 'work' | 'gap' | 'rest';
  /** From 1. A rest belongs to the set before it. */
  set: number;
  /** Absent for reps, which end when the user says so. */
  seconds?: number;
  /** "Left side", or "Hang 2 of 6" */
  detail?: string;
  /** Ending this step completes the set. */
  endsSet?: boolean;
  isSecondSide?: boolean;
}

/** The steps of one exercise. Its lead-in is also the rest after the one before. */
export function stepsOf(exercises: WorkoutExercise[], index: number): Step[] {
  const exercise = exercises[index];
  if (!exercise) {
    return [];
  }
  const restSec = Math.max(LEAD_IN_SEC, exercises[index - 1]?.restSec ?? 0);
  const leadIn =
    exercise.part === 'coolDown'
      ? Math.min(restSec, LONGEST_WAIT_TO_STRETCH_SEC)
      : restSec;
  const steps: Step[] = [{ kind: 'ready', set: 1, seconds: leadIn }];

  for (let set = 1; set <= exercise.sets; set += 1) {
    steps.push(...stepsOfSet(exercise, set));
    if (set < exercise.sets) {
      steps.push({ kind: 'rest', set, seconds: exercise.restSec });
    }
  }
  return steps;
}

function stepsOfSet(
  { exerciseId, reps = 1, durationSec }: WorkoutExercise,
  set: number,
): Step[] {
  const { interval, isPerSide } = EXERCISES[exerciseId];
  const seconds = interval?.onSec ?? durationSec;

  function work(detail: string | undefined, endsSet: boolean): Step {
    return { kind: 'work', set, seconds, detail, endsSet };
  }

  if (interval) {
    const hangs = Array.from({ length: reps }, (_, index): Step[] => [
      work(`Hang ${index + 1} of ${reps}`, index + 1 === reps),
      { kind: 'gap', set, seconds: interval.offSec, detail: 'Let go' },
    ]);
    return hangs.flat().slice(0, -1);
  }
  if (isPerSide && durationSec) {
    return [
      work('Left side', false),
      { kind: 'gap', set, seconds: CHANGE_SIDES_SEC, detail: 'Change sides' },
      { ...work('Right side', true), isSecondSide: true },
    ];
  }
  return [work(isPerSide ? 'Each side' : undefined, true)];
}

/** The time spent working, without the rests. */
export function workSeconds({
  exerciseId,
  sets,
  reps = 0,
  durationSec,
}: WorkoutExercise): number {
  const { interval, climb, isPerSide } = EXERCISES[exerciseId];
  const repSec = interval?.onSec ?? climb?.seconds ?? SECONDS_PER_REP;
  const oneSide = durationSec ?? reps * repSec;
  return sets * oneSide * (isPerSide ? 2 : 1);
}

/** Adds up the very steps that the player will run. */
export function estimateMinutes(exercises: WorkoutExercise[]): number {
  const seconds = exercises.map((exercise, index) =>
    sumBy(
      stepsOf(exercises, index),
      step => step.seconds ?? workSeconds(exercise) / exercise.sets,
    ),
  );
  return Math.round(sumBy(seconds, value => value) / 60);
}
