import { isAllowed, type Athlete } from './athlete';
import { paceFor, withSize } from './dose';
import { isAerobic, type ExerciseId } from './library';
import { minutesForFitness } from './outings';
import { canRun } from './rungs';
import type { Workout } from './workout';
import type { WorkoutExercise } from './workoutExercise';

/** What the plan asks of one week's long day, with any easing already in. */
export interface LongDay {
  gait: 'run' | 'walk';
  minutes: number;
  ascentM: number;
  packKg: number;
}

const FIRST_LONG_DAY_MIN = 46;
const LONGEST_TIMED_SEC = 90 * 60;

/** A runner whose test shows that they can't yet run for long walks the long day. */
export function longDayGait(athlete: Athlete): LongDay['gait'] {
  const runsUntested =
    athlete.results.runM === undefined && !athlete.hasAdvisory;
  return athlete.goalSport === 'trailRunning' &&
    (canRun(athlete) || runsUntested)
    ? 'run'
    : 'walk';
}

/** Where the long day starts when only the run test is known. */
export function testedLongDayMin(athlete: Athlete): number {
  return Math.round(minutesForFitness(FIRST_LONG_DAY_MIN, athlete));
}

/** A long day holds nothing else: its first slow minutes are the warm-up. */
export function longOuting(
  longDay: LongDay,
  athlete: Athlete,
): WorkoutExercise {
  const { minutes, ascentM, packKg } = longDay;
  const id = outingOf(longDay, athlete);
  return {
    ...withSize(id, 'main', { sets: 1, amount: Math.round(minutes) * 60 }),
    // A pace means little on a climb.
    paceSecPerKm: ascentM > 0 ? undefined : paceFor(id, athlete),
    ascentM: ascentM > 0 ? ascentM : undefined,
    addedKg: id === 'packUphill' ? packKg : undefined,
  };
}

/** Nobody wants a timer running through a day out. */
export function isLoggedAfterwards({
  exercises,
}: Pick<Workout, 'exercises'>): boolean {
  return exercises.some(
    ({ exerciseId, durationSec = 0 }) =>
      isAerobic(exerciseId) && durationSec > LONGEST_TIMED_SEC,
  );
}

function outingOf({ gait, packKg }: LongDay, athlete: Athlete): ExerciseId {
  if (gait === 'run') {
    return 'longRun';
  }
  return packKg > 0 && isAllowed('packUphill', athlete)
    ? 'packUphill'
    : 'longWalk';
}
