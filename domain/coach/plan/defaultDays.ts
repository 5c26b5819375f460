import { addDays, weekdayOf, type Day } from '../../calendar/days';
import type { Cycle, TrainingDays } from './cycle';
import type { Plan } from './plan';
import { daysOf } from './schedule';
import { laterOf } from './slots';

const SATURDAY = 6;
const LONGEST_ON_A_WEEKDAY_MIN = 90;

/** Weeks with rest between the workouts, and the last of them at the weekend. */
const WEEKEND_WEEKS = [
  [2, 4, 7],
  [3, 5, 7],
  [1, 3, 6],
];

/** The first, third and fifth day of a cycle that starts on this day. */
export function everyOtherDay(startDate: Day): TrainingDays {
  const weekdayAt = (offset: number): number =>
    weekdayOf(addDays(startDate, offset));
  return { trainingDays: [0, 2, 4].map(weekdayAt), longDay: weekdayAt(4) };
}

export function hasChosenDays(cycle: Cycle): boolean {
  return (
    cycle.hasChosenDays ?? cycle.changes.some(({ kind }) => kind === 'days')
  );
}

/** New days, where a long day has outgrown a weekday that the member never chose. */
export function daysForLongDay({
  cycle,
  road,
  today,
}: Plan): TrainingDays | undefined {
  const { trainingDays, longDay } = daysOf(cycle);
  const isTooLong = road?.days.some(
    day =>
      day.standing === 'ahead' &&
      day.longDay.minutes > LONGEST_ON_A_WEEKDAY_MIN,
  );
  if (!isTooLong || longDay >= SATURDAY || hasChosenDays(cycle)) {
    return undefined;
  }
  const firstDay = weekdayOf(laterOf(today, cycle.startDate));
  const days = trainingDays.some(day => day >= SATURDAY)
    ? trainingDays
    : WEEKEND_WEEKS.find(week => week.includes(firstDay));
  return days && { trainingDays: days, longDay: Math.max(...days) };
}
