import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  getDocs,
  getFirestore,
} from 'firebase/firestore/lite';
import {
  DEMO_FIREBASE,
  EMULATOR_PORTS,
  LOCALHOST,
} from '../../dev/emulators/connection';

/** Firestore without its rules, for phone tests, where the Admin SDK won't load. */
export const backstage = getFirestore(
  initializeApp(DEMO_FIREBASE, 'backstage'),
);
connectFirestoreEmulator(backstage, LOCALHOST, EMULATOR_PORTS.firestore, {
  mockUserToken: 'owner',
});

export const FIRESTORE_EMULATOR = `http://${LOCALHOST}:${EMULATOR_PORTS.firestore}`;

/** What the server holds in one of a member's collections. */
export async function storedRecords({ uid }, name) {
  const { docs } = await getDocs(collection(backstage, 'users', uid, name));
  return docs.map(stored => ({ ...stored.data(), id: stored.id }));
}
