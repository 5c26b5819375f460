import type { FileContents } from '../activity';
import { checkPointCount } from '../problems';
import { toActivity, toRoute, type Stated } from '../summary';
import { outingsIn } from '../track/outings';
import { pointAt, type Segment } from '../track/points';
import {
  readDecimal,
  readTime,
  readUtcOffset,
  type XmlFormat,
} from './xmlValues';

interface GpxSegment extends Segment {
  /** Shared by the segments of one track. */
  stated: Stated;
}

/** What Garmin's handheld receivers counted over a whole track. */
const GARMIN_TOTALS = new Map<string, 'seconds' | 'distanceM' | 'ascentM'>([
  ['TimerTime', 'seconds'],
  ['Distance', 'distanceM'],
  ['Ascent', 'ascentM'],
]);

export function gpxFormat(): XmlFormat {
  const tracks: GpxSegment[] = [];
  const routes: GpxSegment[] = [];
  const ofFile: Stated = {};
  const totals: Stated = {};
  let stated: Stated = {};
  let points: Segment['points'] = [];
  let point = pointAt();
  let pointCount = 0;

  return {
    open(name, attributes) {
      if (name === 'trkpt' || name === 'rtept') {
        const { lat, lon } = attributes();
        point = pointAt(readDecimal(lat), readDecimal(lon));
        points.push(point);
        pointCount += 1;
        checkPointCount(pointCount);
      } else if (name === 'trk') {
        stated = { ...ofFile };
      } else if (name === 'trkseg') {
        points = [];
        tracks.push({ points, stated });
      } else if (name === 'rte') {
        stated = { ...ofFile };
        points = [];
        routes.push({ points, stated });
      }
    },

    close(name, parent, text) {
      if (name === 'ele' && (parent === 'trkpt' || parent === 'rtept')) {
        point.heightM = readDecimal(text);
      } else if (name === 'time' && parent === 'trkpt') {
        point.time = readTime(text);
        if (points.length === 1) {
          stated.utcOffsetMin ??= readUtcOffset(text);
        }
      } else if (name === 'name' && (parent === 'trk' || parent === 'rte')) {
        stated.title = text;
      } else if (
        name === 'name' &&
        (parent === 'metadata' || parent === 'gpx')
      ) {
        ofFile.title = text;
      } else if (name === 'type' && parent === 'trk') {
        stated.sport = text;
      } else if (parent === 'TrackStatsExtension') {
        const total = GARMIN_TOTALS.get(name);
        if (total) {
          totals[total] = readDecimal(text);
        }
      }
    },

    contents: () => contentsOf(tracks, routes, totals),
  };
}

function contentsOf(
  tracks: GpxSegment[],
  routes: GpxSegment[],
  totals: Stated,
): FileContents {
  const sports = new Set(tracks.map(({ stated }) => stated.sport));
  const outings = [...sports].flatMap(sport =>
    outingsIn(tracks.filter(({ stated }) => stated.sport === sport)),
  );
  const isOneWholeTrack =
    outings.length === 1 && tracks[0]?.stated === tracks.at(-1)?.stated;
  const activities = outings.flatMap(
    outing =>
      toActivity(outing, {
        ...outing[0]?.stated,
        ...(isOneWholeTrack && totals),
      }) ?? [],
  );
  if (activities.length > 0) {
    return { activities };
  }
  // Planners often write one line twice, as a track and as a coarser route.
  const route =
    toRoute(tracks, tracks[0]?.stated.title) ??
    toRoute(routes, routes[0]?.stated.title);
  return { activities, route };
}
