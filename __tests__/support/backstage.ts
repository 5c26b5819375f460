import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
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
