import {
  addDays,
  dayOf,
  daysBetween,
  DAYS_IN_WEEK,
  mondayOf,
  type Day,
} from '../calendar/days';
import { formatDayWithYear, formatShortDay } from '../calendar/format';
import { formatSpan } from '../calendar/formatSpan';
import type { Assessment } from '../coach/assessment/assessment';
import type { Axis, Scores } from '../coach/assessment/scoring';
import { maxBy, sortBy, sumBy } from '../lists';
import { formatQuantity } from '../units/format';
import { toShown, unitOf, type Units } from '../units/quantities';
import type { Session } from './session';
import { weeksEndingWith } from './weeks';

const POINTS_ON_PAGE = 8;
export const TOP_SCORE = 100;
const LOWEST_TOP = 60;
/** Each of these has a half that is also round, for the middle line. */
const ROUND_TOPS = [1, 1.2, 1.6, 2, 2.4, 3, 4, 5, 6, 8, 10];

export interface ChartPoint {
  /** In the unit that is shown. Absent for a score that was not tested. */
  value?: number;
  /** Under the chart: "28 Dec". */
  label: string;
  /** "245 min" */
  reading: string;
  /** "28 Dec – 3 Jan" */
  caption: string;
  isUnfinished?: boolean;
}

/** Up to eight points, oldest first. Page 0 is the latest. */
export interface ChartPage {
  points: ChartPoint[];
  top: number;
  hasEarlier: boolean;
}

export interface WeeklyView {
  quantity: 'minutes' | 'elevationM';
  units: Units;
  today: Day;
  page: number;
}

export function weeklyChart(
  sessions: readonly Session[],
  { quantity, units, today, page }: WeeklyView,
): ChartPage {
  const lastDay = addDays(today, -page * POINTS_ON_PAGE * DAYS_IN_WEEK);
  const points = weeksEndingWith(sessions, lastDay, POINTS_ON_PAGE).map(
    week => ({
      value: toShown(week[quantity], unitOf(quantity, units)),
      label: formatShortDay(week.monday),
      reading: formatQuantity(week[quantity], quantity, units),
      caption: nameWeek(week.monday, today),
      isUnfinished: week.monday === mondayOf(today),
    }),
  );
  const oldest = maxBy(sessions, session => -session.startedAt);
  return {
    points,
    top: roundTop(Math.max(...points.map(point => point.value))),
    hasEarlier: pageOf(oldest, today) > page,
  };
}

/** After a long break, the charts open on the last weeks that hold something. */
export function newestWeeklyPage(
  sessions: readonly Session[],
  today: Day,
): number {
  return pageOf(
    maxBy(sessions, session => session.startedAt),
    today,
  );
}

/** One axis's scores or, without an axis, the mean of those that were tested. */
export function scoresChart(
  assessments: readonly Assessment[],
  axis: Axis | undefined,
  page: number,
): ChartPage {
  const inOrder = sortBy(assessments, assessment => assessment.takenAt);
  const end = inOrder.length - page * POINTS_ON_PAGE;
  const start = Math.max(0, end - POINTS_ON_PAGE);
  const points = inOrder.slice(start, end).map(assessment => {
    const day = dayOf(assessment.takenAt);
    const value = axis ? assessment.axisScores[axis] : overallScore(assessment);
    return {
      value,
      label: formatShortDay(day),
      reading: value === undefined ? 'Not tested' : `${value} of ${TOP_SCORE}`,
      caption: `${formatDayWithYear(day)} · level ${assessment.level}`,
    };
  });
  return { points, top: TOP_SCORE, hasEarlier: start > 0 };
}

export function overallScore({ axisScores }: Scores): number {
  const scores = Object.values(axisScores);
  return Math.round(sumBy(scores, score => score) / scores.length);
}

function pageOf(session: Session | undefined, today: Day): number {
  const monday = mondayOf(session ? dayOf(session.startedAt) : today);
  const weeksAgo = daysBetween(monday, mondayOf(today)) / DAYS_IN_WEEK;
  return Math.max(0, Math.floor(weeksAgo / POINTS_ON_PAGE));
}

function nameWeek(monday: Day, today: Day): string {
  return monday === mondayOf(today)
    ? 'This week'
    : formatSpan(monday, addDays(monday, DAYS_IN_WEEK - 1), today);
}

function roundTop(highest: number): number {
  const needed = Math.max(highest, LOWEST_TOP);
  const power = 10 ** Math.floor(Math.log10(needed));
  const tops = ROUND_TOPS.map(top => Math.round(top * power));
  return tops.find(top => top >= needed) ?? needed;
}
