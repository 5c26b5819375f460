import { millisecondsInHour } from 'date-fns/constants';
import type { Instant } from '../../calendar/days';
import { sortBy } from '../../lists';
import { isRealTime, type Point, type Segment } from './points';

/** After a longer break, such as a night, the next point begins another outing. */
const LONGEST_BREAK_MS = 6 * millisecondsInHour;

export interface Span {
  startedAt: Instant;
  endedAt: Instant;
}

/** A handheld receiver keeps weeks in one file. This groups its segments by outing. */
export function outingsIn<Kind extends Segment>(segments: Kind[]): Kind[][] {
  const outings: Kind[][] = [];
  let lastEnd = -Infinity;
  for (const segment of timedSegments(segments)) {
    if (segment.startedAt - lastEnd > LONGEST_BREAK_MS) {
      outings.push([]);
    }
    // One that ends no later is a second copy of the same stretch.
    if (segment.endedAt > lastEnd) {
      outings.at(-1)?.push(segment);
      lastEnd = segment.endedAt;
    }
  }
  return outings;
}

/** The segments that took time, oldest first, and cut wherever the clock jumps. */
export function timedSegments<Kind extends Segment>(
  segments: Kind[],
): (Kind & Span)[] {
  const timed = segments.flatMap(segment =>
    cutAtJumps(segment.points).map(stretch => ({ ...segment, ...stretch })),
  );
  return sortBy(
    timed.filter(({ startedAt, endedAt }) => endedAt > startedAt),
    segment => segment.startedAt,
  );
}

function cutAtJumps(points: Point[]): (Segment & Span)[] {
  const stretches: (Segment & Span)[] = [];
  let stretch: (Segment & Span) | undefined;
  for (const point of points) {
    const { time } = point;
    if (isRealTime(time)) {
      if (!stretch || Math.abs(time - stretch.endedAt) > LONGEST_BREAK_MS) {
        stretch = { points: [], startedAt: time, endedAt: time };
        stretches.push(stretch);
      }
      stretch.endedAt = Math.max(stretch.endedAt, time);
    }
    stretch?.points.push(point);
  }
  return stretches;
}
