import { millisecondsInMinute } from 'date-fns/constants';
import type { ParsedFit } from 'fit-file-parser';
import type { Activity, FileContents, FormatReader } from '../activity';
import { joinPieces } from '../files/source';
import { checkPointCount, checkSize, MAX_FIT_MB } from '../problems';
import { toActivity, toRoute } from '../summary';
import type { Segment } from '../track/points';
import { decodeFit, type FitMessages } from './fitMessages';

type FitSession = NonNullable<ParsedFit['sessions']>[number];

/** These sports say little, and their sub-sport names what was done. */
const VAGUE_SPORTS = ['generic', 'training', 'fitness_equipment'];

/** A file's checksum is at its end, so the pieces are gathered first. */
export function fitReader(): FormatReader {
  const pieces: Uint8Array[] = [];
  let size = 0;
  return {
    write(piece) {
      size += piece.length;
      checkSize(size, MAX_FIT_MB);
      pieces.push(piece);
    },
    *end() {
      const decoded = yield* decodeFit(joinPieces(pieces).buffer);
      const parts = decoded.map(contentsOf);
      return {
        activities: parts.flatMap(part => part.activities),
        route: parts[0]?.route,
      };
    },
  };
}

function contentsOf(fit: FitMessages): FileContents {
  checkPointCount(fit.records?.length ?? 0);
  const segments = segmentsOf(fit);
  if (fit.file_ids?.[0]?.type === 'course') {
    return { activities: [], route: toRoute(segments, fit.course?.name) };
  }
  // A watch whose battery died has written no totals.
  const sessions = fit.sessions?.length
    ? fit.sessions
    : [{ sport: fit.sports?.[0]?.sport }];
  return {
    activities: sessions
      .filter(session => session.sport !== 'transition')
      .flatMap(
        session => activityOf(session, segments, utcOffsetOf(fit)) ?? [],
      ),
  };
}

function activityOf(
  session: FitSession,
  all: Segment[],
  utcOffsetMin: number | undefined,
): Activity | undefined {
  const startedAt = session.start_time?.getTime();
  const elapsedSec = session.total_elapsed_time ?? session.total_timer_time;
  const endedAt =
    startedAt && elapsedSec ? startedAt + elapsedSec * 1000 : undefined;
  const segments = all.map(({ points }) => ({
    points: points.filter(
      ({ time }) => time >= (startedAt ?? 0) && time <= (endedAt ?? Infinity),
    ),
  }));
  return toActivity(segments, {
    sport: sportOf(session),
    startedAt,
    endedAt,
    utcOffsetMin,
    seconds: session.total_timer_time ?? elapsedSec,
    distanceM: session.total_distance,
    ascentM: session.total_ascent,
  });
}

/** The track, cut wherever the watch's timer was stopped. */
function segmentsOf({ records = [], events = [] }: FitMessages): Segment[] {
  const stops = events
    .filter(
      ({ event, event_type }) =>
        event === 'timer' && String(event_type).startsWith('stop'),
    )
    .flatMap(({ timestamp }) => timestamp?.getTime() ?? []);
  const segments: Segment[] = [...stops, Infinity].map(() => ({ points: [] }));
  let index = 0;
  for (const record of records) {
    const time = record.timestamp?.getTime() ?? NaN;
    while (time > (stops[index] ?? Infinity)) {
      index += 1;
    }
    segments[index]?.points.push({
      lat: record.position_lat ?? NaN,
      lng: record.position_long ?? NaN,
      heightM: record.enhanced_altitude ?? record.altitude ?? NaN,
      time,
    });
  }
  return segments;
}

function sportOf({
  sport = 'generic',
  sub_sport = 'generic',
}: FitSession): string {
  // A sport that is newer than the library comes as a number.
  if (typeof sport === 'number') {
    return 'training';
  }
  const isNamed = typeof sub_sport === 'string' && sub_sport !== 'generic';
  return VAGUE_SPORTS.includes(sport) && isNamed ? sub_sport : sport;
}

function utcOffsetOf({ activity }: FitMessages): number | undefined {
  const { timestamp, local_timestamp } = activity ?? {};
  return timestamp && local_timestamp
    ? Math.round(
        (local_timestamp.getTime() - timestamp.getTime()) /
          millisecondsInMinute,
      )
    : undefined;
}
