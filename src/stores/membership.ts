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

  function switchTo(identity: Identity | undefined, isNew = false): void {
    state.getState().account?.close();
    writeStored(phoneStorage, 'signedIn', identity);
    state.setState({
      account: identity && openAccount(services, server, identity, { isNew }),
    });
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
      await endSignIn(server);
      switchTo(undefined);
    },
    resume() {
      switchTo(readStored(phoneStorage, 'signedIn'));
      const stopWatching = onSignInEnded(server, () => switchTo(undefined));
      return () => {
        stopWatching();
        state.getState().account?.close();
      };
    },
  };
}
