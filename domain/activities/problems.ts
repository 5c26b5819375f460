import { formatNumber } from '../units/format';

/** Nearly three days at one point a second. */
export const MAX_TRACK_POINTS = 250_000;
/** Garmin's export has ten files of sleep and steps for each activity. */
export const MAX_ARCHIVE_FILES = 100_000;
export const MAX_FIT_MB = 25;
export const MAX_XML_MB = 250;

const BYTES_IN_MB = 1_000_000;

/** Why a file gives no session. */
export const PROBLEMS = {
  unknownKind: 'This is not a GPX, TCX or FIT file.',
  damaged: 'This file is damaged or cut short. Export it again.',
  noBytes: 'This file is empty, or could not be copied. The phone may be full.',
  empty: 'This file holds no activity.',
  noDistance: 'This file has no route or distance.',
  route:
    'This is a route with no times, not an outing. It can set your objective’s distance and ascent.',
  tooManyPoints: `This file has more than ${formatNumber(MAX_TRACK_POINTS)} points. Split it into days.`,
  pastSessionLimits:
    'This is more than a session holds: 10 days, 1,000 km and 40,000 m of ascent.',
  locked: 'This file is locked with a password. Unpack it first.',
  tooDeep: 'This archive lies too deep inside others. Unpack it first.',
  tooManyFiles: `This archive has more than ${formatNumber(MAX_ARCHIVE_FILES)} files. Unpack it, and import it in parts.`,
  emptyArchive: 'This archive holds no GPX, TCX or FIT file.',
  future: 'This is dated in the future. Check your phone’s date.',
  deleted: 'You deleted this session. To bring it back, import its file alone.',
};

/** Its message was written for the member. */
export class FileProblem extends Error {}

export function checkSize(bytes: number, limitMb: number): void {
  if (bytes > limitMb * BYTES_IN_MB) {
    throw new FileProblem(
      `This file is larger than ${limitMb} MB. Split it into days.`,
    );
  }
}

export function checkPointCount(count: number): void {
  if (count > MAX_TRACK_POINTS) {
    throw new FileProblem(PROBLEMS.tooManyPoints);
  }
}
