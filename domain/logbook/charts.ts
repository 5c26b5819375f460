import { dayOf } from '../calendar/days';
import { formatDayWithYear, formatShortDay } from '../calendar/format';
import type { Assessment } from '../coach/assessment/assessment';
import { assessmentsInOrder } from '../coach/assessment/history';
import type { Axis, Scores } from '../coach/assessment/scoring';
import { sumBy } from '../lists';

export const POINTS_ON_PAGE = 8;
export const TOP_SCORE = 100;
/** In tenths of a power of ten. */
const ROUND_TOPS = [10, 12, 16, 20, 24, 30, 40, 50, 60, 80, 100];

export interface ChartPoint {
  /** In the unit that is shown. Absent for a score that was not tested. */
  value?: number;
  /** Under the chart: "28 Dec". */
  label: string;
  /** "4 h 05" */
  reading: string;
  /** "28 Dec – 3 Jan" */
  caption: string;
  isUnfinished?: boolean;
}

/** The points that fit across a phone, oldest first. Page 0 is the latest. */
export interface ChartPage {
  points: ChartPoint[];
  top: number;
  /** After the scale's numbers, where a reading does not make it plain. */
  scaleUnit?: string;
  hasEarlier: boolean;
}

/** One axis's scores or, without an axis, the mean of those that were tested. */
export function scoresChart(
  assessments: readonly Assessment[],
  axis: Axis | undefined,
  page: number,
): ChartPage {
  const { items, hasEarlier } = pageFromEnd(
    assessmentsInOrder(assessments),
    page,
  );
  const points = items.map(assessment => {
    const day = dayOf(assessment.takenAt);
    const value = axis ? assessment.axisScores[axis] : overallScore(assessment);
    return {
      value,
      label: formatShortDay(day),
      reading: value === undefined ? 'Not tested' : `${value} of ${TOP_SCORE}`,
      caption: `${formatDayWithYear(day)} · level ${assessment.level}`,
    };
  });
  return { points, top: TOP_SCORE, hasEarlier };
}

export function overallScore({ axisScores }: Scores): number {
  const scores = Object.values(axisScores);
  return Math.round(sumBy(scores, score => score) / scores.length);
}

export function pageFromEnd<Item>(
  all: Item[],
  page: number,
): { items: Item[]; hasEarlier: boolean } {
  const end = all.length - page * POINTS_ON_PAGE;
  const start = Math.max(0, end - POINTS_ON_PAGE);
  return { items: all.slice(start, end), hasEarlier: start > 0 };
}

/** A round number above all the points, whose half is whole, for the middle line. */
export function roundTop(points: ChartPoint[]): number {
  const needed = Math.max(2, ...points.map(point => point.value ?? 0));
  const power = 10 ** Math.floor(Math.log10(needed));
  const tops = ROUND_TOPS.map(tenths => (tenths * power) / 10);
  return tops.find(top => top >= needed && top % 2 === 0) ?? needed;
}
