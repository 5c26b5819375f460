import { initializeApp } from 'firebase/app';
import {
  initializeAuth,
  inMemoryPersistence,
  type Auth,
  type Persistence,
} from 'firebase/auth';
import {
  initializeFirestore,
  setLogLevel,
  type Firestore,
} from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../domain/deployment';

// Firestore would log each offline request as an error. Callers handle those.
setLogLevel('silent');

export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  appId: string;
}

export interface FirebaseConnection {
  auth: Auth;
  /**
   * Firebase cannot cancel a sign-in. So passwords are tried on this second
   * client, where a late answer signs nobody in.
   */
  trialAuth: Auth;
  db: Firestore;
  functions: Functions;
  /** An HTTP function is at `${functionsUrl}/${its name}`. */
  functionsUrl: string;
}

export function connectFirebase(
  settings: FirebaseSettings,
  persistence: Persistence,
  name = 'ridgeward',
): FirebaseConnection {
  const app = initializeApp(settings, name);
  const trialApp = initializeApp(settings, `${name}-trial`);

  return {
    auth: initializeAuth(app, { persistence }),
    trialAuth: initializeAuth(trialApp, { persistence: inMemoryPersistence }),
    db: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app, FUNCTIONS_REGION),
    functionsUrl: `https://${FUNCTIONS_REGION}-${settings.projectId}.cloudfunctions.net`,
  };
}
