import {
  formatClock,
  formatCount,
  formatMinutes,
  formatQuantity,
} from '../../units/format';
import { formatGrade, type GradeScale } from '../../units/grades';
import { unitOf, type Units } from '../../units/quantities';
import { EXERCISES } from './library';
import type { SetResult, WorkoutExercise } from './workoutExercise';

const LONGEST_TOLD_IN_SECONDS = 15 * 60;

type Dose = Pick<
  WorkoutExercise,
  'exerciseId' | 'sets' | 'reps' | 'durationSec'
>;

/** "4 × 20 s", "3 × 10 reps a side", "6 routes", or "25 min" */
export function describeDose(dose: Dose): string {
  const { climb, isPerSide } = EXERCISES[dose.exerciseId];
  if (climb && dose.reps === 1) {
    return formatCount(dose.sets, climb.noun);
  }
  const sets = dose.sets > 1 ? `${dose.sets} × ` : '';
  return `${sets}${describeSet(dose)}${isPerSide ? ' a side' : ''}`;
}

export function describeSet({
  exerciseId,
  reps,
  durationSec = 0,
}: Omit<Dose, 'sets'>): string {
  return reps === undefined
    ? describeSeconds(durationSec)
    : formatCount(reps, EXERCISES[exerciseId].climb?.noun ?? 'rep');
}

/** "4 × 10 s on 20 mm, +6 kg" */
export function withLoad(
  dose: string,
  { addedKg, edgeMm }: SetResult,
  units: Units,
): string {
  const edge = edgeMm ? ` on ${edgeMm} mm` : '';
  const load = addedKg
    ? `, +${formatQuantity(addedKg, 'weightKg', units)}`
    : '';
  return `${dose}${edge}${load}`;
}

/** What to aim for besides the dose: a pace, an ascent, or grades. */
export function describeTarget(
  exercise: WorkoutExercise,
  units: Units,
  scale: GradeScale,
): string | undefined {
  const { ascentM, grades } = exercise;
  if (ascentM) {
    return `${formatQuantity(ascentM, 'elevationM', units)} of ascent`;
  }
  if (grades) {
    const ends = [grades.easiest, grades.hardest].map(grade =>
      formatGrade(grade, scale),
    );
    return [...new Set(ends)].join(' to ');
  }
  return describePace(exercise, units);
}

/** "45 s", "1:30", or "4 min" */
export function describeSeconds(seconds: number): string {
  if (seconds <= 60) {
    return `${seconds} s`;
  }
  return seconds % 60 === 0 || seconds > LONGEST_TOLD_IN_SECONDS
    ? formatMinutes(Math.round(seconds / 60))
    : formatClock(seconds);
}

/** "6:40–7:40 /km", where the exercise has a pace. */
function describePace(
  { paceSecPerKm }: WorkoutExercise,
  units: Units,
): string | undefined {
  if (!paceSecPerKm) {
    return undefined;
  }
  const { size, symbol } = unitOf('distanceKm', units);
  const [fastest, slowest] = [paceSecPerKm.fastest, paceSecPerKm.slowest].map(
    pace => formatClock(Math.round(pace * size)),
  );
  return `${fastest}–${slowest} /${symbol}`;
}
