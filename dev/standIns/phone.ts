import type { PageName } from '../../src/services/pages';
import {
  type Haptic,
  type PhoneServices,
  type SharedFile,
  type Sound,
} from '../../src/services/phone';
import { TypedDatePicker } from './TypedDatePicker';

/** Notes what a real phone would have played, shown or shared. */
export interface PhoneStandIns extends Omit<
  PhoneServices,
  'confirm' | 'notifications'
> {
  haptics: Haptic[];
  sounds: Sound[];
  sharedFiles: {
    name: string;
    mimeType: string;
    bytes: Uint8Array;
    text: string;
  }[];
  sharedTexts: string[];
  openedPages: PageName[];
  isScreenKeptAwake(): boolean;
  wereSystemSettingsOpened(): boolean;
}

export function phoneStandIns(): PhoneStandIns {
  const haptics: Haptic[] = [];
  const sounds: Sound[] = [];
  const sharedFiles: PhoneStandIns['sharedFiles'] = [];
  const sharedTexts: string[] = [];
  const openedPages: PageName[] = [];
  let wakeLocks = 0;
  let wereSettingsOpened = false;

  return {
    haptics,
    sounds,
    sharedFiles,
    sharedTexts,
    openedPages,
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
    async openPage(page) {
      openedPages.push(page);
    },
    clearSharedFiles: () => sharedFiles.splice(0),
    async shareFile({ name, mimeType, content }) {
      const bytes = await bytesOf(content);
      sharedFiles.push({
        name,
        mimeType,
        bytes,
        text: new TextDecoder().decode(bytes),
      });
    },
    async shareText(text) {
      sharedTexts.push(text);
    },
  };
}

export async function bytesOf(
  content: SharedFile['content'],
): Promise<Uint8Array<ArrayBuffer>> {
  if (typeof content === 'string') {
    return new TextEncoder().encode(content);
  }
  const pieces: number[][] = [];
  for await (const piece of content) {
    pieces.push([...piece]);
  }
  return Uint8Array.from(pieces.flat());
}
