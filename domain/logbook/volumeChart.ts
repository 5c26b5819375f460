import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import {
  addDays,
  dayOf,
  daysBetween,
  DAYS_IN_WEEK,
  mondayOf,
  startOfDay,
  yearOf,
  type Day,
} from '../calendar/days';
import { formatMonth, formatShortDay } from '../calendar/format';
import { formatSpan } from '../calendar/formatSpan';
import { maxBy } from '../lists';
import { toShown, unitOf, type Units } from '../units/quantities';
import { POINTS_ON_PAGE, roundTop, type ChartPage } from './charts';
import { sessionDay } from './localTime';
import type { Session } from './session';
import {
  formatTotal,
  lastCountedDay,
  totalsByPeriod,
  type Amount,
} from './totals';

export type Period = 'week' | 'month';

interface Calendar {
  onPage: number;
  /** The first day of the period that is this many before today's. */
  start(today: Day, ago: number): Day;
  ago(day: Day, today: Day): number;
  label(start: Day): string;
  caption(start: Day, today: Day): string;
}

const CALENDARS: Record<Period, Calendar> = {
  week: {
    onPage: POINTS_ON_PAGE,
    start: (today, ago) => addDays(mondayOf(today), -ago * DAYS_IN_WEEK),
    ago: (day, today) =>
      daysBetween(mondayOf(day), mondayOf(today)) / DAYS_IN_WEEK,
    label: formatShortDay,
    caption: (monday, today) =>
      formatSpan(monday, addDays(monday, DAYS_IN_WEEK - 1), today),
  },
  month: {
    onPage: 12,
    start: (today, ago) => dayOf(addMonths(startOfDay(today), -ago).setDate(1)),
    ago: (day, today) =>
      differenceInCalendarMonths(startOfDay(today), startOfDay(day)),
    label: first => formatMonth(first).slice(0, 3),
    caption: first => `${formatMonth(first)} ${yearOf(first)}`,
  },
};

export interface VolumeView {
  amount: Amount;
  period: Period;
  units: Units;
  today: Day;
  page: number;
}

export function volumeChart(
  sessions: readonly Session[],
  { amount, period, units, today, page }: VolumeView,
): ChartPage {
  const { onPage, start, label, caption } = CALENDARS[period];
  const agos = Array.from(
    { length: onPage },
    (_, index) => (page + 1) * onPage - 1 - index,
  );
  const starts = agos.map(ago => start(today, ago));
  const totals = totalsByPeriod(
    sessions,
    starts,
    start(today, page * onPage - 1),
  );

  const points = starts.map((first, index) => {
    const total = totals[index]?.[amount] ?? 0;
    const isUnfinished = agos[index] === 0;
    return {
      value:
        amount === 'minutes'
          ? total / 60
          : toShown(total, unitOf(amount, units)),
      label: label(first),
      reading: formatTotal(total, amount, units),
      caption: isUnfinished ? `This ${period}` : caption(first, today),
      isUnfinished,
    };
  });
  const oldest = maxBy(sessions, session => -session.startedAt);
  return {
    points,
    top: roundTop(points),
    scaleUnit: amount === 'minutes' ? 'h' : undefined,
    hasEarlier:
      oldest !== undefined && pageOf(sessionDay(oldest), period, today) > page,
  };
}

/** After a long break, a chart opens on the last page that holds something. */
export function newestPage(
  sessions: readonly Session[],
  period: Period,
  today: Day,
): number {
  const newest = maxBy(sessions, session => session.startedAt);
  return newest ? pageOf(lastCountedDay(newest), period, today) : 0;
}

function pageOf(day: Day, period: Period, today: Day): number {
  const { ago, onPage } = CALENDARS[period];
  return Math.max(0, Math.floor(ago(day, today) / onPage));
}
