import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Query,
} from 'firebase-admin/firestore';
import { fromDocument } from '../../domain/records/documents';
import type { Collection, Records } from '../../domain/records/records';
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

/** A member's records in today's format, without the deleted ones. */
export async function readRecords<Name extends Collection>(
  uid: string,
  collection: Name,
  narrow: (all: Query) => Query = all => all,
): Promise<Records[Name][]> {
  const { docs } = await narrow(recordsOf(uid, collection)).get();
  return docs.flatMap(doc => recordIn(collection, doc) ?? []);
}

/** Gives nothing for a record that is missing or deleted. */
export function recordIn<Name extends Collection>(
  collection: Name,
  snapshot: DocumentSnapshot,
): Records[Name] | undefined {
  const data = snapshot.data();
  const fields: object | null | undefined =
    data && fromDocument(collection, snapshot.id, data).fields;
  return fields ? ({ ...fields, id: snapshot.id } as Records[Name]) : undefined;
}
