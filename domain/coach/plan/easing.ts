import { DAYS_IN_WEEK, daysBetween, type Day } from '../../calendar/days';
import { inChunks, sumBy } from '../../lists';
import type { Load } from '../workouts/dose';
import { demands } from '../workouts/library';
import type { Workout } from '../workouts/workout';
import type { Cycle } from './cycle';
import {
  DELOAD_SHARE,
  isDeload,
  modelWeek,
  volumeOf,
  WORKOUTS_IN_WEEK,
} from './weeks';

/** A reason for which a workout is lighter than its week would make it. */
export type Easing =
  'deload' | 'taper' | 'eve' | 'afterTarget' | 'comeback' | 'fingers';

export const EASING_NOTES: Record<Easing, string> = {
  deload:
    'A deload week: the same exercises with less work, so that you absorb the training.',
  taper: 'Half the usual work, so that you reach your target fresh.',
  eve: 'Your target is close, so there are no intervals, loaded climbs or hard finger work.',
  afterTarget: 'Easy exercises and half the work, to recover from your target.',
  comeback: 'Your first workout after time off, at 70% of the usual work.',
  fingers:
    'The finger work is easy, because a hard finger day is close before it.',
};

const DAYS_OFF_FOR_COMEBACK = 10;
const COMEBACK_SHARE = 0.7;
const HALF = 0.5;
const EVE_DAYS = 2;
const FINGER_REST_DAYS = 2;
const HARD_FINGER_DAYS_IN_WEEK = 2;

/** The easings that follow from the calendar alone. */
export function calendarEasings(
  week: number,
  date: Day,
  { targetDate }: Cycle,
): Easing[] {
  const daysToTarget = targetDate ? daysBetween(date, targetDate) : Infinity;
  if (daysToTarget < 0 && daysToTarget >= -DAYS_IN_WEEK) {
    return ['afterTarget'];
  }
  const isWithin = (days: number): boolean =>
    daysToTarget >= 0 && daysToTarget <= days;
  const eve: Easing[] = isWithin(EVE_DAYS) ? ['eve'] : [];
  if (isDeload(week)) {
    return ['deload', ...eve];
  }
  return isWithin(DAYS_IN_WEEK) ? ['taper', ...eve] : [];
}

/** Each week's share of the usual work, with the deloads and the taper. */
export function weeklyVolumes(cycle: Cycle): number[] {
  return inChunks(cycle.schedule, WORKOUTS_IN_WEEK).map((dates, index) => {
    const week = index + 1;
    const loads = dates.map(date =>
      loadOf(week, 1, calendarEasings(week, date, cycle)),
    );
    const total = sumBy(
      loads,
      load => load.share * (load.isDeload ? DELOAD_SHARE : 1),
    );
    return total / WORKOUTS_IN_WEEK;
  });
}

export function isComeback(lastTrainedOn: Day, date: Day): boolean {
  return daysBetween(lastTrainedOn, date) >= DAYS_OFF_FOR_COMEBACK;
}

export function loadOf(
  week: number,
  intensityFactor: number,
  easings: Easing[],
): Load {
  const isHalved = easings.includes('taper') || easings.includes('afterTarget');
  const eased =
    (isHalved ? HALF : 1) * (easings.includes('comeback') ? COMEBACK_SHARE : 1);
  return {
    share: volumeOf(modelWeek(week)) * intensityFactor * eased,
    isDeload: easings.includes('deload'),
  };
}

export function isHardOnFingers({
  exercises,
}: Pick<Workout, 'exercises'>): boolean {
  return exercises.some(({ exerciseId }) => demands(exerciseId, 'hardFingers'));
}

export function needsFingerRest(hardFingerDays: Day[], date: Day): boolean {
  const gaps = hardFingerDays.map(day => daysBetween(day, date));
  const inLastWeek = gaps.filter(gap => gap >= 0 && gap < DAYS_IN_WEEK);
  return (
    inLastWeek.length >= HARD_FINGER_DAYS_IN_WEEK ||
    inLastWeek.some(gap => gap < FINGER_REST_DAYS)
  );
}
