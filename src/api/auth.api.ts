import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  updateCurrentUser,
  type User,
} from 'firebase/auth';
import type { Credentials } from '../../domain/profile/credentials';
import type { Unsubscribe } from '../services/core';
import { hasCode } from './errors';
import type { Server } from './server';

const SIGN_IN_TIMEOUT_MS = 30_000;

/** Checks a password. Nobody is signed in until `beginSignIn`. */
export async function verifyUser(
  server: Server,
  { email, password }: Credentials,
): Promise<User> {
  const { user } = await server.request(
    () => signInWithEmailAndPassword(server.trialAuth, email, password),
    SIGN_IN_TIMEOUT_MS,
  );
  return user;
}

/** Creates an account. Nobody is signed in until `beginSignIn`. */
export async function createUser(
  server: Server,
  { email, password }: Credentials,
): Promise<User> {
  const { user } = await server.request(
    () => createUserWithEmailAndPassword(server.trialAuth, email, password),
    SIGN_IN_TIMEOUT_MS,
  );
  return user;
}

export async function beginSignIn(server: Server, user: User): Promise<void> {
  await updateCurrentUser(server.auth, user);
  await signOut(server.trialAuth);
}

export function endSignIn(server: Server): Promise<void> {
  return signOut(server.auth);
}

export function onSignInEnded(
  server: Server,
  listener: () => void,
): Unsubscribe {
  return onAuthStateChanged(server.auth, user => {
    if (!user) {
      listener();
    }
  });
}

/** Succeeds for an unknown address too, so that it tells nobody who has joined. */
export async function sendPasswordReset(
  server: Server,
  email: string,
): Promise<void> {
  try {
    await server.request(() => sendPasswordResetEmail(server.auth, email));
  } catch (error) {
    if (!hasCode(error, 'auth/user-not-found')) {
      throw error;
    }
  }
}

export async function fetchIsModerator(server: Server): Promise<boolean> {
  const token = await server.request(async () => {
    await server.auth.authStateReady();
    // A changed claim shows only in a fresh token.
    return server.auth.currentUser?.getIdTokenResult(true);
  });
  return token?.claims.moderator === true;
}
