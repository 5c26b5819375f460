import { addDays, type Day } from '../../calendar/days';
import { onFoot } from '../objective/objective';
import { isOpen } from '../plan/cycle';
import type { Plan } from '../plan/plan';
import { daysFromTarget } from '../plan/target';
import { inStepsOf } from './growth';

/** A shorter walk of the member's own, on the day after a long day. */
export interface DayAfter {
  date: Day;
  minutes: number;
}

const PEAK_WEEKS = 2;
const SHARE_OF_LONG_DAY = 0.4;

/** An objective of several days in a row is practised in the two peak weeks. */
export function daysAfterPeak({ cycle, road, today }: Plan): DayAfter[] {
  if (!road || !isOpen(cycle) || (onFoot(cycle.objective)?.days ?? 1) === 1) {
    return [];
  }
  return road.days
    .filter(
      ({ date, easings }) =>
        easings.length === 0 && daysFromTarget(cycle, date) < 0,
    )
    .slice(-PEAK_WEEKS)
    .filter(({ workoutId, standing }) => workoutId && standing !== 'notDone')
    .map(({ date, longDay }) => ({
      date: addDays(date, 1),
      minutes: inStepsOf(5, longDay.minutes * SHARE_OF_LONG_DAY),
    }))
    .filter(({ date }) => date >= today);
}
