import type { FileContents } from '../activity';
import { checkPointCount } from '../problems';
import { toActivity, toRoute, type Stated } from '../summary';
import { pointAt, type Segment } from '../track/points';
import {
  readDecimal,
  readTime,
  readUtcOffset,
  type XmlFormat,
} from './xmlValues';

export function tcxFormat(): XmlFormat {
  const contents: FileContents = { activities: [] };
  let stated: Stated = {};
  let segments: Segment[] = [];
  let point = pointAt();
  let pointCount = 0;
  // A lap's first track carries on from the lap before. Another follows a pause.
  let isAfterPause = true;

  return {
    open(name, attributes) {
      if (name === 'Trackpoint') {
        point = pointAt();
        segments.at(-1)?.points.push(point);
        pointCount += 1;
        checkPointCount(pointCount);
      } else if (name === 'Activity' || name === 'Course') {
        stated = { sport: attributes().Sport };
        segments = [];
        isAfterPause = true;
      } else if (name === 'Lap') {
        const { StartTime = '' } = attributes();
        stated.startedAt ??= readTime(StartTime);
        stated.utcOffsetMin ??= readUtcOffset(StartTime);
        isAfterPause = segments.length === 0;
      } else if (name === 'Track') {
        if (isAfterPause) {
          segments.push({ points: [] });
        }
        isAfterPause = true;
      }
    },

    close(name, parent, text) {
      if (name === 'Time' && parent === 'Trackpoint') {
        point.time = readTime(text);
      } else if (name === 'LatitudeDegrees') {
        point.lat = readDecimal(text);
      } else if (name === 'LongitudeDegrees') {
        point.lng = readDecimal(text);
      } else if (name === 'AltitudeMeters') {
        point.heightM = readDecimal(text);
      } else if (name === 'Track') {
        // Positions outside a track, such as a course's signposts, are let go.
        point = pointAt();
      } else if (name === 'TotalTimeSeconds' && parent === 'Lap') {
        stated.seconds = (stated.seconds ?? 0) + readDecimal(text);
      } else if (name === 'DistanceMeters' && parent === 'Lap') {
        stated.distanceM = (stated.distanceM ?? 0) + readDecimal(text);
      } else if (
        (name === 'Notes' && parent === 'Activity') ||
        (name === 'Name' && parent === 'Course')
      ) {
        stated.title = text;
      } else if (name === 'Activity') {
        contents.activities = contents.activities.concat(
          toActivity(segments, stated) ?? [],
        );
      } else if (name === 'Course') {
        contents.route ??= toRoute(segments, stated.title);
      }
    },

    contents: () => contents,
  };
}
