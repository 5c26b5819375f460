import type { ChatMessage } from '../../../domain/assistant/chat';
import type { Assessment } from '../../../domain/coach/assessment/assessment';
import {
  OPEN_STATES,
  openCycleOf,
  type Cycle,
} from '../../../domain/coach/plan/cycle';
import type { Workout } from '../../../domain/coach/workouts/workout';
import type { Session } from '../../../domain/logbook/session';
import type { HealthCheck } from '../../../domain/profile/healthCheck';
import type { Profile } from '../../../domain/profile/profile';
import type { Collection, Records } from '../../../domain/records/records';
import { readAll, readRecords, recordsOf } from '../records';

const SESSIONS_SENT = 10;
const MESSAGES_SENT = 12;

export interface Training {
  profile: Profile;
  healthCheck?: HealthCheck;
  assessment?: Assessment;
  cycle?: Cycle;
  workouts: Workout[];
  sessions: Session[];
  conversation: ChatMessage[];
}

export async function readTraining(
  profile: Profile,
  conversationId: string,
): Promise<Training> {
  const uid = profile.id;
  const [[healthCheck], [assessment], plan, sessions, latestMessages] =
    await Promise.all([
      readNewest(uid, 'healthChecks', 'createdAt', 1),
      readNewest(uid, 'assessments', 'takenAt', 1),
      readOpenCycle(uid),
      readNewest(uid, 'sessions', 'startedAt', SESSIONS_SENT),
      readAll<ChatMessage>(
        recordsOf(uid, 'chatMessages')
          .where('conversationId', '==', conversationId)
          .orderBy('createdAt', 'desc')
          .limit(MESSAGES_SENT),
      ),
    ]);
  const conversation = latestMessages.reverse();
  return { profile, healthCheck, assessment, ...plan, sessions, conversation };
}

export function readWorkouts(uid: string, cycle: Cycle): Promise<Workout[]> {
  return readRecords(uid, 'workouts', all =>
    all.where('cycleId', '==', cycle.id),
  );
}

async function readOpenCycle(
  uid: string,
): Promise<Pick<Training, 'cycle' | 'workouts'>> {
  const open = await readRecords(uid, 'cycles', all =>
    all.where('state', 'in', OPEN_STATES),
  );
  const cycle = openCycleOf(open);
  return { cycle, workouts: cycle ? await readWorkouts(uid, cycle) : [] };
}

function readNewest<Name extends Collection>(
  uid: string,
  collection: Name,
  timeField: keyof Records[Name] & string,
  count: number,
): Promise<Records[Name][]> {
  return readRecords(uid, collection, all =>
    all.orderBy(timeField, 'desc').limit(count),
  );
}
