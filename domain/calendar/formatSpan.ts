import { yearOf, type Day } from './days';
import { formatDayRange, formatShortDay } from './format';

/** "4–10 Jan", "7 Jan", or in another year than today's, "2 Nov – 13 Dec 2026" */
export function formatSpan(first: Day, last: Day, today: Day): string {
  const days =
    first === last ? formatShortDay(last) : formatDayRange(first, last);
  return yearOf(last) === yearOf(today) ? days : `${days} ${yearOf(last)}`;
}

/** "7 Jan", or in another year than today's, "7 Jan 2026" */
export function formatDate(day: Day, today: Day): string {
  return formatSpan(day, day, today);
}
