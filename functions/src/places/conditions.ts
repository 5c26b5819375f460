import { isDeepStrictEqual } from 'node:util';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { addDays, dayOf, daysBetween } from '../../../domain/calendar/days';
import { sortBy } from '../../../domain/lists';
import {
  ASPECTS,
  CURRENT_FOR_DAYS,
  isCurrent,
  sumUpVisits,
  type Conditions,
  type Visit,
} from '../../../domain/places/conditions';
import { db } from '../firebase';
import { recordIn } from '../records';
import { places } from './documents';
import { recount } from './recount';

const MOST_VISITS_READ = 200;

export const sumUpConditions = onDocumentWritten(
  { document: 'users/{uid}/visits/{placeId}', retry: true },
  ({ params }) => updateConditions(params.placeId),
);

/** No screen shows an old condition, so it should not stay public either. */
export const expireConditions = onSchedule(
  { schedule: 'every day 12:00', timeZone: 'UTC', timeoutSeconds: 540 },
  async () => {
    const oldest = addDays(dayOf(Date.now()), -CURRENT_FOR_DAYS);
    for (const aspect of ASPECTS) {
      const { docs } = await places
        .where(`conditions.${aspect}.day`, '<', oldest)
        .select()
        .get();
      for (const { id } of docs) {
        await updateConditions(id);
      }
    }
  },
);

function updateConditions(placeId: string): Promise<void> {
  return recount(placeId, conditionsAt, (place, conditions) =>
    isDeepStrictEqual(place.conditions ?? {}, conditions)
      ? place
      : { ...place, conditions },
  );
}

/** A withdrawn visit is a marker without a placeId, so it is not found. */
async function conditionsAt(placeId: string): Promise<Conditions> {
  const today = dayOf(Date.now());
  const { docs } = await db
    .collectionGroup('visits')
    .where('placeId', '==', placeId)
    .where('day', '>=', addDays(today, -CURRENT_FOR_DAYS))
    .where('day', '<=', addDays(today, 1))
    .orderBy('day', 'desc')
    .limit(MOST_VISITS_READ)
    .get();

  // A phone whose clock runs ahead dates a visit after the day that it was sent.
  const possible = docs.filter(doc =>
    isCurrent(doc.get('day'), dayOf(doc.updateTime.toMillis())),
  );
  const lastSentFirst: Visit[] = sortBy(
    possible,
    doc => -doc.updateTime.toMillis(),
  ).flatMap(doc => recordIn('visits', doc) ?? []);
  return sumUpVisits(
    sortBy(lastSentFirst, visit => daysBetween(visit.day, today)),
  );
}
