import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../domain/deployment';
import firebaseConfig from '../../firebase.json';
import type {
  FirebaseConnection,
  FirebaseSettings,
} from '../../src/api/firebase';

/** Firebase keeps a project whose id starts with "demo-" off its real services. */
export const DEMO_FIREBASE: FirebaseSettings = {
  projectId: 'demo-ridgeward',
  apiKey: 'demo-key',
  appId: 'demo-app',
};

export const LOCALHOST = '127.0.0.1';

export const EMULATOR_PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
};

export function pointAtEmulators(
  firebase: FirebaseConnection,
  host = LOCALHOST,
  ports = EMULATOR_PORTS,
): FirebaseConnection {
  for (const auth of [firebase.auth, firebase.trialAuth]) {
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, {
      disableWarnings: true,
    });
  }
  connectFirestoreEmulator(firebase.db, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);

  return {
    ...firebase,
    functionsUrl: `http://${host}:${ports.functions}/${DEMO_FIREBASE.projectId}/${FUNCTIONS_REGION}`,
  };
}
