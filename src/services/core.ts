import type { Instant } from '../../domain/calendar/days';
import type { FirebaseConnection } from '../api/firebase';

export type Unsubscribe = () => void;

/** The part of MMKV that the app uses. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
  clearAll(): void;
  addOnValueChangedListener(listener: (key: string) => void): {
    remove(): void;
  };
}

export interface Network {
  /** Tells the listener, now and on each change, what signal there is. */
  watch(listener: (hasSignal: boolean, isOnWifi: boolean) => void): Unsubscribe;
}

/** What the stores and sync need. None of it draws anything. */
export interface CoreServices {
  firebase: FirebaseConnection;
  network: Network;
  /** Calls the listener each time the user comes back to the app. */
  onForeground: (listener: () => void) => Unsubscribe;
  openStorage: (name: string) => KeyValueStore;
  now: () => Instant;
  newId: () => string;
}
