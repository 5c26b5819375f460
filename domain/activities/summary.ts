import { millisecondsInDay } from 'date-fns/constants';
import type { Instant } from '../calendar/days';
import { sumBy } from '../lists';
import { DISTANCE, DURATION, ELEVATION_GAIN } from '../logbook/session';
import { roundTo } from '../units/quantities';
import type { Activity, Route } from './activity';
import { FileProblem, PROBLEMS } from './problems';
import { sportNamed } from './sports';
import { cleanTitle } from './titles';
import { ascentOf, wayOf } from './track/measure';
import { timedSegments } from './track/outings';
import { isRealTime, type Segment } from './track/points';
import { sketchOf } from './track/sketch';
import { utcOffsetOf } from './utcOffset';

/** What a file says outright. Whatever it leaves out is worked out from the track. */
export interface Stated {
  title?: string;
  sport?: string;
  startedAt?: Instant;
  endedAt?: Instant;
  utcOffsetMin?: number;
  /** Without the pauses. */
  seconds?: number;
  distanceM?: number;
  ascentM?: number;
}

/** Undefined if neither the totals nor the track tell when it was. */
export function toActivity(
  segments: Segment[],
  stated: Stated = {},
): Activity | undefined {
  const timed = timedSegments(segments);
  const startedAt = isRealTime(stated.startedAt)
    ? stated.startedAt
    : timed[0]?.startedAt;
  const seconds = Math.round(
    positive(stated.seconds) ??
      sumBy(timed, segment => segment.endedAt - segment.startedAt) / 1000,
  );
  if (startedAt === undefined || seconds === 0) {
    return undefined;
  }

  const { ascentM = NaN } = stated;
  const way = wayOf(segments);
  const distanceKm = positive(
    roundTo((positive(stated.distanceM) ?? way.lengthKm * 1000) / 1000, 3),
  );
  const endedAt = endOf(
    startedAt,
    seconds,
    stated.endedAt ?? timed.at(-1)?.endedAt,
  );
  return withinLimits({
    ...sportNamed(stated.sport, distanceKm && distanceKm / (seconds / 3600)),
    title: cleanTitle(stated.title),
    startedAt,
    utcOffsetMin: utcOffsetOf(stated.utcOffsetMin, way.points[0], startedAt),
    durationMin: Math.max(DURATION.min, Math.round(seconds / 60)),
    durationSec: seconds,
    distanceKm,
    elevationGainM: ascentM >= 0 ? Math.round(ascentM) : ascentOf(segments),
    recording: { startedAt, endedAt, ...sketchOf(way) },
  });
}

/** Undefined if the points lead nowhere. */
export function toRoute(
  segments: Segment[],
  title: string | undefined,
): Route | undefined {
  const distanceKm = positive(roundTo(wayOf(segments).lengthKm, 3));
  return distanceKm === undefined
    ? undefined
    : {
        title: cleanTitle(title),
        distanceKm,
        elevationGainM: ascentOf(segments),
      };
}

/** A stray time must not stretch the outing over all those that follow it. */
function endOf(startedAt: Instant, seconds: number, lastTime = 0): Instant {
  const withoutPauses = startedAt + seconds * 1000;
  const isLikely =
    lastTime > withoutPauses && lastTime < withoutPauses + millisecondsInDay;
  return isLikely ? Math.round(lastTime) : withoutPauses;
}

function withinLimits(activity: Activity): Activity {
  const { durationMin, distanceKm = 0, elevationGainM = 0 } = activity;
  if (
    durationMin > DURATION.max ||
    distanceKm > DISTANCE.max ||
    elevationGainM > ELEVATION_GAIN.max
  ) {
    throw new FileProblem(PROBLEMS.pastSessionLimits);
  }
  return activity;
}

/** Devices write zero for a total that they did not measure. */
function positive(total: number | undefined): number | undefined {
  return total !== undefined && total > 0 ? total : undefined;
}
