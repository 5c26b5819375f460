import type { Haptic, PhoneServices, Sound } from '../../src/services/phone';
import { TypedDatePicker } from './TypedDatePicker';

/** Notes what a real phone would have played, shown or shared. */
export interface PhoneStandIns extends Omit<
  PhoneServices,
  'confirm' | 'notifications'
> {
  haptics: Haptic[];
  sounds: Sound[];
  sharedFiles: { fileName: string; json: string }[];
  isScreenKeptAwake(): boolean;
  wereSystemSettingsOpened(): boolean;
}

export function phoneStandIns(): PhoneStandIns {
  const haptics: Haptic[] = [];
  const sounds: Sound[] = [];
  const sharedFiles: PhoneStandIns['sharedFiles'] = [];
  let wakeLocks = 0;
  let wereSettingsOpened = false;

  return {
    haptics,
    sounds,
    sharedFiles,
    DatePicker: TypedDatePicker,
    vibrate: haptic => haptics.push(haptic),
    playSound: sound => sounds.push(sound),
    isScreenKeptAwake: () => wakeLocks > 0,
    keepAwake() {
      wakeLocks += 1;
      return () => {
        wakeLocks -= 1;
      };
    },
    wereSystemSettingsOpened: () => wereSettingsOpened,
    async openSystemSettings() {
      wereSettingsOpened = true;
    },
    clearSharedFiles: () => sharedFiles.splice(0),
    async shareJsonFile(fileName, json) {
      sharedFiles.push({ fileName, json });
    },
  };
}
