import type { User } from 'firebase/auth';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Credentials } from '../../domain/profile/credentials';
import {
  beginSignIn,
  createUser,
  endSignIn,
  onSignInEnded,
  verifyUser,
} from '../api/auth.api';
import type { Server } from '../api/server';
import type {
  CoreServices,
  KeyValueStore,
  Unsubscribe,
} from '../services/core';
import { readStored, writeStored } from '../storage/stored';
import { openAccount, type Account, type Identity } from './account';
import { readPhotoTasks } from './photos/photoTasks';

/** Why the last sign-in ended, when the member did not end it on this phone. */
export type SignInEnd =
  { reason: 'deleted' } | { reason: 'expired'; unsent: number };

/** Who is signed in on this phone. A visitor has no account. */
export interface Membership {
  state: StoreApi<{ account?: Account }>;
  signIn(credentials: Credentials, cancelled?: AbortSignal): Promise<void>;
  createAccount(
    credentials: Credentials,
    cancelled?: AbortSignal,
  ): Promise<void>;
  /** The account's records stay on the phone, encrypted, for its next sign-in. */
  signOut(): Promise<void>;
  /**
   * Reopens the last account without waiting for Firebase, which would first
   * ask the network. If Firebase then ends the sign-in, the account closes.
   */
  resume(): Unsubscribe;
}

export function createMembership(
  services: CoreServices,
  server: Server,
  phoneStorage: KeyValueStore,
): Membership {
  const state = createStore<{ account?: Account }>(() => ({}));
  let isSigningOut = false;

  function switchTo(identity: Identity | undefined, isNew = false): void {
    state.getState().account?.close();
    writeStored(phoneStorage, 'signedIn', identity);
    if (identity) {
      const held = readStored(phoneStorage, 'heldAccounts') ?? [];
      writeStored(phoneStorage, 'heldAccounts', [
        ...new Set([...held, identity.uid]),
      ]);
      writeStored(phoneStorage, 'signInEnd', undefined);
    }
    state.setState({
      account: identity && openAccount(services, server, identity, { isNew }),
    });
  }

  function noteExpiry(): void {
    const { account } = state.getState();
    if (account && !isSigningOut) {
      const unsent =
        account.records.unsent().length +
        readPhotoTasks(account.storage).length;
      writeStored(phoneStorage, 'signInEnd', { reason: 'expired', unsent });
      switchTo(undefined);
    }
  }

  async function enter(
    user: User,
    { isNew }: { isNew: boolean },
  ): Promise<void> {
    await beginSignIn(server, user);
    switchTo({ uid: user.uid, email: user.email ?? '' }, isNew);
  }

  return {
    state,
    async signIn(credentials, cancelled) {
      const user = await verifyUser(server, credentials);
      if (!cancelled?.aborted) {
        await enter(user, { isNew: false });
      }
    },
    async createAccount(credentials, cancelled) {
      const user = await createUser(server, credentials);
      if (!cancelled?.aborted) {
        await enter(user, { isNew: true });
      }
    },
    async signOut() {
      isSigningOut = true;
      try {
        await endSignIn(server);
        switchTo(undefined);
      } finally {
        isSigningOut = false;
      }
    },
    resume() {
      switchTo(readStored(phoneStorage, 'signedIn'));
      const stopWatching = onSignInEnded(server, noteExpiry);
      return () => {
        stopWatching();
        state.getState().account?.close();
      };
    },
  };
}
