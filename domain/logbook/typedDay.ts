import { dayOf } from '../calendar/days';
import { formatMonth } from '../calendar/format';

export const MONTHS = Array.from({ length: 12 }, (_, month) =>
  formatMonth(dayOf(new Date(2000, month))).toLowerCase(),
);

export interface TypedDay {
  date: number;
  /** January is 0. */
  month: number;
  /** All other words, the year among them. */
  otherText: string;
}

const WEEKDAY =
  '(?:\\b(?:mon|tues?|weds?|thu(?:rs?)?|fri|sat|sun)(?:[a-z]*day)?,? +)?';
const DATE = '(\\d{1,2})(?:st|nd|rd|th)?';
const MONTH = `((?:${MONTHS.map(name => name.slice(0, 3)).join('|')})[a-z]*)`;

const DATE_FIRST = new RegExp(`${WEEKDAY}\\b${DATE}[ .-]*(?:of )?${MONTH}`);
const MONTH_FIRST = new RegExp(`${WEEKDAY}\\b${MONTH}[ .]*${DATE}\\b`);
const YEAR_FIRST = /\b(\d{4})-(\d\d)-(\d\d)\b/;

/** Finds "27 dec", "Sunday December 27th" or "2026-12-27" in a search. */
export function readTypedDay(typed: string): TypedDay | undefined {
  const text = typed
    .toLowerCase()
    .replace(
      YEAR_FIRST,
      (_, year, month, date) => `${date} ${MONTHS[month - 1]} ${year}`,
    );
  const inOrder = DATE_FIRST.test(text)
    ? text
    : text.replace(MONTH_FIRST, '$2 $1');
  const [found, date, name = ''] = DATE_FIRST.exec(inOrder) ?? [];
  const month = MONTHS.findIndex(known => known.startsWith(name));
  return found && month !== -1
    ? {
        date: Number(date),
        month,
        otherText: inOrder.replace(found, ' '),
      }
    : undefined;
}
