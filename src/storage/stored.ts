import type { KeyValueStore, Unsubscribe } from '../services/core';
import type { StoredKey, StoredValues } from './schema';

/** Gives nothing for text that is damaged, so that the app still opens. */
export function parseJson<Value>(text: string | undefined): Value | undefined {
  try {
    return text === undefined ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function readStored<Key extends StoredKey>(
  storage: KeyValueStore,
  key: Key,
): StoredValues[Key] | undefined {
  return parseJson(storage.getString(key));
}

/** Writing `undefined` removes the key. */
export function writeStored<Key extends StoredKey>(
  storage: KeyValueStore,
  key: Key,
  value: StoredValues[Key] | undefined,
): void {
  if (value === undefined) {
    storage.remove(key);
  } else {
    storage.set(key, JSON.stringify(value));
  }
}

export function watchStored(
  storage: KeyValueStore,
  key: StoredKey,
  onChange: () => void,
): Unsubscribe {
  const listener = storage.addOnValueChangedListener(changedKey => {
    if (changedKey === key) {
      onChange();
    }
  });
  return () => listener.remove();
}

/** What follows the prefix, for each key that starts with it. */
export function storedIds(storage: KeyValueStore, prefix: StoredKey): string[] {
  return storage
    .getAllKeys()
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
}
