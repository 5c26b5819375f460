import type { KeyValueStore } from '../../src/services/core';

/** MMKV's behaviour, in memory. */
export function memoryStore(values = new Map<string, string>()): KeyValueStore {
  const listeners = new Set<(key: string) => void>();

  function announce(key: string): void {
    listeners.forEach(listener => listener(key));
  }

  function remove(key: string): void {
    if (values.delete(key)) {
      announce(key);
    }
  }

  return {
    getString: key => values.get(key),
    getAllKeys: () => [...values.keys()],
    set(key, value) {
      values.set(key, value);
      announce(key);
    },
    remove,
    clearAll: () => [...values.keys()].forEach(remove),
    addOnValueChangedListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

/** Gives the same store each time that a name is opened. */
export function storesByName(
  create: (name: string) => KeyValueStore,
): (name: string) => KeyValueStore {
  const stores: Record<string, KeyValueStore> = {};
  return name => (stores[name] ??= create(name));
}
