import type { DeletionRequest } from '../../domain/account/deletion';
import { fetchIsDeleted, requestDeletion } from '../api/account.api';
import type { Server } from '../api/server';
import type { RuntimeServices } from '../services';
import type { KeyValueStore, Unsubscribe } from '../services/core';
import { readStored, writeStored } from '../storage/stored';
import { storageNameOf, type Account } from './account';
import type { Membership } from './membership';

interface Phone {
  services: RuntimeServices;
  server: Server;
  membership: Membership;
  phoneStorage: KeyValueStore;
}

/** Nothing on the phone is erased until the server has accepted. */
export async function deleteAccount(
  phone: Phone,
  account: Account,
  request: DeletionRequest,
): Promise<void> {
  // If the reply is lost, this makes the phone ask what became of the request.
  writeStored(account.storage, 'account/wasDeletionRequested', true);
  await requestDeletion(phone.server, request);
  await wipe(phone, account.uid);
}

/** Wipes this phone's copy of any account that the server says is deleted. */
export function wipeDeletedAccounts(
  phone: Phone,
  account: Account | undefined,
): Unsubscribe {
  const { server, phoneStorage, membership } = phone;

  function isInDoubt(uid: string): boolean | undefined {
    return (
      uid !== account?.uid ||
      account.sync.status.getState().isProfileGone ||
      readStored(account.storage, 'account/wasDeletionRequested')
    );
  }

  async function wipeIfDeleted(uid: string): Promise<void> {
    if (await fetchIsDeleted(server, uid)) {
      await wipe(phone, uid);
      if (!membership.state.getState().account) {
        writeStored(phoneStorage, 'signInEnd', { reason: 'deleted' });
      }
    }
  }

  function check(): void {
    // What fails is tried again at the next contact.
    Promise.allSettled(
      heldAccounts(phoneStorage).filter(isInDoubt).map(wipeIfDeleted),
    );
  }

  const stopWatchingServer = server.status.subscribe(
    ({ isOnline }) => isOnline && check(),
  );
  const stopWatchingSync = account?.sync.status.subscribe(
    ({ isProfileGone }) => isProfileGone && check(),
  );
  check();
  return () => {
    stopWatchingServer();
    stopWatchingSync?.();
  };
}

async function wipe(
  { services, membership, phoneStorage }: Phone,
  uid: string,
): Promise<void> {
  // Signing out comes first, so that sync cannot write anything back.
  if (membership.state.getState().account?.uid === uid) {
    await membership.signOut();
  }
  services.openStorage(storageNameOf(uid)).clearAll();
  services.openPhotoFolder(uid).clear();
  services.clearSharedFiles();
  services.forgetPickedFiles();
  const others = heldAccounts(phoneStorage).filter(held => held !== uid);
  writeStored(phoneStorage, 'heldAccounts', others);
}

function heldAccounts(phoneStorage: KeyValueStore): string[] {
  return readStored(phoneStorage, 'heldAccounts') ?? [];
}
