import { inMemoryPersistence, type Persistence } from 'firebase/auth';
import type { Instant } from '../../domain/calendar/days';
import { connectFirebase } from '../../src/api/firebase';
import type { RuntimeServices } from '../../src/services';
import {
  DEMO_FIREBASE,
  EMULATOR_PORTS,
  LOCALHOST,
  pointAtEmulators,
} from '../emulators/connection';
import { mapDeviceStandIns, type MapDeviceStandIns } from './map/device';
import {
  notificationsStandIn,
  type NotificationsStandIn,
} from './notifications';
import { folderIn } from './photos/folder';
import { memoryStore, storesByName } from './storage';

/** A phone without a screen, connected to the emulators. */
export interface CoreStandIns extends RuntimeServices, MapDeviceStandIns {
  notifications: NotificationsStandIn;
  /** False is airplane mode. A signal is mobile data unless it is said to be Wi-Fi. */
  setSignal(hasSignal: boolean, isOnWifi?: boolean): void;
  /** The clock runs on from this moment. */
  setClock(instant: Instant): void;
  comeToForeground(): void;
}

export interface CoreOptions {
  /** To put something between the phone and an emulator. */
  ports?: Partial<typeof EMULATOR_PORTS>;
  persistence?: Persistence;
  /** Firebase keeps a sign-in under its app's name. */
  appName?: string;
}

export function coreStandIns({
  ports,
  persistence = inMemoryPersistence,
  appName = crypto.randomUUID(),
}: CoreOptions = {}): CoreStandIns {
  const firebase = connectFirebase(DEMO_FIREBASE, persistence, appName);
  const listeners = new Set<(hasSignal: boolean, isOnWifi: boolean) => void>();
  const returnListeners = new Set<() => void>();
  let isConnected = true;
  let hasWifi = false;
  let clockOffset = 0;
  const openFolderStore = storesByName(() => memoryStore());

  return {
    ...mapDeviceStandIns(),
    notifications: notificationsStandIn(),
    openPhotoFolder: name => folderIn(openFolderStore(name)),
    clearSharedFiles() {},
    forgetPickedFiles() {},
    firebase: pointAtEmulators(firebase, LOCALHOST, {
      ...EMULATOR_PORTS,
      ...ports,
    }),
    openStorage: storesByName(() => memoryStore()),
    newId: () => crypto.randomUUID(),
    now: () => Date.now() + clockOffset,
    setClock(instant) {
      clockOffset = instant - Date.now();
    },
    network: {
      watch(listener) {
        listeners.add(listener);
        listener(isConnected, hasWifi);
        return () => listeners.delete(listener);
      },
    },
    onForeground(listener) {
      returnListeners.add(listener);
      return () => returnListeners.delete(listener);
    },
    comeToForeground: () =>
      [...returnListeners].forEach(listener => listener()),
    setSignal(hasSignal, isOnWifi = false) {
      hasWifi = isOnWifi;
      isConnected = hasSignal;
      listeners.forEach(listener => listener(hasSignal, isOnWifi));
    },
  };
}
