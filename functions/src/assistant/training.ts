import { millisecondsInDay } from 'date-fns/constants';
import type { Query } from 'firebase-admin/firestore';
import { intensityEditOf } from '../../../domain/assistant/chat';
import { calendarIn, withOffsetsIn } from '../../../domain/assistant/timeZone';
import {
  addDays,
  startOfDay,
  type Day,
  type Instant,
} from '../../../domain/calendar/days';
import type { Assessment } from '../../../domain/coach/assessment/assessment';
import { latestAssessment } from '../../../domain/coach/assessment/history';
import {
  OPEN_STATES,
  openCycleOf,
  type Cycle,
} from '../../../domain/coach/plan/cycle';
import { readPlan, type Plan } from '../../../domain/coach/plan/plan';
import type { Session } from '../../../domain/logbook/session';
import { conditionOf } from '../../../domain/profile/condition';
import type { HealthCheck } from '../../../domain/profile/healthCheck';
import type { Profile } from '../../../domain/profile/profile';
import { fromDocument } from '../../../domain/records/documents';
import { readRecords, recordIn, recordsOf } from '../records';

const SESSIONS_SENT = 10;

/** A plan rests on the 30 days before it. The rest allows for time zones. */
const DAYS_AROUND_CYCLE = 32;

/** The member who is asking, and the calendar that their phone goes by. */
export interface Asker {
  profile: Profile;
  healthCheck?: HealthCheck;
  timeZone: string;
  today: Day;
}

export interface Training {
  assessment?: Assessment;
  plan?: Plan;
  intensityEdit?: Instant;
  /** The latest ones, newest first. */
  sessions: Session[];
}

export async function readAsker(
  profile: Profile,
  timeZone: string,
): Promise<Asker> {
  const [healthCheck] = await readRecords(profile.id, 'healthChecks', all =>
    all.orderBy('createdAt', 'desc').limit(1),
  );
  const today = calendarIn(timeZone)(Date.now());
  return { profile, healthCheck, timeZone, today };
}

export async function readTraining(asker: Asker): Promise<Training> {
  const [assessments, openPlan, sessions] = await Promise.all([
    readRecords(asker.profile.id, 'assessments'),
    readOpenPlan(asker),
    readSessions(asker, all =>
      all.orderBy('startedAt', 'desc').limit(SESSIONS_SENT),
    ),
  ]);
  return { assessment: latestAssessment(assessments), ...openPlan, sessions };
}

export async function readSessions(
  { profile, timeZone }: Asker,
  narrow: (all: Query) => Query,
): Promise<Session[]> {
  return withOffsetsIn(
    timeZone,
    await readRecords(profile.id, 'sessions', narrow),
  );
}

/** The plan as the member's phone shows it, and the sessions that it rests on. */
export async function readCycle(
  asker: Asker,
  cycle: Cycle,
): Promise<{ plan: Plan; sessions: Session[] }> {
  const { profile, healthCheck, today } = asker;
  const from = startOfDay(addDays(cycle.startDate, -DAYS_AROUND_CYCLE));
  const until =
    (cycle.endedAt ?? Infinity) + DAYS_AROUND_CYCLE * millisecondsInDay;
  const [workouts, sessions] = await Promise.all([
    readRecords(profile.id, 'workouts', all =>
      all.where('cycleId', '==', cycle.id),
    ),
    readSessions(asker, all =>
      all.where('startedAt', '>=', from).where('startedAt', '<', until),
    ),
  ]);
  const condition = conditionOf(profile, healthCheck, today);
  return {
    plan: readPlan(cycle, { workouts, sessions }, condition, today),
    sessions,
  };
}

async function readOpenPlan(
  asker: Asker,
): Promise<Pick<Training, 'plan' | 'intensityEdit'>> {
  const { docs } = await recordsOf(asker.profile.id, 'cycles')
    .where('state', 'in', OPEN_STATES)
    .get();
  const cycle = openCycleOf(docs.flatMap(doc => recordIn('cycles', doc) ?? []));
  const stored = docs.find(doc => doc.id === cycle?.id)?.data();
  if (!cycle || !stored) {
    return {};
  }
  const { plan } = await readCycle(asker, cycle);
  return {
    plan,
    intensityEdit: intensityEditOf(fromDocument('cycles', cycle.id, stored)),
  };
}
