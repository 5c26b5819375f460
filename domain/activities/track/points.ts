import type { Instant } from '../../calendar/days';

/** What a point lacks is NaN. */
export interface Point {
  lat: number;
  lng: number;
  heightM: number;
  time: Instant;
}

/** Points that were recorded without a break. Nothing counts between two segments. */
export interface Segment {
  points: Point[];
}

/** Earlier times are placeholders, or come from a clock that was never set. */
const EARLIEST = Date.UTC(1999, 0);
const LATEST = Date.UTC(2100, 0);
const LOWEST_M = -500;
const HIGHEST_M = 9000;

export function pointAt(lat = NaN, lng = NaN): Point {
  return { lat, lng, heightM: NaN, time: NaN };
}

export function isRealTime(time: Instant | undefined): time is Instant {
  return time !== undefined && time >= EARLIEST && time < LATEST;
}

/** A receiver that has no fix yet may write 0, 0. */
export function hasPosition({ lat, lng }: Point): boolean {
  return (
    Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0)
  );
}

/** Many apps write exactly 0 for a height that they do not know. */
export function hasHeight({ heightM }: Point): boolean {
  return heightM > LOWEST_M && heightM < HIGHEST_M && heightM !== 0;
}
