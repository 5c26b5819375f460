import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  initializeFirestore,
  setLogLevel,
} from 'firebase/firestore/lite';
import { readFileSync } from 'node:fs';
import { EMULATOR_PORTS, LOCALHOST } from '../../dev/emulators/connection';

// Refusals are what these tests expect.
setLogLevel('silent');

/** A project of its own, where these writes set off no function. */
const projectId = 'demo-rules';

beforeAll(() =>
  fetch(
    `http://${LOCALHOST}:${EMULATOR_PORTS.firestore}/emulator/v1/projects/${projectId}:securityRules`,
    {
      method: 'PUT',
      body: JSON.stringify({
        rules: {
          files: [{ content: readFileSync('firestore.rules', 'utf8') }],
        },
      }),
    },
  ),
);

export function firestoreAs(mockUserToken) {
  const db = initializeFirestore(
    initializeApp({ projectId }, crypto.randomUUID()),
    { ignoreUndefinedProperties: true },
  );
  connectFirestoreEmulator(db, LOCALHOST, EMULATOR_PORTS.firestore, {
    mockUserToken,
  });
  return db;
}

export const visitor = { db: firestoreAs(undefined) };
export const server = { db: firestoreAs('owner') };

export function aMember(claims = {}) {
  const uid = crypto.randomUUID();
  return { uid, db: firestoreAs({ sub: uid, ...claims }) };
}

export const DENIED = { code: 'permission-denied' };
