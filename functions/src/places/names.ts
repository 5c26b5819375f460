import { createHash } from 'node:crypto';
import {
  FieldValue,
  type DocumentReference,
  type Transaction,
} from 'firebase-admin/firestore';
import {
  areTooClose,
  DUPLICATE_WITHIN_M,
  nameKey,
} from '../../../domain/places/duplicates';
import type { Place, Position } from '../../../domain/places/place';
import { db } from '../firebase';

export interface Namesake extends Position {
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
  return () => {
    if (before) {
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
  const list = await transaction.get(listOf(place));
  const namesakes: Namesake[] = list.get('places') ?? [];
  const twin = namesakes.find(
    other => other.id !== place.id && areTooClose(other, place),
  );
  if (twin) {
    throw new DuplicateError(place, twin.id);
  }
}

export function listOf(place: Place): DocumentReference {
  // Folding can make a name longer than a document's id may be.
  const id = createHash('sha256').update(nameKey(place)).digest('hex');
  return placeNames.doc(id);
}

export function asNamesake({ id, lat, lng }: Place): Namesake {
  return { id, lat, lng };
}
