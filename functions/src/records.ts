import type {
  CollectionReference,
  DocumentReference,
  Query,
} from 'firebase-admin/firestore';
import { db } from './firebase';

/** While a uid is listed here, the rules and the functions refuse it. */
export const deletions = db.collection('deletions');

export function profileOf(uid: string): DocumentReference {
  return db.collection('users').doc(uid);
}

export function recordsOf(uid: string, name: string): CollectionReference {
  return profileOf(uid).collection(name);
}

/** The rules, or this server, have checked the fields of all that is stored. */
export async function readAll<Item>(query: Query): Promise<Item[]> {
  const { docs } = await query.get();
  return docs.map(doc => ({ ...doc.data(), id: doc.id }) as Item);
}
