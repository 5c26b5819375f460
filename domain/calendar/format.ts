import { format } from 'date-fns/format';
import { daysBetween, startOfDay, type Day, type Instant } from './days';

/** "Thu 7 Jan" */
export function formatDay(day: Day): string {
  return format(startOfDay(day), 'EEE d MMM');
}

/** "7 Jan" */
export function formatShortDay(day: Day): string {
  return format(startOfDay(day), 'd MMM');
}

/** "7 Jan 2027" */
export function formatDayWithYear(day: Day): string {
  return format(startOfDay(day), 'd MMM yyyy');
}

/** "Thursday" */
export function formatWeekday(day: Day): string {
  return format(startOfDay(day), 'EEEE');
}

/** "Thu" */
export function formatShortWeekday(day: Day): string {
  return format(startOfDay(day), 'EEE');
}

/** "January" */
export function formatMonth(day: Day): string {
  return format(startOfDay(day), 'MMMM');
}

/** "4–10 Jan", or "28 Dec – 3 Jan" */
export function formatDayRange(first: Day, last: Day): string {
  return formatMonth(first) === formatMonth(last)
    ? `${format(startOfDay(first), 'd')}–${formatShortDay(last)}`
    : `${formatShortDay(first)} – ${formatShortDay(last)}`;
}

/** "08:30" */
export function formatTime(instant: Instant): string {
  return format(instant, 'HH:mm');
}

/** Monday first, as `weekdayOf` counts them. */
export const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** "Tue, Thu, Sat" for 2, 4 and 6. */
export function formatWeekdays(weekdays: number[]): string {
  return WEEKDAY_NAMES.filter((_, index) => weekdays.includes(index + 1)).join(
    ', ',
  );
}

/** "Today", "Tomorrow", or "Thu 7 Jan" */
export function formatRelativeDay(day: Day, today: Day): string {
  return ['Today', 'Tomorrow'][daysBetween(today, day)] ?? formatDay(day);
}
