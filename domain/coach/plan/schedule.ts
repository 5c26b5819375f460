import { addDays, weekdayOf, type Day } from '../../calendar/days';
import type { Cycle } from './cycle';

const DEFAULT_DAY_OFFSETS = [0, 2, 4];

/** The first, third and fifth day of a cycle that starts on this day. */
export function defaultTrainingDays(startDate: Day): number[] {
  return DEFAULT_DAY_OFFSETS.map(offset =>
    weekdayOf(addDays(startDate, offset)),
  );
}

/** The next training days, one workout to each. The target's own day stays free. */
export function layOut(
  from: Day,
  count: number,
  { trainingDays, targetDate }: Pick<Cycle, 'trainingDays' | 'targetDate'>,
): Day[] {
  const days: Day[] = [];
  let owed = 0;
  for (let day = from; days.length < count; day = addDays(day, 1)) {
    if (trainingDays.includes(weekdayOf(day))) {
      owed += 1;
    }
    if (owed > 0 && day !== targetDate) {
      days.push(day);
      owed -= 1;
    }
  }
  return days;
}
