import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { dayOf } from '../../../domain/calendar/days';
import { openCycleOf } from '../../../domain/coach/plan/cycle';
import { readPlan } from '../../../domain/coach/plan/plan';
import { conditionOf } from '../../../domain/profile/condition';
import { latestHealthCheck } from '../../../domain/profile/healthCheck';
import {
  COLLECTIONS,
  type Collection,
  type Records,
} from '../../../domain/records/records';
import { profileOf, recordIn } from '../records';

export interface Held {
  id: string;
  deleted?: boolean;
  photoIds?: string[];
}

/** Firestore lists the collections, so one that is added later can't be missed. */
export async function readEveryCollection(
  uid: string,
): Promise<{ profile?: Held; collections: Record<string, Held[]> }> {
  const [profile, references] = await Promise.all([
    profileOf(uid).get(),
    profileOf(uid).listCollections(),
  ]);
  const stored = new Map<string, DocumentSnapshot[]>();
  await Promise.all(
    references.map(async each => stored.set(each.id, (await each.get()).docs)),
  );

  const collections = Object.fromEntries(
    [...stored].map(([name, docs]) => [
      name,
      docs.map(doc => toHeld(name, doc)),
    ]),
  );
  const planned = plannedWorkouts(profile, stored);
  const others = (collections.workouts ?? []).filter(
    ({ id }) => !planned.some(workout => workout.id === id),
  );
  return {
    profile: profile.exists ? toHeld('profile', profile) : undefined,
    collections: { ...collections, workouts: [...others, ...planned] },
  };
}

/** A record comes in today's format, without what only sync needs. */
function toHeld(name: string, doc: DocumentSnapshot): Held {
  const collection = COLLECTIONS.find(each => each === name);
  if (!collection) {
    return { ...doc.data(), id: doc.id };
  }
  const times = {
    updatedAt: doc.get('updatedAt'),
    syncedAt: doc.get('syncedAt'),
  };
  return {
    ...(recordIn(collection, doc) ?? { id: doc.id, deleted: true }),
    ...times,
  };
}

/** None is stored, so the open cycle's are worked out as they stand today. */
function plannedWorkouts(
  profile: DocumentSnapshot,
  stored: Map<string, DocumentSnapshot[]>,
): Held[] {
  function all<Name extends Collection>(collection: Name): Records[Name][] {
    return (stored.get(collection) ?? []).flatMap(
      doc => recordIn(collection, doc) ?? [],
    );
  }

  const cycle = openCycleOf(all('cycles'));
  if (!cycle) {
    return [];
  }
  const today = dayOf(Date.now());
  const condition = conditionOf(
    recordIn('profile', profile),
    latestHealthCheck(all('healthChecks')),
    today,
  );
  const history = { workouts: all('workouts'), sessions: all('sessions') };
  return readPlan(cycle, history, condition, today).workouts.filter(
    ({ state }) => state === 'planned',
  );
}
