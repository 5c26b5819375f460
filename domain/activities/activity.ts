import type { Recording, Session } from '../logbook/session';

/** An outing as a file tells it: a session without all that only the member knows. */
export interface Activity extends Pick<
  Session,
  | 'type'
  | 'title'
  | 'sportName'
  | 'startedAt'
  | 'utcOffsetMin'
  | 'durationMin'
  | 'durationSec'
  | 'distanceKm'
  | 'elevationGainM'
> {
  recording: Recording;
}

/** A line with no times. It was planned or drawn, so it is no outing. */
export interface Route {
  title?: string;
  distanceKm: number;
  elevationGainM?: number;
}

export interface FileContents {
  activities: Activity[];
  route?: Route;
}

/** Takes a file's bytes piece by piece. Either call may throw. */
export interface FormatReader {
  write(piece: Uint8Array): void;
  /** It yields now and then, so that the caller can draw or stop. */
  end(): Generator<undefined, FileContents>;
}
