import { createStore, type StoreApi } from 'zustand/vanilla';
import { createServer, type Server } from '../api/server';
import type { RuntimeServices } from '../services';
import type { KeyValueStore } from '../services/core';
import { openUpgradedStorage } from '../storage/upgrades';
import { createMembership, type Membership } from '../stores/membership';
import { startBackgroundWork } from './background';
import { openWorkspace, type Workspace } from './workspace';

/** The running app, without its screens. */
export interface Runtime {
  server: Server;
  membership: Membership;
  /** For what belongs to the phone and not to one account. */
  phoneStorage: KeyValueStore;
  /** Replaced at each change of user, so nothing passes from one to the next. */
  workspace: StoreApi<Workspace>;
  stop(): void;
}

export function startRuntime(services: RuntimeServices): Runtime {
  const phoneStorage = openUpgradedStorage(services, 'phone');
  const server = createServer(services.firebase, services.network);
  const membership = createMembership(services, server, phoneStorage);
  const stopServer = server.watch();
  const stopMembership = membership.resume();

  const open = (): Workspace =>
    openWorkspace(
      services,
      server,
      phoneStorage,
      membership.state.getState().account,
    );
  const workspace = createStore(open);
  let stopWork = startBackgroundWork(workspace.getState(), membership);

  const stopFollowing = membership.state.subscribe(({ account }) => {
    if (account !== workspace.getState().account) {
      stopWork();
      workspace.setState(open(), true);
      stopWork = startBackgroundWork(workspace.getState(), membership);
    }
  });

  return {
    server,
    membership,
    phoneStorage,
    workspace,
    stop() {
      stopFollowing();
      stopWork();
      stopMembership();
      stopServer();
    },
  };
}
