import type { KeyValueStore } from '../../services/core';
import { readStored, writeStored } from '../../storage/stored';
import type { Account } from '../account';

export function savePlace({ records, now }: Account, placeId: string): void {
  records.save('saves', { id: placeId, placeId, savedAt: now() });
}

export function savedIdsOf(account: Account | undefined): string[] {
  const saves = account?.records.lists.getState().saves ?? [];
  return saves.map(save => save.placeId);
}

/** Holds a visitor's Save through sign-up and onboarding, even across a restart. */
export function holdSave(phoneStorage: KeyValueStore, placeId: string): void {
  writeStored(phoneStorage, 'heldSave', placeId);
}

/** Gives the place of the held Save, and forgets it. */
export function takeHeldSave(phoneStorage: KeyValueStore): string | undefined {
  const placeId = readStored(phoneStorage, 'heldSave');
  writeStored(phoneStorage, 'heldSave', undefined);
  return placeId;
}
