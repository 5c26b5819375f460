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

export function gpxFormat(): XmlFormat {
  const tracks: GpxSegment[] = [];
  const routes: GpxSegment[] = [];
  const ofFile: Stated = {};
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
      }
    },

    contents: () => contentsOf(tracks, routes),
  };
}

function contentsOf(tracks: GpxSegment[], routes: GpxSegment[]): FileContents {
  const activities = outingsIn(tracks).flatMap(
    outing => toActivity(outing, outing[0]?.stated) ?? [],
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
