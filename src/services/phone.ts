import type { ComponentType } from 'react';
import type { Instant } from '../../domain/calendar/days';
import type { Unsubscribe } from './core';
import type { PageName } from './pages';

export type Haptic = 'tick' | 'impact' | 'success' | 'error';

/** `tick` counts down or keeps a beat; `go` starts work; `done` ends it. */
export type Sound = 'tick' | 'go' | 'done';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface DatePickerProps {
  title: string;
  mode: 'date' | 'time';
  value: Instant;
  earliest?: Instant;
  latest?: Instant;
  onPick: (picked: Instant) => void;
  onCancel: () => void;
}

export type NotificationChannel = 'timers' | 'reminders';

export interface PlannedNotification {
  id: string;
  at: Instant;
  title: string;
  body: string;
}

export interface Notifications {
  /** Asks if it has not asked before, and tells whether they are allowed. */
  requestPermission(): Promise<boolean>;
  isAllowed(): Promise<boolean>;
  /** Android delivers them late until the user allows exact alarms. */
  arePunctual(): Promise<boolean>;
  openAlarmSettings(): Promise<void>;
  /** Replaces all that is pending on the channel. An empty list clears it. */
  replace(
    channel: NotificationChannel,
    planned: PlannedNotification[],
  ): Promise<void>;
  /** Gives the id of each tapped one, including one that opened the app. */
  onOpened(listener: (id: string) => void): Unsubscribe;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  /** A large file comes in pieces, so that it is never in memory whole. */
  content: string | AsyncIterable<Uint8Array>;
}

/** The phone's own dialogs, speaker, motor, screen and share sheet. */
export interface PhoneServices {
  confirm: (question: Question) => Promise<boolean>;
  DatePicker: ComponentType<DatePickerProps>;
  vibrate: (haptic: Haptic) => void;
  /** Plays over the user's music without stopping it. */
  playSound: (sound: Sound) => void;
  /** Keeps the screen on until the function that it returns is called. */
  keepAwake: () => Unsubscribe;
  notifications: Notifications;
  openSystemSettings: () => Promise<void>;
  /** Opens one of the operator's pages in the browser. */
  openPage: (page: PageName) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  /** Removes the phone's copies of what was shared. */
  clearSharedFiles: () => void;
}
