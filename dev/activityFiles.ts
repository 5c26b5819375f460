import {
  FitBaseType,
  FitEncoder,
  getFitSportId,
  type FitEncoderField,
} from 'fit-file-parser';
import type { Point } from '../domain/activities/track/points';
import type { Instant } from '../domain/calendar/days';

// Made-up watch files for tests, benchmarks and demo data.

export interface Loop {
  startedAt: Instant;
  minutes?: number;
  count?: number;
}

/** A wavy loop of about 12 km in the Alps, over one summit. */
export function loopPoints({
  startedAt,
  minutes = 245,
  count = 120,
}: Loop): Point[] {
  return Array.from({ length: count }, (_, index) => {
    const share = index / (count - 1);
    const turn = share * 2 * Math.PI;
    const radius =
      0.0135 * (1 + 0.25 * Math.sin(2 * turn) + 0.12 * Math.sin(7 * turn));
    return {
      lat: 44.95 - radius * Math.cos(turn),
      lng: 6.35 - 1.6 * radius * Math.sin(turn),
      heightM: 1480 + 735 * Math.sin(turn / 2) ** 4 + 18 * Math.sin(9 * turn),
      time: startedAt + Math.round(share * minutes * 60) * 1000,
    };
  });
}

export function gpxText(
  segments: Point[][],
  { name = 'North Cirque', type = 'hiking' } = {},
): string {
  const tracks = segments.map(
    points => `<trkseg>${points.map(gpxPoint).join('')}\n  </trkseg>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Demo" xmlns="http://www.topografix.com/GPX/1/1">
 <trk>
  <name>${name}</name>
  <type>${type}</type>
  ${tracks.join('\n')}
 </trk>
</gpx>`;
}

function gpxPoint({ lat, lng, heightM, time }: Point): string {
  return `
   <trkpt lat="${lat.toFixed(7)}" lon="${lng.toFixed(7)}">
    ${heightM ? `<ele>${heightM.toFixed(1)}</ele>` : ''}
    ${time ? `<time>${new Date(time).toISOString()}</time>` : ''}
   </trkpt>`;
}

export function gpxFile(
  loop: Loop,
  heading?: { name?: string; type?: string },
): Buffer {
  return Buffer.from(gpxText([loopPoints(loop)], heading));
}

export function routeFile(): Buffer {
  return gpxFile({ startedAt: NaN });
}

/** What the watch itself counted. */
export interface DeviceTotals {
  sport?: string;
  seconds: number;
  distanceM: number;
  ascentM?: number;
}

export function tcxText(
  points: Point[],
  { sport = 'Running', seconds, distanceM }: DeviceTotals,
): string {
  const start = new Date(points[0]?.time ?? 0).toISOString();
  const track = points.map(
    ({ lat, lng, heightM, time }) => `
    <Trackpoint>
     <Time>${new Date(time).toISOString()}</Time>
     <Position><LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>${lng}</LongitudeDegrees></Position>
     <AltitudeMeters>${heightM}</AltitudeMeters>
    </Trackpoint>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2">
 <Activities><Activity Sport="${sport}">
  <Id>${start}</Id>
  <Lap StartTime="${start}">
   <TotalTimeSeconds>${seconds}</TotalTimeSeconds>
   <DistanceMeters>${distanceM}</DistanceMeters>
   <Track>${track.join('')}</Track>
  </Lap>
 </Activity></Activities>
</TrainingCenterDatabase>`;
}

const MESSAGES = {
  fileId: 0,
  session: 18,
  record: 20,
  event: 21,
  activity: 34,
};
const FILE_TYPES = { settings: 2, activity: 4, course: 6 };
const TIMESTAMP = 253;
const STOP_ALL = 4;

export interface FitContents {
  kind?: keyof typeof FILE_TYPES;
  points?: Point[];
  sessions?: (DeviceTotals & { startedAt: Instant })[];
  /** Strava's app writes the totals before the track, and watches after it. */
  hasTotalsFirst?: boolean;
  stoppedAt?: Instant;
  utcOffsetMin?: number;
}

export function fitFile(contents: FitContents): Uint8Array {
  const {
    kind = 'activity',
    points = [],
    sessions = [],
    hasTotalsFirst,
    stoppedAt,
    utcOffsetMin,
  } = contents;
  const fit = new FitEncoder().writeMessage(MESSAGES.fileId, [
    choice(0, FILE_TYPES[kind]),
  ]);

  function writeTotals(): void {
    for (const {
      sport = 'running',
      startedAt,
      seconds,
      distanceM,
      ascentM,
    } of sessions) {
      fit.writeMessage(MESSAGES.session, [
        moment(2, startedAt),
        choice(5, getFitSportId(sport) ?? 0),
        whole(8, seconds * 1000),
        whole(9, distanceM * 100),
        {
          number: 22,
          size: 2,
          baseType: FitBaseType.Uint16,
          value: ascentM ?? 0xffff,
        },
      ]);
      if (utcOffsetMin) {
        fit.writeMessage(MESSAGES.activity, [
          moment(TIMESTAMP, startedAt),
          moment(5, startedAt + utcOffsetMin * 60_000),
        ]);
      }
    }
  }

  function writeTrack(): void {
    for (const { lat, lng, heightM, time } of points) {
      fit.writeMessage(MESSAGES.record, [
        moment(TIMESTAMP, time),
        angle(0, lat),
        angle(1, lng),
        whole(78, (heightM + 500) * 5),
      ]);
      if (time === stoppedAt) {
        fit.writeMessage(MESSAGES.event, [
          moment(TIMESTAMP, time),
          choice(0, 0),
          choice(1, STOP_ALL),
        ]);
      }
    }
  }

  (hasTotalsFirst
    ? [writeTotals, writeTrack]
    : [writeTrack, writeTotals]
  ).forEach(write => write());
  return fit.close();
}

function choice(number: number, value: number): FitEncoderField {
  return { number, size: 1, baseType: FitBaseType.Enum, value };
}

function whole(number: number, value: number): FitEncoderField {
  return {
    number,
    size: 4,
    baseType: FitBaseType.Uint32,
    value: Math.round(value),
  };
}

function moment(number: number, time: Instant): FitEncoderField {
  return whole(number, FitEncoder.toFitTimestamp(new Date(time)));
}

function angle(number: number, degrees: number): FitEncoderField {
  return {
    ...whole(number, (degrees / 180) * 2 ** 31),
    baseType: FitBaseType.Sint32,
  };
}
