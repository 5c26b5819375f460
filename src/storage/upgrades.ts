import type { CoreServices, KeyValueStore } from '../services/core';
import { readStored, writeStored } from './stored';

/** A step can be cut short by a kill, so it must be safe to run again. */
type Step = (storage: KeyValueStore) => void;

/**
 * The first list leads from format 1 to 2. Records are not here: each carries
 * its own version, and `domain/records/upgrades.ts` has their steps.
 */
const STEPS: Step[][] = [[storeTextsAsJson]];

/** Opens a store, in today's format whichever release wrote it. */
export function openUpgradedStorage(
  { openStorage }: Pick<CoreServices, 'openStorage'>,
  name: string,
): KeyValueStore {
  const storage = openStorage(name);
  let version = readStored(storage, 'formatVersion') ?? 1;
  for (const steps of STEPS.slice(version - 1)) {
    steps.forEach(step => step(storage));
    version += 1;
    writeStored(storage, 'formatVersion', version);
  }
  return storage;
}

function storeTextsAsJson(storage: KeyValueStore): void {
  const newKeys = {
    placeToSave: 'heldSave',
    'assistant/draft': 'assistant/unsentText',
  } as const;
  for (const [oldKey, newKey] of Object.entries(newKeys)) {
    const text = storage.getString(oldKey);
    if (text !== undefined) {
      writeStored(storage, newKey, text);
      storage.remove(oldKey);
    }
  }
}
