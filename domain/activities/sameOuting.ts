import { millisecondsInDay } from 'date-fns/constants';
import { utcOffsetAt } from '../logbook/localTime';
import { endOf, type Session } from '../logbook/session';
import type { Activity } from './activity';
import type { Span } from './track/outings';

const ID_PREFIX = 'file-';

/** Of the shorter of two sessions. Less is one that ran a little into the next. */
const LEAST_OVERLAP = 0.25;

/** The id comes from the start, so one file makes one record on any phone. */
export function sessionFrom(activity: Activity): Session {
  return {
    ...activity,
    id: `${ID_PREFIX}${Math.floor(activity.startedAt / 1000)}`,
    utcOffsetMin: activity.utcOffsetMin ?? utcOffsetAt(activity.startedAt),
    notes: '',
    photoIds: [],
  };
}

export function wasImported({ id }: Session): boolean {
  return id.startsWith(ID_PREFIX);
}

/** Adds what only the file knows. All that the member entered stays. */
export function completedWith(session: Session, activity: Activity): Session {
  const isAsLong = session.durationMin === activity.durationMin;
  return {
    ...session,
    title: session.title ?? (session.workoutTitle ? undefined : activity.title),
    durationSec:
      session.durationSec ?? (isAsLong ? activity.durationSec : undefined),
    distanceKm: session.distanceKm ?? activity.distanceKm,
    elevationGainM: session.elevationGainM ?? activity.elevationGainM,
    recording: activity.recording,
  };
}

/** Finds the sessions that took place at the same time as another, without going through all. */
export interface Timeline {
  add(session: Session): void;
  during(session: Session): Session[];
}

export function timelineOf(sessions: readonly Session[]): Timeline {
  const byDay = new Map<number, Session[]>();

  function add(session: Session): void {
    for (const day of daysOf(spanOf(session))) {
      byDay.set(day, [...(byDay.get(day) ?? []), session]);
    }
  }

  sessions.forEach(add);
  return {
    add,
    during(session) {
      const near = daysOf(spanOf(session)).flatMap(day => byDay.get(day) ?? []);
      return [...new Set(near)].filter(other =>
        overlap(spanOf(session), spanOf(other)),
      );
    },
  };
}

function spanOf(session: Session): Span {
  return (
    session.recording ?? {
      startedAt: session.startedAt,
      endedAt: endOf(session),
    }
  );
}

function daysOf({ startedAt, endedAt }: Span): number[] {
  const first = Math.floor(startedAt / millisecondsInDay);
  const last = Math.floor(endedAt / millisecondsInDay);
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export function overlap(one: Span, other: Span): boolean {
  const shared =
    Math.min(one.endedAt, other.endedAt) -
    Math.max(one.startedAt, other.startedAt);
  const shorter = Math.min(
    one.endedAt - one.startedAt,
    other.endedAt - other.startedAt,
  );
  return shared > shorter * LEAST_OVERLAP;
}
