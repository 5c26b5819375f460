import { addMinutes } from 'date-fns/addMinutes';
import { readActivities } from '../../domain/activities/readActivities';
import { completedWith } from '../../domain/activities/sameOuting';
import {
  addDays,
  dayOf,
  DAYS_IN_WEEK,
  mondayOf,
  startOfDay,
  type Day,
} from '../../domain/calendar/days';
import { newestFirst, type Session } from '../../domain/logbook/session';
import { roundTo } from '../../domain/units/quantities';
import type { Account } from '../../src/stores/account';
import { gpxFile } from '../activityFiles';
import { seededRandom } from '../random';
import type { CoreStandIns } from '../standIns/core';

const WEEKS_OF_HISTORY = 18;
const WEEK_OFF = 5;

interface Outing extends Omit<Session, 'id' | 'startedAt' | 'photoIds'> {
  /** Days after Monday. */
  day: number;
  hour: number;
}

const RUN: Outing = {
  type: 'run',
  day: 2,
  hour: 18,
  durationMin: 50,
  distanceKm: 7.4,
  elevationGainM: 210,
  rpe: 5,
  notes: 'Demo entry. Forest loop at a talking pace.',
};
const CLIMB: Outing = {
  type: 'climb',
  day: 5,
  hour: 10,
  durationMin: 150,
  hardestGrade: '6a+',
  rpe: 7,
  notes: 'Demo entry. Six pitches on warm limestone, and one fall at the crux.',
};
const HIKE: Outing = {
  type: 'hike',
  day: 6,
  hour: 8.5,
  durationMin: 215,
  distanceKm: 11.5,
  elevationGainM: 840,
  rpe: 6,
  notes: 'Demo entry. Up through the larches to the col. Windy on top.',
};
const BIVOUAC: Outing = {
  type: 'bivouac',
  day: 5,
  hour: 15,
  durationMin: 320,
  distanceKm: 14,
  elevationGainM: 1250,
  rpe: 7,
  notes: 'Demo entry. Clear night, and frost on the bag at sunrise.',
};
const WEEKS_IN_TURN = [
  [RUN, HIKE],
  [RUN, CLIMB],
  [RUN, BIVOUAC],
  [CLIMB, HIKE],
];

/** Two outings a week up to yesterday, newest week first, with one week off. */
export function demoSessions(today: Day, weeks: number): Session[] {
  const random = seededRandom(20_270_107);
  const sessions: Session[] = [];
  for (let ago = 0; ago < weeks; ago += 1) {
    const monday = addDays(mondayOf(today), -ago * DAYS_IN_WEEK);
    const outings = WEEKS_IN_TURN[ago % WEEKS_IN_TURN.length] ?? [];
    for (const outing of ago === WEEK_OFF ? [] : outings) {
      sessions.push(toSession(outing, monday, 0.8 + random() * 0.4));
    }
  }
  return sessions.filter(session => session.startedAt < startOfDay(today));
}

function toSession(outing: Outing, monday: Day, size: number): Session {
  const { day, hour, durationMin, distanceKm, elevationGainM, ...rest } =
    outing;
  const date = addDays(monday, day);
  return {
    ...rest,
    id: `demo-${date}`,
    startedAt: addMinutes(startOfDay(date), hour * 60).getTime(),
    durationMin: Math.round(durationMin * size),
    distanceKm: distanceKm && roundTo(distanceKm * size, 1),
    elevationGainM: elevationGainM && Math.round(elevationGainM * size),
    photoIds: [],
  };
}

/** Logs four months of outings, each on its own day, so that badges get their dates. */
export function logMonthsOfHistory(
  account: Account,
  phone: CoreStandIns,
): void {
  const now = phone.now();
  const sessions = demoSessions(dayOf(now), WEEKS_OF_HISTORY);
  const lastHike = sessions.find(({ type }) => type === 'hike');
  for (const session of newestFirst(sessions).reverse()) {
    phone.setClock(session.startedAt);
    account.records.save(
      'sessions',
      session === lastHike ? withTrack(session) : session,
    );
  }
  phone.setClock(now);
}

function withTrack(session: Session): Session {
  const file = gpxFile({
    startedAt: session.startedAt,
    minutes: session.durationMin,
  });
  return readActivities('demo.gpx', file).reduce(completedWith, session);
}
