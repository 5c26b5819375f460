import { createHash } from 'node:crypto';
import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import {
  areTooClose,
  DUPLICATE_WITHIN_M,
  nameKey,
} from '../../../domain/places/duplicates';
import type { Place, Position } from '../../../domain/places/place';
import { db } from '../firebase';

interface Namesake extends Position {
  id: string;
}

export class DuplicateError extends Error {
  readonly twinId: string;

  constructor({ kind }: Place, twinId: string) {
    super(
      `This is a duplicate: there is already a ${kind} with this name within ${DUPLICATE_WITHIN_M} m.`,
    );
    this.twinId = twinId;
  }
}

export const placeNames = db.collection('placeNames');

const LISTED_FIELDS = ['kind', 'name', 'lat', 'lng'] as const;

/**
 * Refuses a duplicate. One document lists the places that share a kind and a
 * name, so of two simultaneous duplicates one waits for the other, and no
 * unrelated place waits at all. It gives back its writes, to be made once the
 * transaction has done all its reads.
 */
export async function checkNamesakes(
  transaction: Transaction,
  before: Place | undefined,
  after: Place | undefined,
): Promise<() => void> {
  if (LISTED_FIELDS.every(field => before?.[field] === after?.[field])) {
    return () => {};
  }
  if (after) {
    await refuseDuplicate(transaction, after);
  }
  const isEmptied = await leavesListEmpty(transaction, before, after);
  return () => {
    if (before && isEmptied) {
      transaction.delete(listOf(before));
    } else if (before) {
      const places = FieldValue.arrayRemove(asNamesake(before));
      transaction.set(listOf(before), { places }, { merge: true });
    }
    if (after) {
      const places = FieldValue.arrayUnion(asNamesake(after));
      transaction.set(listOf(after), { places }, { merge: true });
    }
  };
}

async function refuseDuplicate(
  transaction: Transaction,
  place: Place,
): Promise<void> {
  const namesakes = namesakesIn(await transaction.get(listOf(place)));
  const twin = namesakes.find(
    other => other.id !== place.id && areTooClose(other, place),
  );
  if (twin) {
    throw new DuplicateError(place, twin.id);
  }
}

async function leavesListEmpty(
  transaction: Transaction,
  before: Place | undefined,
  after: Place | undefined,
): Promise<boolean> {
  if (!before || (after && nameKey(after) === nameKey(before))) {
    return false;
  }
  const namesakes = namesakesIn(await transaction.get(listOf(before)));
  return namesakes.every(({ id }) => id === before.id);
}

export function namesakesIn(list: DocumentSnapshot): Namesake[] {
  return list.get('places') ?? [];
}

export function listOf(place: Place): DocumentReference {
  // Folding can make a name longer than a document's id may be.
  const id = createHash('sha256').update(nameKey(place)).digest('hex');
  return placeNames.doc(id);
}

export function asNamesake({ id, lat, lng }: Place): Namesake {
  return { id, lat, lng };
}
