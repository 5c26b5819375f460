import type { KeyValueStore } from '../services/core';

/** Gives nothing for text that is damaged, so that the app still opens. */
export function parseJson<Value>(text: string | undefined): Value | undefined {
  try {
    return text === undefined ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function readJson<Value>(
  storage: KeyValueStore,
  key: string,
): Value | undefined {
  return parseJson(storage.getString(key));
}

/** Writing `undefined` removes the key. */
export function writeJson(
  storage: KeyValueStore,
  key: string,
  value: unknown,
): void {
  if (value === undefined) {
    storage.remove(key);
  } else {
    storage.set(key, JSON.stringify(value));
  }
}
