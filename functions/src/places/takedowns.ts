import { createHash } from 'node:crypto';
import {
  FieldValue,
  Filter,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import { nameKey } from '../../../domain/places/duplicates';
import { distanceKm } from '../../../domain/places/geometry';
import { isTakenDown, withHiding } from '../../../domain/places/moderation';
import type { Position, StoredPlace } from '../../../domain/places/place';
import { db } from '../firebase';
import { readAll } from '../records';

const SAME_SITE_KM = 0.2;

/** Where moderation hid a place. It outlives the place, unless that is restored. */
interface Takedown extends Position {
  /** The place's id. */
  id: string;
  nameHash: string;
  authorId?: string;
}

const takedowns = db.collection('takedowns');

export function takedownsOf(uid: string): Query {
  return takedowns.where('authorId', '==', uid);
}

export function noteTakedown(
  transaction: Transaction,
  place: StoredPlace,
): void {
  const { id, lat, lng, authorId } = place;
  transaction.set(takedowns.doc(id), {
    lat,
    lng,
    authorId,
    nameHash: nameHashOf(place),
  });
}

/** The note is of the place as it was hidden, so moving it afterwards frees nothing. */
export function updateTakedown(
  transaction: Transaction,
  before: StoredPlace | undefined,
  after: StoredPlace,
): void {
  const wasTakenDown = before !== undefined && isTakenDown(before);
  if (isTakenDown(after) && !wasTakenDown) {
    noteTakedown(transaction, after);
  } else if (wasTakenDown && !isTakenDown(after)) {
    transaction.delete(takedowns.doc(after.id));
  }
}

/** A place that comes to the site of a takedown, with its author or its name, waits for a moderator. */
export async function holdIfRepublished(
  before: StoredPlace | undefined,
  after: StoredPlace,
): Promise<StoredPlace> {
  const related = await readAll<Takedown>(
    takedowns.where(
      Filter.or(
        Filter.where('authorId', '==', after.authorId),
        Filter.where('nameHash', '==', nameHashOf(after)),
      ),
    ),
  );
  const isRepublished = related.some(
    takedown =>
      repeats(after, takedown) && !(before && repeats(before, takedown)),
  );
  return isRepublished ? withHiding(after, 'takedown', true) : after;
}

export async function anonymizeTakedownsOf(uid: string): Promise<void> {
  const { docs } = await takedownsOf(uid).select().get();
  await Promise.all(
    docs.map(({ ref }) => ref.update({ authorId: FieldValue.delete() })),
  );
}

function repeats(place: StoredPlace, takedown: Takedown): boolean {
  return (
    takedown.id !== place.id &&
    distanceKm(place, takedown) <= SAME_SITE_KM &&
    (takedown.authorId === place.authorId ||
      takedown.nameHash === nameHashOf(place))
  );
}

function nameHashOf(place: StoredPlace): string {
  return createHash('sha256').update(nameKey(place)).digest('hex');
}
