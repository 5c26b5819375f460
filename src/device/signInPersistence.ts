import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import type { KeyValueStore } from '../services/core';

export function signInPersistence(storage: KeyValueStore): Persistence {
  return getReactNativePersistence({
    getItem: async key => storage.getString(key) ?? null,
    setItem: async (key, value) => storage.set(key, value),
    removeItem: async key => storage.remove(key),
  });
}
