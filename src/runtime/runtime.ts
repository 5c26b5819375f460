import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Session } from '../../domain/logbook/session';
import { createServer, type Server } from '../api/server';
import type { CoreServices, KeyValueStore } from '../services/core';
import { createMembership, type Membership } from '../stores/membership';

/** The running app, without its screens. */
export interface Runtime {
  server: Server;
  membership: Membership;
  /** For what belongs to the phone and not to one account. */
  phoneStorage: KeyValueStore;
  /** What a visitor did. It is never stored, so it goes when the app closes. */
  visit: StoreApi<{ discoverySession?: Session }>;
  stop(): void;
}

export function startRuntime(services: CoreServices): Runtime {
  const phoneStorage = services.openStorage('phone');
  const server = createServer(services.firebase, services.network);
  const membership = createMembership(services, server, phoneStorage);
  const stopServer = server.watch();
  const stopMembership = membership.resume();

  return {
    server,
    membership,
    phoneStorage,
    visit: createStore(() => ({})),
    stop() {
      stopMembership();
      stopServer();
    },
  };
}
