import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';
import { connectFirebase } from '../api/firebase';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { confirm } from './confirm';
import { DatePicker } from './DatePicker';
import { fileServices } from './files';
import { onForeground } from './foreground';
import { vibrate } from './haptics';
import { keepAwake } from './keepAwake';
import { createMapServices } from './map';
import { network } from './network';
import { notifications } from './notifications';
import { photoServices } from './photos';
import { clearSharedFiles, shareFile, shareText } from './share';
import { signInPersistence } from './signInPersistence';
import { playSound } from './sounds';
import { unlockStorage } from './storage';

/** The services of a real phone. */
export async function createDeviceServices(
  settings: Settings,
): Promise<Services> {
  const openStorage = await unlockStorage();

  return {
    firebase: connectFirebase(
      settings.firebase,
      signInPersistence(openStorage('sign-in')),
    ),
    network,
    onForeground,
    openStorage,
    now: Date.now,
    newId: randomUUID,
    confirm,
    DatePicker,
    vibrate,
    playSound,
    keepAwake,
    notifications,
    openSystemSettings: () => Linking.openSettings(),
    openPage: page => Linking.openURL(settings.pages[page]),
    shareFile,
    shareText,
    clearSharedFiles,
    ...createMapServices(settings.mapboxToken),
    ...photoServices,
    ...fileServices,
  };
}
