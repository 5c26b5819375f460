import { FieldPath } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/v2/https';
import { number, object, string } from 'yup';
import { idSchema } from '../../../domain/ids';
import type { Report } from '../../../domain/places/moderation';
import type { StoredPlace } from '../../../domain/places/place';
import {
  QUEUE_LISTS,
  type QueuedPlace,
  type QueuePage,
  type Reporter,
} from '../../../domain/places/queue';
import { db } from '../firebase';
import { readInput, requireModerator } from '../requests';
import { nameToShow } from './authors';
import { privatePlaces, readPlaces, splitPlace } from './documents';
import { openReportsOn } from './reports';

const PAGE_SIZE = 20;

const pageSchema = object({
  list: string().oneOf(QUEUE_LISTS).required(),
  after: object({
    reportCount: number().required(),
    updatedAt: number().required(),
    id: idSchema(),
  })
    .nullable()
    .default(null),
});

/** The most reported first, then the most recently changed. */
export const listQueue = onCall(async (request): Promise<QueuePage> => {
  const { uid } = await requireModerator(request);
  const { list, after } = readInput(request, pageSchema);
  const sorted = privatePlaces
    .where('queueList', '==', list)
    .orderBy('place.reportCount', 'desc')
    .orderBy('place.updatedAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc');
  const rest = after
    ? sorted.startAfter(after.reportCount, after.updatedAt, after.id)
    : sorted;
  const { docs } = await rest.limit(PAGE_SIZE).get();

  const found = await readPlaces(
    db,
    docs.map(({ id }) => id),
  );
  const places = await Promise.all(
    found.filter(place => place !== undefined).map(place => toCard(place, uid)),
  );
  const last = docs[PAGE_SIZE - 1];
  if (!last) {
    return { places };
  }
  const { reportCount, updatedAt } = last.get('place');
  return { places, next: { reportCount, updatedAt, id: last.id } };
});

/** An author never learns who reported, not even one who is a moderator. */
async function toCard(
  place: StoredPlace,
  moderatorId: string,
): Promise<QueuedPlace> {
  const open = await openReportsOn(place.id);
  const reports = open.map(async ({ reason, ...report }) => {
    const reporter =
      place.authorId !== moderatorId && (await reporterOf(report));
    return reporter ? { reason, reporter } : { reason };
  });
  return {
    ...splitPlace(place).shown,
    reports: await Promise.all(reports),
    decisionCount: place.decisionCount ?? 0,
  };
}

async function reporterOf({
  reporterId,
  formerReporterId,
}: Omit<Report, 'reason'>): Promise<Reporter | undefined> {
  if (reporterId) {
    return { id: reporterId, name: await nameToShow(reporterId) };
  }
  return formerReporterId ? { id: formerReporterId } : undefined;
}
