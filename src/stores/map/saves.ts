import type { KeyValueStore } from '../../services/core';
import type { Account } from '../account';

const HELD_SAVE_KEY = 'placeToSave';

export function savePlace({ records, now }: Account, placeId: string): void {
  records.save('saves', { id: placeId, placeId, savedAt: now() });
}

/** Holds a visitor's Save through sign-up and onboarding, even across a restart. */
export function holdSave(phoneStorage: KeyValueStore, placeId: string): void {
  phoneStorage.set(HELD_SAVE_KEY, placeId);
}

/** Gives the place of the held Save, and forgets it. */
export function takeHeldSave(phoneStorage: KeyValueStore): string | undefined {
  const placeId = phoneStorage.getString(HELD_SAVE_KEY);
  phoneStorage.remove(HELD_SAVE_KEY);
  return placeId;
}
