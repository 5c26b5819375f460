import { DAYS_IN_WEEK, type Day } from '../../calendar/days';
import { inChunks, sumBy } from '../../lists';
import { onFoot } from '../objective/objective';
import type { Load } from '../workouts/dose';
import type { Cycle } from './cycle';
import { SPORT_SLOT, type Slot } from './slots';
import { isJustAfterTarget, isWithinDaysOfTarget } from './target';
import {
  DELOAD_SHARE,
  isDeload,
  modelWeek,
  volumeOf,
  WORKOUTS_IN_WEEK,
} from './weeks';

/** A reason for which a workout is lighter than its week would make it. */
export type Easing =
  | 'deload'
  | 'taper'
  | 'afterTarget'
  | 'comeback'
  | 'firstAfterIllness'
  | 'secondAfterIllness'
  | 'hardOuting'
  | 'fingers'
  | 'shortened';

interface EasingRule {
  /** The share of the work that is left. */
  share: number;
  takesEasyRungs?: boolean;
  /** A word for the workout's row. */
  label?: string;
  /** Absent where the member is told in another way. */
  note?: string;
}

export const EASINGS: Record<Easing, EasingRule> = {
  deload: {
    share: DELOAD_SHARE,
    note: 'A deload week: the same training with less work, so that you absorb it.',
  },
  taper: {
    share: 0.5,
    label: 'taper',
    note: 'Half the usual work or less, and nothing hard, so that you reach your target fresh.',
  },
  afterTarget: {
    share: 0.5,
    takesEasyRungs: true,
    label: 'easy',
    note: 'Easy exercises and half the work, to recover from your target.',
  },
  comeback: {
    share: 0.7,
    label: 'lighter',
    note: 'Your first workout after time off, at 70% of the usual work.',
  },
  firstAfterIllness: {
    share: 0.5,
    takesEasyRungs: true,
    label: 'easy',
    note: 'Your first workout after illness is easy, at half the usual work. Stop if you feel unwell.',
  },
  secondAfterIllness: {
    share: 0.7,
    takesEasyRungs: true,
    label: 'easy',
    note: 'Your second workout after illness is easy, at 70% of the usual work.',
  },
  hardOuting: {
    share: 0.5,
    takesEasyRungs: true,
    label: 'easy',
  },
  fingers: {
    share: 1,
    note: 'The finger work is easy, because your fingers have worked hard in the days before it.',
  },
  // The workout itself drops what does not fit the time.
  shortened: { share: 1, label: 'shortened' },
};

/** A big day needs this long to leave the legs. */
const DAYS_FROM_PEAK_TO_TARGET = 10;

/** The easing that follows from the calendar alone. Around the target, it replaces a deload. */
export function calendarEasings(
  { week, day }: Slot,
  date: Day,
  cycle: Cycle,
): Easing[] {
  const isPastPeak =
    day === SPORT_SLOT &&
    onFoot(cycle.objective) &&
    isWithinDaysOfTarget(cycle, date, DAYS_FROM_PEAK_TO_TARGET - 1);
  if (isPastPeak || isWithinDaysOfTarget(cycle, date, DAYS_IN_WEEK)) {
    return ['taper'];
  }
  if (isJustAfterTarget(cycle, date)) {
    return ['afterTarget'];
  }
  return isDeload(week) ? ['deload'] : [];
}

/** Reasons do not add up: the lightest holds. */
export function shareLeft(easings: Easing[]): number {
  return Math.min(1, ...easings.map(easing => EASINGS[easing].share));
}

export function loadOf(
  {
    intensityFactor,
    weeksBefore,
  }: Pick<Cycle, 'intensityFactor' | 'weeksBefore'>,
  week: number,
  easings: Easing[],
): Load {
  // A dose takes off the deload's share by itself, after it is rounded.
  const isDeloaded = easings.includes('deload');
  const eased = shareLeft(easings) / (isDeloaded ? DELOAD_SHARE : 1);
  return {
    share: volumeOf(modelWeek(week), weeksBefore) * intensityFactor * eased,
    isDeload: isDeloaded,
  };
}

/** Each week's share of the usual work, with the deloads and the taper. */
export function weeklyVolumes(cycle: Cycle): number[] {
  return inChunks(cycle.schedule, WORKOUTS_IN_WEEK).map((dates, index) => {
    const week = index + 1;
    const left = sumBy([...dates.entries()], ([place, date]) =>
      shareLeft(calendarEasings({ week, day: place + 1 }, date, cycle)),
    );
    return (
      (volumeOf(modelWeek(week), cycle.weeksBefore) * left) / WORKOUTS_IN_WEEK
    );
  });
}
