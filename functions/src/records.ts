import type { CollectionReference, Query } from 'firebase-admin/firestore';
import { db } from './firebase';

export function recordsOf(uid: string, name: string): CollectionReference {
  return db.collection('users').doc(uid).collection(name);
}

/** The rules, or this server, have checked the fields of all that is stored. */
export async function readAll<Item>(query: Query): Promise<Item[]> {
  const { docs } = await query.get();
  return docs.map(doc => ({ ...doc.data(), id: doc.id }) as Item);
}
