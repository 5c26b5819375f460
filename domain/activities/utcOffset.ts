import timeZoneAt from '@photostructure/tz-lookup';
import { millisecondsInMinute } from 'date-fns/constants';
import type { Instant } from '../calendar/days';
import type { Position } from '../places/place';

const OFFSETS_MIN = { least: -720, most: 840, step: 15 };

/** Making one takes far longer than using it. */
const clocks = new Map<string, Intl.DateTimeFormat>();

/**
 * The offset that the file states, or else that of the place. Many files say UTC
 * wherever they were made, so a stated zero tells nothing.
 */
export function utcOffsetOf(
  stated: number | undefined,
  start: Position | undefined,
  time: Instant,
): number | undefined {
  if (stated && isOffset(stated)) {
    return stated;
  }
  const ofPlace = start && offsetIn(timeZoneAt(start.lat, start.lng), time);
  return ofPlace !== undefined && isOffset(ofPlace) ? ofPlace : undefined;
}

function isOffset(minutes: number): boolean {
  const { least, most, step } = OFFSETS_MIN;
  return minutes >= least && minutes <= most && minutes % step === 0;
}

function offsetIn(timeZone: string, time: Instant): number | undefined {
  try {
    const shown = clockIn(timeZone).format(time).match(/\d+/g) ?? [];
    const [day, month = NaN, year = NaN, hour = NaN, minute] =
      shown.map(Number);
    const wallClock = Date.UTC(year, month - 1, day, hour % 24, minute);
    return (
      wallClock / millisecondsInMinute - Math.floor(time / millisecondsInMinute)
    );
  } catch {
    // An older phone may not know the zone's name.
    return undefined;
  }
}

/** "24/01/2027, 08:10" */
function clockIn(timeZone: string): Intl.DateTimeFormat {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  clocks.set(timeZone, clock);
  return clock;
}
